import { z } from "zod";
import {
  contactSchema,
  INSTANT_CODE_LENGTH,
  labelSchema,
  personNameSchema,
  PIN_LENGTH,
} from "../rules";
import {
  DOOR_COLUMNS,
  doorValuesSchema,
  earlierValuesSchema,
  mergeEarlierValues,
} from "./earlierValues";
import { bytes32Schema, counterSchema, idSchema, instantSchema, keyIdSchema } from "./fields";
import { isReset, type LockPairing } from "./lock";
import { doorStampsSchema, receiptSchema, type DoorStamps, type Receipt } from "./receipt";
import { mergeStamped, proofSchema, stampSchema, type Version } from "./stamp";

export const methodSchema = z.enum(["pin", "nfc", "fingerprint", "ble"]);
export type Method = z.infer<typeof methodSchema>;
export const credentialKindSchema = methodSchema.extract(["nfc", "fingerprint"]);
export type CredentialKind = z.infer<typeof credentialKindSchema>;
const grantStateSchema = z.enum(["pending_sync", "active", "expired", "revoked"]);

/** Tags and fingers in use on one grant, and all that it may ever have named. */
export const CREDENTIAL_LIMITS = { live: 10, ever: 100 } as const;

export const credentialSchema = z.object({
  id: idSchema,
  kind: credentialKindSchema,
  lock_slot: counterSchema,
  label: labelSchema,
  enrolled_at: instantSchema,
  removed: z.boolean(),
  /** A tag's UID. Under the lock's admin key on a grant, and elsewhere under the account's key. */
  uid_enc: z.string().max(256).optional(),
  /** Not on a grant: the lock that read it, which alone knows it if there is no UID. */
  lock_id: idSchema.optional(),
  /** Only as enrolled: the id under which that lock already had this tag for the same person. */
  replaces: idSchema.optional(),
});
export type Credential = z.infer<typeof credentialSchema>;

/**
 * Marks a grant that began as an instant code. The digits and times that the lock works out by itself
 * are the grant's earlier values under the zero stamp.
 */
const instantOriginSchema = z.object({
  /** The admin key and the settings that the code was worked out from. */
  key_id: keyIdSchema,
  time_zone: z.string().max(64),
  /** Null unless it is for a stay. */
  check_in: z.string().max(5).nullable(),
  check_out: z.string().max(5).nullable(),
  first_use_by: instantSchema,
  /** The code's own times, which may not be those that were asked for. */
  valid_from: instantSchema.nullable(),
  valid_to: instantSchema.nullable(),
});
export type InstantOrigin = z.infer<typeof instantOriginSchema>;

/** What the owner wants. Any two copies merge to the same result, in any order. */
export const grantIntentSchema = z.object({
  id: idSchema,
  lock_id: idSchema,
  person_id: idSchema,
  holder_name: personNameSchema,
  contact: contactSchema.nullable(),
  ...doorValuesSchema.shape,
  pin_length: z.int().min(PIN_LENGTH.min).max(INSTANT_CODE_LENGTH).nullable(),
  instant: instantOriginSchema.optional(),
  credentials: z.array(credentialSchema).max(CREDENTIAL_LIMITS.ever),
  revoked: z.boolean(),
  /** With `revoked`: the whole of this pass was, so the lock refuses its other grants too. */
  ended_pass: idSchema.optional(),
  stamps: doorStampsSchema.extend({ holder: stampSchema }),
  proofs: z.partialRecord(doorStampsSchema.keyof(), proofSchema),
  /** Replaced values that the lock may still hold. */
  earlier: earlierValuesSchema.optional(),
  /** When the current PIN was last shared. */
  shared_at: instantSchema.nullable(),
  /** When something that the lock must hear of last changed. */
  changed_at: instantSchema,
  created_at: instantSchema,
});
export type GrantIntent = z.infer<typeof grantIntentSchema>;
export type GrantField = keyof GrantIntent["stamps"];

export const GRANT_COLUMNS: Record<GrantField, readonly (keyof GrantIntent)[]> = {
  holder: ["person_id", "holder_name", "contact"],
  ...DOOR_COLUMNS,
  pin: [...DOOR_COLUMNS.pin, "pin_length"],
};

export const grantRecordSchema = grantIntentSchema.extend({
  /** The account at `invite_email`, once there is one. */
  account_id: idSchema.nullable(),
  account_public_key: bytes32Schema.nullable(),
  /** The `sealingLabel` of the grant key that the server holds for the app user. */
  sealed_for: z.string().nullable(),
  /** The app user has taken this door out of their app. The grant itself still stands. */
  app_user_left: z.boolean().optional(),
  /** The app user has no account, and the server has not mailed them this owner's invitation. */
  invite_unmailed: z.boolean().optional(),
  /** The current grant key was on a phone that the app user has lost. */
  key_lost: z.boolean().optional(),
  /** The newest receipt. Read it through `heldBy`. */
  held: receiptSchema.nullable(),
  /** The server needs no frame: one that it has parked covers the grant, or none is outstanding. */
  parked: z.boolean(),
  /**
   * How far the grant has got, while no lock can have it: it is only on the `device` that made it, or
   * on the `server` too, which has handed it to nobody. Absent from then on.
   */
  reach: z.enum(["device", "server"]).optional(),
});
export type GrantRecord = z.infer<typeof grantRecordSchema>;

export const grantSchema = grantRecordSchema.extend({
  methods: z.array(methodSchema),
  state: grantStateSchema,
  slot_no: counterSchema.nullable(),
  synced: z.boolean(),
  /** Something that the owner has ended may yet open the door. */
  still_opens: z.boolean(),
});
export type Grant = z.infer<typeof grantSchema>;

export function mergeGrants<Ours extends GrantIntent>(ours: Ours, theirs: GrantIntent): Ours {
  const credentials = new Map(ours.credentials.map((credential) => [credential.id, credential]));
  for (const credential of theirs.credentials) {
    if (!credentials.get(credential.id)?.removed) credentials.set(credential.id, credential);
  }
  const merged = mergeStamped(ours, theirs, GRANT_COLUMNS);
  const sharedAt = ({ stamps, shared_at }: GrantIntent): number =>
    stamps.pin === merged.stamps.pin ? (shared_at ?? 0) : 0;
  return {
    ...merged,
    ...(!ours.instant && theirs.instant && { instant: theirs.instant }),
    earlier: mergeEarlierValues(ours, theirs),
    credentials: [...credentials.values()].sort(
      (a, b) => a.enrolled_at - b.enrolled_at || (a.id < b.id ? -1 : 1)
    ),
    revoked: ours.revoked || theirs.revoked,
    ...(theirs.ended_pass && { ended_pass: theirs.ended_pass }),
    shared_at: Math.max(sharedAt(ours), sharedAt(theirs)) || null,
    changed_at: Math.max(ours.changed_at, theirs.changed_at),
    created_at: Math.min(ours.created_at, theirs.created_at),
  };
}

export function doorStamps({ stamps: { holder: _, ...stamps } }: GrantIntent): DoorStamps {
  return stamps;
}

export function grantVersion(grant: GrantIntent): Version {
  if (grant.revoked) return { deleted: true };
  return {
    stamps: doorStamps(grant),
    credentials: grant.credentials.filter(({ removed }) => !removed).map(({ id }) => id),
    dropped: grant.credentials.filter(({ removed }) => removed).map(({ id }) => id),
  };
}

export const OFF_SWITCH = {
  pin: "pin_off",
  nfc: "nfc_off",
  fingerprint: "fingerprint_off",
  ble: "ble_off",
} as const;

/** The address of the account that may use the grant. Switching Bluetooth off keeps `invite_email`. */
export function appUserOf(grant: Pick<GrantIntent, "invite_email" | "ble_off">): string | null {
  return grant.ble_off ? null : grant.invite_email;
}

export function isPaused(grant: Pick<GrantIntent, "paused" | "person_paused">): boolean {
  return grant.paused || !!grant.person_paused;
}

export function grantMethods(grant: GrantIntent): Method[] {
  return methodSchema.options.filter((method) => {
    if (grant[OFF_SWITCH[method]]) return false;
    if (method === "pin") return grant.code_enc !== null;
    if (method === "ble") return grant.invite_email !== null;
    return grant.credentials.some(({ kind, removed }) => kind === method && !removed);
  });
}

/** A receipt from before a reset proves nothing, except that a deleted grant is gone. */
export function heldBy(lock: LockPairing, held: Receipt | null): Receipt | null {
  return held && (held.deleted || (held.rev > lock.paired_rev && !isReset(lock))) ? held : null;
}

/** Names the one grant key that is current, and the account key that it must be sealed to. */
export function sealingLabel(keyId: string, bleStamp: string, accountPublicKey: string): string {
  return `${keyId}/${bleStamp}/${accountPublicKey}`;
}
