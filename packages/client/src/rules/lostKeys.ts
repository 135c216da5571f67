/** One PIN opens all of a person's doors, so it must not be sealed under any key that a lost phone has. */
import { isReset, layersOf, Refusal, type GrantRecord, type Lock } from "@smartlock/domain";
import { compact } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { pinKeyId, type Keyring } from "../keys/keyring";
import { openSecret } from "../keys/personSecrets";

export function isUnderLostKey(keyring: Keyring, lock: Lock): boolean {
  return keyring.lostKeyIds(lock).includes(lock.key_id);
}

/** A lock that is reset or being removed gets no new key, so nobody is made to wait for one. */
export function refuseUntilKeyIsChanged(keyring: Keyring, lock: Lock): void {
  if (!isUnderLostKey(keyring, lock) || lock.removing || isReset(lock)) return;
  const message = `${lock.name} has no new key yet. Go online, and try again in a moment.`;
  throw new Refusal("offline", message);
}

/** The person's record knows them too, since a new door gets the PIN under a key that was never lost. */
export function lostPinsOf(context: KeyContext, personId: string, grants: GrantRecord[]): string[] {
  const { db, keyring } = context;
  const person = db.tables.person.get(personId);
  const onRecord = (person ? layersOf(person) : []).map(
    ({ fields: { pin } }) => pin?.value?.lost && openSecret(keyring, pin.value.sealed)
  );
  const atDoors = grants.map((grant) => {
    const lock = context.ownedLock(grant.lock_id);
    const keyId = grant.code_enc && pinKeyId(grant.code_enc);
    return keyId && keyring.lostKeyIds(lock).includes(keyId) && keyring.openPin(lock, grant);
  });
  return compact([...onRecord, ...atDoors]);
}
