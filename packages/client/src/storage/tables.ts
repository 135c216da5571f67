import {
  accessEventSchema,
  accessSchema,
  accountSchema,
  cursorSchema,
  gatewaySchema,
  grantRecordSchema,
  groupSchema,
  helperSchema,
  lockSchema,
  parkedFrameSchema,
  personRecordSchema,
  roundSchema,
  roundStopSchema,
  transferSchema,
  type Account,
} from "@smartlock/domain";
import { z } from "zod";
import { importChoicesSchema } from "./importChoices";

/** Marks a record that the server does not have yet. It is stored with the record. */
export const pendingOpSchema = z.object({
  /** New with every change, so that an upload clears only the change that it carried. */
  id: z.string(),
  op: z.enum(["save", "pair"]),
  attempts: z.number(),
  error: z.string().nullable(),
  /** The record's stamps as the server was last known to have them. Absent for a new record. */
  base: z.record(z.string(), z.string()).optional(),
  /** This device's clock was found to be wrong while the change waited. */
  misdated: z.boolean().optional(),
});
export type PendingOp = z.infer<typeof pendingOpSchema>;

export interface Entry<Record> {
  record: Record;
  op: PendingOp | null;
}

/** A lock's signed report, on its way to the server. */
const storedReportSchema = z.object({
  id: z.string(),
  lock_id: z.string(),
  report: z.string(),
  /** The stretch of the lock's changes and events that the report covers. */
  read: z.object({ from: cursorSchema, to: cursorSchema }).nullable(),
  /** Null if this device's clock was wrong. */
  read_at: z.number().nullable(),
  order: z.number(),
});
export type StoredReport = z.infer<typeof storedReportSchema>;

/** A pairing from the moment its key is stored until the lock's receipt is. */
const pairingCandidateSchema = z.object({
  /** The key's id. */
  id: z.string(),
  hardware_id: z.string(),
  public_key: z.string(),
  admin_key_enc: z.string(),
  name: z.string(),
  group: z.string().nullable(),
  /** No group was chosen, so a reset lock leaves the one that it had. */
  ungroups: z.boolean().default(false),
  time_zone: z.string(),
  stamp: z.string(),
  /** A report with a higher serial is from after the lock was last seen in setup mode. */
  serial: z.number(),
  /** The id of the lock whose place it takes. */
  replaces: z.string().optional(),
  /** That lock's `paired_rev` then. With another, the door has been given a lock since. */
  replaced_rev: z.number().optional(),
  dismissed: z.boolean(),
  created_at: z.number(),
});
export type PairingCandidate = z.infer<typeof pairingCandidateSchema>;

/** What only this device knows about a lock. Its id is the lock's. */
const lockNoteSchema = z.object({
  id: z.string(),
  /** Bluetooth visits in a row that failed while there was something to deliver. */
  failures: z.number(),
  /** The day of the last low-battery notice. */
  notified_on: z.string().nullable(),
  /** The server's cursor, as the last upload left it. */
  cursor: cursorSchema,
});
export type LockNote = z.infer<typeof lockNoteSchema>;

/** A gateway and its locks as they were here when the server was restored from a backup. */
const gatewayRestoreSchema = gatewaySchema.extend({ lock_ids: z.array(z.string()) });
export type GatewayRestore = z.infer<typeof gatewayRestoreSchema>;

const lateChangesSchema = z.object({
  id: z.string(),
  grants: z.array(z.object({ id: z.string(), holder_name: z.string(), ends_access: z.boolean() })),
});
export type LateChanges = z.infer<typeof lateChangesSchema>;

/** `server_version` names the server's copy that this one includes. */
const storedPersonSchema = personRecordSchema.extend({ server_version: z.string().nullable() });
export type StoredPerson = z.infer<typeof storedPersonSchema>;

/** Its id is the lock's. `done_at` is set once the server knows of this phone's visit. */
const storedStopSchema = roundStopSchema.extend({
  id: z.string(),
  owner_id: z.string(),
  done_at: z.number().nullable(),
});

const profileSchema = z.object({
  id: z.literal("profile"),
  account: accountSchema,
  /** Changes when the server is restored from a backup. */
  epoch: z.string().nullable(),
  /** How far this device has read the account's feed of changes. */
  cursor: z.number(),
  /** The server's time less the device's. */
  clock_offset: z.number(),
  synced_at: z.number().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

/** Each table's records are checked against its schema when they are read. */
export const TABLE_SCHEMAS = {
  profile: profileSchema,
  lock: lockSchema,
  group: groupSchema,
  grant: grantRecordSchema,
  person: storedPersonSchema,
  gateway: gatewaySchema,
  gatewayRestore: gatewayRestoreSchema,
  transfer: transferSchema,
  /** Changes that were only on this device when their lock was taken over. By transfer id. */
  lateChanges: lateChangesSchema,
  /** News of a transfer that the user has put away. */
  dismissedNews: z.object({ id: z.string() }),
  access: accessSchema,
  helper: helperSchema,
  round: roundSchema.omit({ stops: true }),
  roundStop: storedStopSchema,
  /** Frames that an app user or helper carries; `stale` until fetched for the latest change. By lock id. */
  carried: z.object({ id: z.string(), frames: z.array(parkedFrameSchema), stale: z.boolean() }),
  report: storedReportSchema,
  pairing: pairingCandidateSchema,
  note: lockNoteSchema,
  /** A lock whose records have yet to add up to its tally, or have `failed` to. By lock id. */
  audit: z.object({ id: z.string(), failed: z.boolean() }),
  /** A lock whose confirmed values have yet to be checked against their proofs. By lock id. */
  valueAudit: z.object({ id: z.string() }),
  /** A lock that left the account while it was being removed, with no receipt of its wipe. */
  unwiped: lockSchema.pick({ id: true, name: true }),
  /** The public key first seen for an invitee, by address. */
  invitee: z.object({ id: z.string(), public_key: z.string() }),
  /** How the owner had the last file of each layout read. */
  importChoices: z.object({ id: z.string(), layout: z.string(), choices: importChoicesSchema }),
  log: z.object({ id: z.literal("recent"), events: z.array(accessEventSchema) }),
};
export type TableName = keyof typeof TABLE_SCHEMAS;
export type Tables = { [Name in TableName]: z.infer<(typeof TABLE_SCHEMAS)[Name]> };
export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

/** Enough to draw the Locks screen. */
export const FIRST_TABLES: TableName[] = [
  "profile",
  "lock",
  "group",
  "gateway",
  "transfer",
  "access",
  "pairing",
  "note",
];
export const LATER_TABLES = TABLE_NAMES.filter((name) => !FIRST_TABLES.includes(name));

export function blankNote(lockId: string): LockNote {
  return { id: lockId, failures: 0, notified_on: null, cursor: { rev: 0, seq: 0 } };
}

export function blankProfile(account: Account): Profile {
  return { id: "profile", account, epoch: null, cursor: 0, clock_offset: 0, synced_at: null };
}
