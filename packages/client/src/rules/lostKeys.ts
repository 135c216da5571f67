/** One PIN opens all of a person's doors, so it must not be sealed under any key that a lost phone has. */
import { isReset, Refusal, type Lock } from "@smartlock/domain";
import type { Keyring } from "../keys/keyring";

export function isUnderLostKey(keyring: Keyring, lock: Lock): boolean {
  return keyring.lostKeyIds(lock).includes(lock.key_id);
}

/** A lock that is reset or being removed gets no new key, so nobody is made to wait for one. */
export function refuseUntilKeyIsChanged(keyring: Keyring, lock: Lock): void {
  if (!isUnderLostKey(keyring, lock) || lock.removing || isReset(lock)) return;
  const message = `${lock.name} has no new key yet. Go online, and try again in a moment.`;
  throw new Refusal("offline", message);
}
