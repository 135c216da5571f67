import { mapValues, pick } from "es-toolkit";
import { z } from "zod";
import { lockNameSchema, zoneSummarySchema } from "../rules";
import { BASIC_CAPABILITIES, capabilitiesSchema } from "./capabilities";
import {
  bytes32Schema,
  counterSchema,
  hardwareIdSchema,
  idSchema,
  instantSchema,
  keyIdSchema,
  lockProofSchema,
  sealedMessageSchema,
  sealedSecretSchema,
} from "./fields";
import { hubStatusSchema } from "./hub";
import { heldLockdownSchema } from "./lockdown";
import { logGapSchema, removedLockSchema } from "./logHistory";
import { receiptSchema } from "./receipt";
import {
  heldSettingsSchema,
  SETTINGS_FIELDS,
  settingsShape,
  settingsStampsSchema,
  unconfirmedSettings,
} from "./settings";
import { mergeStamped, proofSchema, stampSchema, ZERO_STAMP, type Version } from "./stamp";

/** How long the door stays open, unless the lock is in toggle mode. */
export const RELOCK_MS = 5000;
export const MAX_PAST_KEYS = 200;

/** What the owner wants. */
export const lockIntentSchema = z.object({
  name: lockNameSchema,
  group_id: idSchema.nullable(),
  /** The group whose entrance it is while it is in that group, or the owner, while it is in none. */
  entrance_of: idSchema.nullable().default(null),
  ...settingsShape,
  /** A wipe has been ordered. Only pairing the lock again takes it back. */
  removing: z.boolean(),
  /** The owner's MAC of that order. Without it, the owner's other devices ignore the order. */
  removal_proof: proofSchema.optional(),
  stamps: settingsStampsSchema.extend({
    name: stampSchema,
    group_id: stampSchema,
    entrance_of: stampSchema.default(ZERO_STAMP),
  }),
  proofs: z.partialRecord(settingsStampsSchema.keyof(), proofSchema),
});
export type LockIntent = z.infer<typeof lockIntentSchema>;
export type LockField = keyof LockIntent["stamps"];

const LOCK_COLUMNS = mapValues(lockIntentSchema.shape.stamps.shape, (_, field) => [field]);

export const lockKeysSchema = z.object({
  /** The lock's change counter when it was paired, which names the pairing. */
  paired_rev: counterSchema,
  /** Key changes within this pairing. */
  key_changes: counterSchema,
  key_id: keyIdSchema,
  /** Null from the acceptance of a transfer until the new owner's app has changed the key. */
  admin_key_enc: sealedSecretSchema.nullable(),
  /** Earlier admin keys, which still open the PINs and proofs that were made under them. */
  past_keys_enc: z.array(sealedSecretSchema).max(MAX_PAST_KEYS),
  /** Key changes that the lock has not confirmed, oldest first. */
  key_frames: z.array(sealedMessageSchema),
  /** The previous owner's keys, sealed to this account, while `admin_key_enc` is null. */
  handover: z.base64().nullable(),
  /** Keys that a previous owner held. */
  inherited_key_ids: z.array(keyIdSchema),
});
export type LockKeys = z.infer<typeof lockKeysSchema>;

export const tallySchema = z.string().regex(/^\d{1,16}\.[A-Za-z0-9+/]{8}$/);

/** What the lock last said of itself, in the report numbered `status_serial`. */
export const lockStatusSchema = z.object({
  status_serial: counterSchema,
  /** The pairing and key that the lock is in; null in setup mode. */
  door_pairing: counterSchema.nullable(),
  door_key_id: keyIdSchema.nullable(),
  battery_pct: z.int().min(0).max(100).nullable(),
  battery_updated_at: instantSchema.nullable(),
  last_seen_at: instantSchema.nullable(),
  /** When the lock was last read to its end. Its log is complete up to then. */
  synced_at: instantSchema.nullable().default(null),
  /** Whether the door was held open at `last_seen_at`, and since when. Null if it has not said. */
  open: z.boolean().nullable().default(null),
  open_since: instantSchema.nullable().default(null),
  firmware: z.string(),
  capacity: counterSchema,
  slots_used: counterSchema,
  /** Grants that its table still has room for without forgetting one. Null while it is plenty. */
  spare_rows: counterSchema.nullable().default(null),
  clock_lost: z.boolean(),
  /** How far its clock was ahead of that of the device that read it; 0 while it is lost. */
  clock_error_minutes: z.int().default(0),
  lockout_until: instantSchema.nullable(),
  /** Changes whenever a slot or PIN may have become free, so a refused grant is worth resending. */
  contents: z.string(),
  settings_held: heldSettingsSchema.nullable(),
  /** Read it through `lockdownState`. */
  lockdown_held: heldLockdownSchema.nullable().default(null),
  /** Its MAC of those two and of the grants in its slots. Null if it has made none. */
  tally: tallySchema.nullable().default(null),
  /** The report that gave the tally, and its MAC of the battery, the clock and the like. */
  reading: z
    .object({
      serial: counterSchema,
      now: instantSchema,
      open: z.boolean().nullable(),
      proof: lockProofSchema,
    })
    .nullable()
    .default(null),
  /** While it is reset, its signed report that says so. */
  reset_report: sealedMessageSchema.nullable().default(null),
  /** Null if the lock does not say which zone table it has. */
  zone_held: zoneSummarySchema.nullable().default(null),
  /** Its features and the settings that it has. Ask with `lockCan`. */
  capabilities: capabilitiesSchema.default(BASIC_CAPABILITIES),
  /** Null unless it is a Matter lock, for which a hub answers. */
  hub: hubStatusSchema.nullable().default(null),
});
export type LockStatus = z.infer<typeof lockStatusSchema>;

/** Every change up to `rev`, and every event up to `seq`, has been read from the lock. */
export const cursorSchema = z.object({ rev: counterSchema, seq: counterSchema });
export type Cursor = z.infer<typeof cursorSchema>;

export const lockSchema = z.object({
  id: idSchema,
  owner_id: idSchema,
  hardware_id: hardwareIdSchema,
  public_key: bytes32Schema,
  ...lockIntentSchema.shape,
  /** Perhaps one that only a later version knows. */
  time_zone: z.string(),
  ...lockKeysSchema.shape,
  ...lockStatusSchema.shape,
  gateway_id: idSchema.nullable(),
  /** Its gateway is connected, and reaches the lock now. */
  online: z.boolean(),
  cursor: cursorSchema,
  /** What the lock holds, and has not deleted, for grants that the server has never been sent. */
  unknown_entries: z.array(receiptSchema),
  /** The server needs no settings frame: it has parked one that covers them, or the lock has them. */
  settings_parked: z.boolean(),
  /** The gateway has used up its retries on this lock. */
  delivery_failed: z.boolean(),
  log_gaps: z.array(logGapSchema).default([]),
  /** The last few locks whose place it took. Nothing wiped them, so they keep their keys and codes. */
  replaced: z.array(removedLockSchema.pick({ hardware_id: true, removed_at: true })).optional(),
  created_at: instantSchema,
});
export type Lock = z.infer<typeof lockSchema>;
export type LockPairing = Pick<Lock, "paired_rev" | "door_pairing">;

/** The lock has been wiped, and perhaps paired by someone else, since this pairing. */
export function isReset(lock: LockPairing): boolean {
  return lock.door_pairing !== lock.paired_rev;
}

/** It was reset, and has since been paired with a key that this record lacks. */
export function isPairedElsewhere(lock: LockPairing): boolean {
  return isReset(lock) && lock.door_pairing !== null;
}

type Hardware = Pick<Lock, "hardware_id" | "public_key">;

/** False between a record from before a lock was replaced and one from after. */
export function isSameHardware(a: Hardware, b: Hardware): boolean {
  return a.public_key === b.public_key && a.hardware_id === b.hardware_id;
}

export function hasNewerKeys(lock: LockKeys, other: LockKeys): boolean {
  return (lock.paired_rev - other.paired_rev || lock.key_changes - other.key_changes) > 0;
}

export function mergeLockIntents<Ours extends LockIntent>(ours: Ours, theirs: LockIntent): Ours {
  return {
    ...mergeStamped(ours, theirs, LOCK_COLUMNS),
    removing: ours.removing || theirs.removing,
    ...(theirs.removing && theirs.removal_proof && { removal_proof: theirs.removal_proof }),
  };
}

export function settingsVersion({ stamps }: LockIntent): Version {
  return { stamps: pick(stamps, SETTINGS_FIELDS) };
}

export function settingsOutstanding(lock: LockIntent & LockStatus): boolean {
  return unconfirmedSettings(lock, lock.settings_held).length > 0;
}
