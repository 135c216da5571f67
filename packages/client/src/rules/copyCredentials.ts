import {
  lockCan,
  ZERO_STAMP,
  type Credential,
  type GrantRecord,
  type Lock,
  type PersonCredential,
  type PersonRecord,
  type Registers,
} from "@smartlock/domain";
import { pick } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { openSecret } from "../keys/personSecrets";

/** The lock read it by itself, or can take its UID from a frame. */
export function canReach(lock: Lock, { uid_enc, lock_id }: PersonCredential): boolean {
  return uid_enc ? lockCan(lock, "holders") : lock_id === lock.id;
}

/** The tags and fingers that the grant must gain or lose. */
export function credentialsBehind(
  lock: Lock,
  person: PersonRecord,
  grant: GrantRecord,
  atDoor: Registers
): [id: string, removed: boolean][] {
  return Object.entries(person.credentials).flatMap(([id, credential]): [string, boolean][] => {
    const { kind, removed_at } = credential;
    const copy = grant.credentials.find((each) => each.id === id);
    if (copy?.removed) return [];
    const off = atDoor[`${kind}_off`];
    const belongs = !off?.value && lockCan(lock, kind) && canReach(lock, credential);
    if (removed_at !== undefined) {
      // Another device may have given it to this lock meanwhile.
      return copy || (belongs && removed_at > grant.created_at) ? [[id, true]] : [];
    }
    if (!copy) return belongs ? [[id, false]] : [];
    const isSwitchedOff = off?.value && off.stamp !== ZERO_STAMP;
    return isSwitchedOff && !lockCan(lock, "holders") ? [[id, true]] : [];
  });
}

export function credentialCopy(
  { keyring }: KeyContext,
  lock: Lock,
  person: PersonRecord,
  grant: GrantRecord,
  id: string,
  removed: boolean
): Credential {
  const source = person.credentials[id]!;
  const uid = !removed && source.uid_enc && openSecret(keyring, source.uid_enc);
  return {
    id,
    ...pick(source, ["kind", "lock_slot", "label", "enrolled_at"]),
    removed,
    ...(uid && { uid_enc: keyring.sealTag(lock, grant.id, id, uid) }),
  };
}
