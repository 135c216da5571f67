import type { AccessEvent } from "@smartlock/domain";
import { eventIdOf, proveEvent, toLockEvent } from "@smartlock/protocol";
import type { KeyContext } from "../keys/context";

/**
 * An event keeps its proof only if that holds under one of its lock's keys. The lock names just a
 * grant, so the person then comes from this device's own record of it.
 */
export function checkEvent({ db, keyring }: KeyContext, event: AccessEvent): AccessEvent {
  const { id, lock_id, seq, grant_id, proof } = event;
  const lock = proof ? db.tables.lock.get(lock_id) : undefined;
  const said = toLockEvent(event);
  const isLocksWord =
    lock &&
    keyring.keysOf(lock).some((key) => proveEvent(key, said) === proof) &&
    id === eventIdOf(lock_id, seq);
  const grant = isLocksWord && grant_id ? db.tables.grant.get(grant_id) : undefined;
  if (grant) return { ...event, person_id: grant.person_id, holder_name: grant.holder_name };
  return isLocksWord && !event.person_id && !event.holder_name ? event : { ...event, proof: null };
}
