import type { Lock, LockField } from "@smartlock/domain";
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
  const name: LockField = field;
  const isSetting = name === "toggle_mode" || name === "time_zone";
  const stamp = session.stampAfter(
    lock.stamps[field],
    isSetting ? lock.settings_held?.[name] : undefined
  );
  const edited = { ...lock, [field]: value, stamps: { ...lock.stamps, [field]: stamp } };
  if (!isSetting) return edited;
  const proof = proveSetting(key ?? session.keyring.adminKey(lock), edited, name);
  return { ...edited, proofs: { ...lock.proofs, [name]: proof } };
}
