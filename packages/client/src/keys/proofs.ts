/**
 * The owner's app seals whatever is wanted into frames for the lock. If it took the server's word for
 * what is wanted, whoever can write to its database could have it open the door. So each field that reaches the lock
 * carries a MAC under the admin key, and a field without one is never sent.
 */
import {
  DEFAULT_SETTINGS,
  DOOR_FIELDS,
  perSwitch,
  stampIn,
  ZERO_STAMP,
  type DoorField,
  type GrantIntent,
  type Lock,
  type LockIntent,
  type SettingsField,
} from "@smartlock/domain";
import { keyIdOf, mac, perKey, subkey, toBase64, toUtf8, type Key } from "@smartlock/protocol";
import { isEqual, memoize } from "es-toolkit";
import type { Keyring } from "./keyring";

const GRANT_VALUES: Record<DoorField, (grant: GrantIntent) => unknown> = {
  pin: (grant) => grant.code_enc,
  schedule: (grant) => [
    grant.valid_from,
    grant.valid_to,
    grant.weekly_windows.map(({ day, start, end }) => [day, start, end]),
    // Left out when false, so that proofs from before it existed still hold.
    ...(grant.once ? ["once"] : []),
  ],
  paused: (grant) => grant.paused,
  ble: (grant) => grant.invite_email,
  pass: (grant) => grant.pass_id && [grant.person_id, grant.pass_id],
  ...perSwitch((field) => (grant: GrantIntent) => !!grant[field]),
};

function makeProof(key: Key, claim: string): string {
  const tag = mac(subkey(key, "proof"), toUtf8(claim));
  return `${keyIdOf(key)}.${toBase64(tag.subarray(0, 16))}`;
}

/** A proof is made once, and then checked in each later copy of its record. */
const proverOf = perKey((key) => memoize((claim: string) => makeProof(key, claim)));

function proofOf(key: Key, claim: unknown[]): string {
  return proverOf(key)(JSON.stringify(claim));
}

function grantClaim(grant: GrantIntent, field: DoorField): unknown[] {
  return [grant.id, field, grant.stamps[field], GRANT_VALUES[field](grant)];
}

export function proveGrantField(key: Key, grant: GrantIntent, field: DoorField): string {
  return proofOf(key, grantClaim(grant, field));
}

export function proveSetting(
  key: Key,
  lock: Omit<LockIntent, "proofs">,
  field: SettingsField
): string {
  return proofOf(key, ["settings", field, lock.stamps[field], lock[field]]);
}

function holds(keys: Key[], proof: string | undefined, prove: (key: Key) => string): boolean {
  const key = keys.find((key) => proof?.startsWith(keyIdOf(key)));
  return key !== undefined && prove(key) === proof;
}

/**
 * A reset or a key change can make a lock forget that a one-time PIN was used, so such a grant counts
 * only under the key that it was made under. A key that this device has yet to fetch is not an old one.
 */
export function hasOneTimePinLapsed(keyring: Keyring, lock: Lock, grant: GrantIntent): boolean {
  if (!grant.once) return false;
  const madeUnder = grant.proofs.schedule?.split(".")[0] ?? null;
  return madeUnder !== lock.key_id && keyring.keyById(lock, madeUnder) !== undefined;
}

const provenGrants = new WeakSet<GrantIntent>();

export function isGrantProven(keyring: Keyring, lock: Lock, grant: GrantIntent): boolean {
  // A revocation can only shut a door.
  if (grant.revoked) return true;
  if (hasOneTimePinLapsed(keyring, lock, grant)) return false;
  return hasProofs(keyring.keysOf(lock), grant, proveGrantField);
}

/** For going through a whole fleet, so it remembers no proof. */
export function hasOwnersValues(keyring: Keyring, lock: Lock, grant: GrantIntent): boolean {
  return hasProofs(keyring.keysOf(lock), grant, (key, _, field) =>
    makeProof(key, JSON.stringify(grantClaim(grant, field)))
  );
}

export function wasEditedUnder(keys: Key[], grant: GrantIntent): boolean {
  return DOOR_FIELDS.some((field) =>
    holds(keys, grant.proofs[field], (key) => proveGrantField(key, grant, field))
  );
}

function hasProofs(keys: Key[], grant: GrantIntent, prove: typeof proveGrantField): boolean {
  if (provenGrants.has(grant)) return true;
  const proven = DOOR_FIELDS.every((field) =>
    stampIn(grant, field) === ZERO_STAMP
      ? !GRANT_VALUES[field](grant)
      : holds(keys, grant.proofs[field], (key) => prove(key, grant, field))
  );
  if (proven) provenGrants.add(grant);
  return proven;
}

export function isSettingProven(keyring: Keyring, lock: Lock, field: SettingsField): boolean {
  if (lock.stamps[field] === ZERO_STAMP) return isEqual(lock[field], DEFAULT_SETTINGS[field]);
  return holds(keyring.keysOf(lock), lock.proofs[field], (key) => proveSetting(key, lock, field));
}

/** An earlier value without its proof could hide that the lock still opens, so it counts as unknown. */
export function provenEarlierValues(
  keyring: Keyring,
  lock: Lock,
  grant: GrantIntent
): GrantIntent["earlier"] {
  return grant.earlier?.map((earlier) => {
    const { field, stamp, values, proof } = earlier;
    const then = { ...grant, ...values, stamps: { ...grant.stamps, [field]: stamp } };
    const proven = holds(keyring.keysOf(lock), proof, (key) => proveGrantField(key, then, field));
    const isBlank = stamp === ZERO_STAMP && !GRANT_VALUES[field](then);
    return proven || isBlank ? earlier : { field, stamp };
  });
}

export function proveRemoval(adminKey: Key): string {
  return proofOf(adminKey, ["removing"]);
}

/** Only the current key counts: an earlier one may be a previous owner's, or on a lost phone. */
export function isRemovalProven(keyring: Keyring, lock: Lock): boolean {
  const key = keyring.usableKey(lock);
  return key !== undefined && lock.removal_proof === proveRemoval(key);
}
