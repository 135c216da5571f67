import {
  capabilitiesSchema,
  counterSchema,
  cursorSchema,
  denialReasonSchema,
  eventMethodSchema,
  eventResultSchema,
  heldLockdownSchema,
  heldSettingsSchema,
  hubStatusSchema,
  idSchema,
  instantSchema,
  keyIdSchema,
  lockProofSchema,
  receiptSchema,
  tallySchema,
  zoneSummarySchema,
} from "@smartlock/domain";
import { z } from "zod";
import { concatBytes, toUtf8, type RandomBytes } from "./bytes";
import { byColumn, inEitherForm } from "./columns";
import { ProtocolError } from "./errors";
import { openJson, sealJson } from "./envelope";
import { sign, SIGNATURE_BYTES, verify, type Key } from "./keys";
import { binarySchema, decodeMessage, encodeMessage } from "./messages";

const reportHeaderSchema = z.object({
  /** Rises with every report, across restarts and resets. */
  serial: counterSchema,
  /** Null in setup mode: such a report is the receipt of a wipe. */
  pairing: counterSchema.nullable(),
  key_id: keyIdSchema.nullable(),
});
export type ReportHeader = z.infer<typeof reportHeaderSchema>;
const signedPartSchema = reportHeaderSchema.extend({ body: binarySchema.nullable() });

export const lockEventSchema = z.object({
  seq: counterSchema,
  at: instantSchema,
  method: eventMethodSchema,
  result: eventResultSchema,
  grant: idSchema.optional(),
  slot: counterSchema.optional(),
  reason: denialReasonSchema.optional(),
  unsure: z.boolean().optional(),
  /** True if it left the door held open, false if it locked it; absent for a brief opening. */
  open: z.boolean().optional(),
  /** An unknown number of events, perhaps none, are missing before this one. */
  gap: z.boolean().optional(),
  /** Made for each report, and not stored. */
  proof: lockProofSchema.optional(),
});
export type LockEvent = z.infer<typeof lockEventSchema>;

const enrolmentSchema = z.object({
  credential: idSchema,
  state: z.enum(["waiting", "captured", "in_use", "timeout", "cancelled", "slot_full"]),
  /** With `captured`: the tag's or finger's own slot. */
  slot: counterSchema.optional(),
  /** With `in_use`: the grant that has the tag or finger. */
  grant: idSchema.optional(),
  /** The ids under which the lock already had what was presented. */
  known_as: z.array(idSchema).optional(),
  /** A tag's UID, sealed under the admin key because the server can read reports. */
  uid: z.base64().max(256).optional(),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const clockCorrectionSchema = z.object({ seq: counterSchema, clock_error_minutes: z.int() });

/** Enough of an id to tell a grant from the others on its lock, and few enough for one message. */
export const shortGrantId = (id: string): string => id.slice(-8);
export const MAX_REMAINING_GRANTS = 1500;

const reportBodySchema = z.object({
  /** With `clock_lost`, the last time that the lock knew plus its uptime since. */
  now: instantSchema,
  clock_lost: z.boolean(),
  /** Null from a Matter lock that does not tell. */
  battery_pct: z.int().min(0).max(100).nullable(),
  firmware: z.string().regex(/^[ -~]{1,40}$/),
  capacity: counterSchema,
  /** Slots of grants that have not expired. */
  slots_used: counterSchema,
  /** Rows that an instant code could take. Absent while there are more than `capacity`. */
  spare_rows: counterSchema.optional(),
  /** How much longer the keypad stays shut. */
  lockout_ms: z.int32().min(0),
  /** Whether toggle mode holds the door open, and since when if the lock is sure of that. */
  open: z.boolean().optional(),
  open_since: instantSchema.optional(),
  /** Changes whenever a refused grant might now fit. */
  contents: z.string().regex(/^[ -~]{1,40}$/),
  settings: heldSettingsSchema,
  lockdown: heldLockdownSchema.optional(),
  tally: tallySchema.optional(),
  /** Of the report's serial, and of what the lock says of itself. */
  proof: lockProofSchema.optional(),
  zone: zoneSummarySchema.optional(),
  /** Absent for `BASIC_FEATURES`. */
  features: capabilitiesSchema.max(64).optional(),
  /** Events up to `seq` were timed by a clock that was then found this far ahead, and set. */
  clock_correction: clockCorrectionSchema.optional(),
  enrolment: enrolmentSchema.optional(),
  hub: hubStatusSchema.optional(),
  /** One for each grant in the request, and for each that changed within `read`. */
  receipts: inEitherForm(z.array(receiptSchema)),
  events: z.array(lockEventSchema),
  /** Events after `read.from` that were overwritten before the first of `events`. */
  lost: counterSchema,
  /** Rows after `read.from`, up to `rev`, were forgotten. `remaining` hold a slot or wait for one. */
  forgotten: z
    .object({
      rev: counterSchema,
      remaining: z.array(z.string().max(8)).max(MAX_REMAINING_GRANTS),
      proof: lockProofSchema.optional(),
    })
    .optional(),
  read: z.object({ from: cursorSchema, to: cursorSchema }).nullable(),
  /** There are changes or events after `read.to`. */
  more: z.boolean().optional(),
});
export type ReportBody = z.infer<typeof reportBodySchema>;

export interface Report extends ReportHeader {
  /** Null when the lock is in setup mode, or under a key other than the reader's. */
  body: ReportBody | null;
  /** As the lock signed it. */
  bytes: Uint8Array;
}

function signedBytes(hardwareId: string, signedPart: Uint8Array): Uint8Array {
  return concatBytes(toUtf8(`smartlock/1/report/${hardwareId}\n`), signedPart);
}

export function writeReport(
  lock: { hardwareId: string; secret: Key },
  header: ReportHeader,
  sealed: { reportKey: Key; body: ReportBody } | null,
  random: RandomBytes
): Uint8Array {
  const scope = lock.hardwareId;
  const body =
    sealed &&
    sealJson(
      { key: sealed.reportKey, purpose: "report", scope },
      { ...sealed.body, receipts: byColumn(sealed.body.receipts) },
      random
    );
  const signedPart = encodeMessage({ ...header, body });
  return concatBytes(signedPart, sign(lock.secret, signedBytes(scope, signedPart)));
}

export interface ReportReader {
  hardwareId: string;
  publicKey: Uint8Array;
  keyId: string;
  reportKey: Key;
}

/** Throws a ProtocolError unless the lock signed it. */
export function verifyReport(
  reader: Pick<ReportReader, "hardwareId" | "publicKey">,
  bytes: Uint8Array
): z.infer<typeof signedPartSchema> {
  const signedPart = bytes.subarray(0, -SIGNATURE_BYTES);
  const signed = decodeMessage(signedPart, signedPartSchema);
  const message = signedBytes(reader.hardwareId, signedPart);
  if (!verify(reader.publicKey, message, bytes.subarray(-SIGNATURE_BYTES))) {
    throw new ProtocolError("The report is not signed by this lock");
  }
  return signed;
}

/** Verifies the report, and opens its body if that is under the reader's key. */
export function readReport(reader: ReportReader, bytes: Uint8Array): Report {
  const { body, ...header } = verifyReport(reader, bytes);
  if (!body || header.key_id !== reader.keyId) return { bytes, body: null, ...header };
  const sealing = { key: reader.reportKey, purpose: "report", scope: reader.hardwareId } as const;
  return { bytes, body: openJson(sealing, body, reportBodySchema), ...header };
}
