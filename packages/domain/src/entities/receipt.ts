import { mapValues } from "es-toolkit";
import { z } from "zod";
import { counterSchema, idSchema, instantSchema, lockProofSchema } from "./fields";
import { MATTER_TEXT_LENGTH } from "./hub";
import { overtakenFields } from "./overtaken";
import { covers, stampSchema, type Version } from "./stamp";

/** Each shuts a door, or one way in, by itself. So no edit of another field can undo it. */
export const switchesShape = {
  person_paused: z.boolean().optional(),
  pin_off: z.boolean().optional(),
  nfc_off: z.boolean().optional(),
  fingerprint_off: z.boolean().optional(),
  ble_off: z.boolean().optional(),
};
export type SwitchField = keyof typeof switchesShape;
export const SWITCH_FIELDS = Object.keys(switchesShape) as SwitchField[];

export function perSwitch<Value>(value: (field: SwitchField) => Value): Record<SwitchField, Value> {
  return mapValues(switchesShape, (_, field) => value(field));
}

export const doorStampsSchema = z.object({
  pin: stampSchema,
  schedule: stampSchema,
  paused: stampSchema,
  ble: stampSchema,
  // Only locks with the `holders` feature have these. Each is left out while it is zero.
  /** The grant's pass and holder. */
  pass: stampSchema.optional(),
  ...perSwitch(() => stampSchema.optional()),
});
export type DoorStamps = z.infer<typeof doorStampsSchema>;
export type DoorField = keyof DoorStamps;
export const DOOR_FIELDS: readonly DoorField[] = doorStampsSchema.keyof().options;

/** The fields that a grant copies from its person, pass or door. */
export type CopiedField = Exclude<DoorField, "pass">;
export const COPIED_FIELDS = DOOR_FIELDS.filter((field) => field !== "pass");

/** What a lock holds for one grant. Absent lists are empty and absent flags are false. */
export const receiptSchema = z.object({
  ok: z.boolean(),
  /** With `tag_refused` the grant is in force, but someone else has a tag of its, or none fits. */
  err: z.enum(["duplicate", "slot_full", "tag_refused"]).optional(),
  /** Absent when the grant holds no slot: deleted, refused, or reclaimed after it expired. */
  slot: counterSchema.optional(),
  grant: idSchema,
  /** The lock's change counter when this row last changed. It never falls, not even on a reset. */
  rev: counterSchema,
  deleted: z.boolean().optional(),
  /** With `deleted`: its one opening did that, at this time unless the clock was lost. */
  used: z.boolean().optional(),
  used_at: instantSchema.optional(),
  /** With `deleted`, which the lock's tally does not cover. */
  proof: lockProofSchema.optional(),
  stamps: doorStampsSchema.optional(),
  credentials: z.array(idSchema).optional(),
  dropped: z.array(idSchema).optional(),
  /** Named tags and fingers that the lock does not have, and that must be enrolled again. */
  missing: z.array(idSchema).optional(),
  /** Did not match the list that came with a key change, and opens nothing. */
  suspended: z.boolean().optional(),
  /** With `suspended`: an older frame would have opened more, so only one as new as the row is taken. */
  contested: z.boolean().optional(),
  /** With `err`, in answer to a frame: the lock's `contents` at the time of the refusal. */
  tried: z.string().max(40).optional(),
  /** This is no grant, but a user that another app gave a Matter lock: its name there, or empty. */
  other_app: z.string().max(MATTER_TEXT_LENGTH).optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The lock's table is full, and the frame was sealed too long ago to be given room in it. */
export function needsFreshFrame(receipt: Receipt): boolean {
  return receipt.err === "slot_full" && !receipt.stamps;
}

/** Receipts arrive late, twice and out of order; the lock's counter says which one is current. */
export function newerReceipt(known: Receipt | null, incoming: Receipt | null): Receipt | null {
  if (!known || !incoming) return known ?? incoming;
  // A lock that has forgotten a deletion refuses that grant's old frames, which undoes nothing.
  if (known.deleted && needsFreshFrame(incoming)) return known;
  if (incoming.deleted && needsFreshFrame(known)) return incoming;
  if (incoming.rev !== known.rev) return incoming.rev > known.rev ? incoming : known;
  return incoming.tried ? incoming : known;
}

/** The row opens nothing, and no frame of this version or an earlier one can change that. */
export function staysOnHold(version: Version, held: Receipt | null): boolean {
  return !!held?.contested && !version.deleted && overtakenFields(version, held).length > 0;
}

/** Whether a frame carrying `version` could still change what the lock holds. */
export function isOutstanding(version: Version, held: Receipt | null, expired: boolean): boolean {
  if (staysOnHold(version, held)) return false;
  if (!held || held.suspended || !covers(held, version)) return true;
  return !held.deleted && !expired && (held.err !== undefined || held.slot === undefined);
}

/** The lock's `contents` when it refused this version, or null if it has not. */
export function refusedAt(held: Receipt | null, version: Version): string | null {
  return held?.err && covers(held, version) ? (held.tried ?? null) : null;
}
