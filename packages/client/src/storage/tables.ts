import type {
  Access,
  AccessEvent,
  Account,
  Cursor,
  Gateway,
  GrantRecord,
  Lock,
  LockGroup,
  ParkedFrame,
  Transfer,
} from "@smartlock/domain";
import type { ReportBody } from "@smartlock/protocol";

/** The server lacks the record that this is stored with, which is its payload. */
export interface PendingOp {
  /** New with every change, so that an upload clears only the change that it carried. */
  id: string;
  op: "save" | "pair";
  attempts: number;
  error: string | null;
}

export interface Entry<Record> {
  record: Record;
  op: PendingOp | null;
}

/** A lock's signed report, on its way to the server. */
export interface StoredReport {
  id: string;
  lock_id: string;
  report: string;
  read: ReportBody["read"];
  read_at: number;
  order: number;
}

/** A pairing from the moment its key is stored until the lock's receipt is. */
export interface PairingCandidate {
  /** The key's id. */
  id: string;
  hardware_id: string;
  public_key: string;
  admin_key_enc: string;
  name: string;
  group: string | null;
  time_zone: string;
  stamp: string;
  /** A report with a higher serial is from after the lock was last seen in setup mode. */
  serial: number;
  dismissed: boolean;
  created_at: number;
}

/** What only this device knows about a lock. Its id is the lock's. */
export interface LockNote {
  id: string;
  /** Bluetooth contacts in a row that failed while there was something to deliver. */
  failures: number;
  /** The day of the last low-battery notice. */
  notified_on: string | null;
  /** The server's cursor, as the last upload left it. */
  cursor: Cursor;
}

export interface Profile {
  id: "profile";
  account: Account;
  epoch: string | null;
  cursor: number;
  /** The server's time less the device's. */
  clock_offset: number;
  synced_at: number | null;
}

export interface Tables {
  profile: Profile;
  lock: Lock;
  group: LockGroup;
  grant: GrantRecord;
  gateway: Gateway;
  transfer: Transfer;
  access: Access;
  /** Frames that an app user carries; `stale` until fetched for the latest change. By lock id. */
  carried: { id: string; frames: ParkedFrame[]; stale: boolean };
  report: StoredReport;
  pairing: PairingCandidate;
  note: LockNote;
  /** The public key first seen for an invitee, by address. */
  invitee: { id: string; public_key: string };
  log: { id: "recent"; events: AccessEvent[] };
}
export type TableName = keyof Tables;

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
export const LATER_TABLES: TableName[] = ["grant", "carried", "report", "invitee", "log"];

export function blankNote(lockId: string): LockNote {
  return { id: lockId, failures: 0, notified_on: null, cursor: { rev: 0, seq: 0 } };
}
