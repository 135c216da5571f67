import { z } from "zod";
import {
  contactSchema,
  emailSchema,
  isExpired,
  labelSchema,
  personNameSchema,
  scheduleShape,
} from "../rules";
import {
  bytes32Schema,
  counterSchema,
  idSchema,
  instantSchema,
  sealedSecretSchema,
} from "./fields";
import { isReset, type LockPairing } from "./lock";
import { doorStampsSchema, isOutstanding, receiptSchema, type Receipt } from "./receipt";
import { covers, mergeStamped, proofSchema, stampSchema, type Version } from "./stamp";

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
});
export type Credential = z.infer<typeof credentialSchema>;

/** What the owner wants. Any two copies merge to the same result, in any order. */
export const grantIntentSchema = z.object({
  id: idSchema,
  lock_id: idSchema,
  person_id: idSchema,
  holder_name: personNameSchema,
  contact: contactSchema.nullable(),
  code_enc: sealedSecretSchema.nullable(),
  pin_length: z.int().min(6).max(8).nullable(),
  ...scheduleShape,
  paused: z.boolean(),
  /** The account that may unlock by Bluetooth; null means no Bluetooth. */
  invite_email: emailSchema.nullable(),
  credentials: z.array(credentialSchema).max(CREDENTIAL_LIMITS.ever),
  revoked: z.boolean(),
  stamps: doorStampsSchema.extend({ holder: stampSchema }),
  proofs: z.partialRecord(doorStampsSchema.keyof(), proofSchema),
  shared_at: instantSchema.nullable(),
  /** When something that the lock must hear of last changed. */
  changed_at: instantSchema,
  created_at: instantSchema,
});
export type GrantIntent = z.infer<typeof grantIntentSchema>;
export type GrantField = keyof GrantIntent["stamps"];

export const GRANT_COLUMNS: Record<GrantField, readonly (keyof GrantIntent)[]> = {
  holder: ["person_id", "holder_name", "contact"],
  pin: ["code_enc", "pin_length"],
  schedule: ["schedule_type", "valid_from", "valid_to", "weekly_windows"],
  paused: ["paused"],
  ble: ["invite_email"],
};

export const grantRecordSchema = grantIntentSchema.extend({
  /** The account at `invite_email`, once there is one. */
  account_id: idSchema.nullable(),
  account_public_key: bytes32Schema.nullable(),
  /** The `sealingLabel` of the grant key that the server holds for the app user. */
  sealed_for: z.string().nullable(),
  /** The newest receipt. Read it through `heldBy`. */
  held: receiptSchema.nullable(),
  /** The server needs no frame: one that it has parked covers the grant, or none is outstanding. */
  parked: z.boolean(),
});
export type GrantRecord = z.infer<typeof grantRecordSchema>;

export const grantSchema = grantRecordSchema.extend({
  methods: z.array(methodSchema),
  state: grantStateSchema,
  slot_no: counterSchema.nullable(),
  synced: z.boolean(),
});
export type Grant = z.infer<typeof grantSchema>;

export function mergeGrants<Ours extends GrantIntent>(ours: Ours, theirs: GrantIntent): Ours {
  const credentials = new Map(ours.credentials.map((credential) => [credential.id, credential]));
  for (const credential of theirs.credentials) {
    if (!credentials.get(credential.id)?.removed) credentials.set(credential.id, credential);
  }
  return {
    ...mergeStamped(ours, theirs, GRANT_COLUMNS),
    credentials: [...credentials.values()].sort(
      (a, b) => a.enrolled_at - b.enrolled_at || (a.id < b.id ? -1 : 1)
    ),
    revoked: ours.revoked || theirs.revoked,
    shared_at: Math.max(ours.shared_at ?? 0, theirs.shared_at ?? 0) || null,
    changed_at: Math.max(ours.changed_at, theirs.changed_at),
    created_at: Math.min(ours.created_at, theirs.created_at),
  };
}

export function grantVersion(grant: GrantIntent): Version {
  if (grant.revoked) return { deleted: true };
  const { pin, schedule, paused, ble } = grant.stamps;
  return {
    stamps: { pin, schedule, paused, ble },
    credentials: grant.credentials.filter(({ removed }) => !removed).map(({ id }) => id),
    dropped: grant.credentials.filter(({ removed }) => removed).map(({ id }) => id),
  };
}

export function grantMethods(grant: GrantIntent): Method[] {
  return methodSchema.options.filter((method) => {
    if (method === "pin") return grant.code_enc !== null;
    if (method === "ble") return grant.invite_email !== null;
    return grant.credentials.some(({ kind, removed }) => kind === method && !removed);
  });
}

/** A receipt from before a reset proves nothing, except that a deleted grant is gone. */
export function heldBy(lock: LockPairing, held: Receipt | null): Receipt | null {
  return held && (held.deleted || (held.rev > lock.paired_rev && !isReset(lock))) ? held : null;
}

/** Adds the fields that follow from what is wanted, what the lock holds, and the time. */
export function presentGrant(grant: GrantRecord, lock: LockPairing, now: number): Grant {
  const held = heldBy(lock, grant.held);
  const version = grantVersion(grant);
  const expired = isExpired(grant, now);
  const synced = held !== null && !isOutstanding(version, held, expired) && covers(version, held);
  const inForce = synced ? "active" : "pending_sync";
  // Several times quicker than a spread of this many fields, which shows at 20,000 grants.
  return Object.assign({}, grant, {
    methods: grantMethods(grant),
    state: grant.revoked ? "revoked" : expired ? "expired" : inForce,
    slot_no: held?.slot ?? null,
    synced,
  } as const);
}

/** Names the one grant key that is current, and the account key that it must be sealed to. */
export function sealingLabel(keyId: string, bleStamp: string, accountPublicKey: string): string {
  return `${keyId}/${bleStamp}/${accountPublicKey}`;
}
