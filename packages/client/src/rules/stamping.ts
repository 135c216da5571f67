import {
  DOOR_FIELDS,
  mergeEarlierValues,
  pruneEarlierValues,
  SETTINGS_FIELDS,
  stampIn,
  stampJustAbove,
  type DoorField,
  type GrantField,
  type GrantRecord,
  type Lock,
  type LockField,
} from "@smartlock/domain";
import type { Key } from "@smartlock/protocol";
import type { KeyContext } from "../keys/context";
import { proveSetting, proveGrantField } from "../keys/proofs";

/** The lock with one field set and stamped afresh. A setting is proven under `key`, or the admin key. */
export function withLockField<Field extends LockField>(
  context: KeyContext,
  lock: Lock,
  field: Field,
  value: Lock[Field],
  key?: Key
): Lock {
  const setting = SETTINGS_FIELDS.find((name) => name === field);
  const stamp = context.stampAfter(lock.stamps[field], setting && lock.settings_held?.[setting]);
  const edited = { ...lock, [field]: value, stamps: { ...lock.stamps, [field]: stamp } };
  if (!setting) return edited;
  const proof = proveSetting(key ?? context.keyring.adminKey(lock), edited, setting);
  return { ...edited, proofs: { ...lock.proofs, [setting]: proof } };
}

/**
 * Stamps fields above anything seen for them, here or on the lock, and proves them. `replaced` is the
 * grant as it was before, or null for a new one.
 */
export function restamp(
  context: KeyContext,
  key: Key,
  grant: GrantRecord,
  fields: GrantField[],
  replaced: GrantRecord | null = grant
): GrantRecord {
  const held: Partial<Record<GrantField, string>> = grant.held?.stamps ?? {};
  const stamp = context.stampAfter(
    ...fields.flatMap((field) => [grant.stamps[field], held[field]])
  );
  const stamps = { ...grant.stamps };
  for (const field of fields) stamps[field] = stamp;
  const stamped = withProofs(key, { ...grant, stamps }, fields);
  return { ...stamped, earlier: replaced ? mergeEarlierValues(stamped, replaced) : [] };
}

/** For a value that stays but must be sealed anew. Its stamp barely rises, so any real edit beats it. */
export function restampUnchanged(key: Key, grant: GrantRecord, fields: DoorField[]): GrantRecord {
  const stamps = { ...grant.stamps };
  for (const field of fields) stamps[field] = stampJustAbove(stampIn(grant, field));
  const stamped = withProofs(key, { ...grant, stamps }, fields);
  return { ...stamped, earlier: mergeEarlierValues(stamped, grant) };
}

export function withProofs(key: Key, grant: GrantRecord, fields: GrantField[]): GrantRecord {
  const proofs = Object.assign({}, grant.proofs);
  for (const field of DOOR_FIELDS.filter((field) => fields.includes(field))) {
    proofs[field] = proveGrantField(key, grant, field);
  }
  return { ...grant, proofs };
}

/** For a change that the lock must hear of, and that no frame on the server covers yet. */
export function withChangeTime(context: KeyContext, grant: GrantRecord): GrantRecord {
  const changed_at = Math.max(context.now(), grant.changed_at + 1);
  return { ...pruneEarlierValues({ ...grant, parked: false }), changed_at };
}
