import { SETTINGS_FIELDS, type Lock, type LockField } from "@smartlock/domain";
import type { Key } from "@smartlock/protocol";
import type { Session } from "../account/session";
import { proveSetting } from "../keys/proofs";

/** The lock with one field set and stamped afresh. A setting is proven under `key`, or the admin key. */
export function withLockField<Field extends LockField>(
  session: Session,
  lock: Lock,
  field: Field,
  value: Lock[Field],
  key?: Key
): Lock {
  const setting = SETTINGS_FIELDS.find((name) => name === field);
  const stamp = session.stampAfter(lock.stamps[field], setting && lock.settings_held?.[setting]);
  const edited = { ...lock, [field]: value, stamps: { ...lock.stamps, [field]: stamp } };
  if (!setting) return edited;
  const proof = proveSetting(key ?? session.keyring.adminKey(lock), edited, setting);
  return { ...edited, proofs: { ...lock.proofs, [setting]: proof } };
}
