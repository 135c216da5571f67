/** Grants only copy: each field takes the value and stamp of its source when that stamp is higher. */
import {
  COPIED_FIELDS,
  DOOR_FIELDS,
  isGrantSuperseded,
  isPassRevoked,
  lockCan,
  mergeEarlierValues,
  mergeGrants,
  newestRegisters,
  stampIn,
  stampJustAbove,
  ZERO_STAMP,
  type CopiedField,
  type GrantRecord,
  type Lock,
  type Pass,
  type PassDoor,
  type PersonRecord,
  type Registers,
} from "@smartlock/domain";
import { countBy } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { openSecret } from "../keys/personSecrets";
import { isGrantProven } from "../keys/proofs";
import type { Transaction } from "../storage/database";
import { credentialCopy, credentialsBehind } from "./copyCredentials";
import { isUnderLostKey } from "./lostKeys";
import { withinLockFeatures } from "./olderLocks";
import { withChangeTime, withProofs } from "./stamping";

/** Where a person's record lists a grant. */
export interface GrantPlace {
  passId: string;
  pass: Pass;
  door: PassDoor;
  grant: GrantRecord;
}

/** A person, with their grants by id. */
export interface PersonWithGrants {
  person: PersonRecord;
  grants: ReadonlyMap<string, GrantRecord>;
}

/** Only the sealed record says whose a grant is, so the server cannot point one at another person. */
export function grantPlaces({ person, grants }: PersonWithGrants): GrantPlace[] {
  const places: GrantPlace[] = [];
  for (const [passId, pass] of Object.entries(person.passes)) {
    for (const [lockId, door] of Object.entries(pass.doors)) {
      for (const id of Object.keys(door.grants)) {
        const grant = grants.get(id);
        if (grant?.lock_id === lockId) places.push({ passId, pass, door, grant });
      }
    }
  }
  return places;
}

export function isStanding(person: PersonRecord, { pass, door, grant }: GrantPlace): boolean {
  return !grant.revoked && !isPassRevoked(person, pass) && !isGrantSuperseded(door, grant.id);
}

/** The grants that were behind the person's record, as they now should be. */
export function copyToGrants(
  context: KeyContext,
  tx: Transaction,
  holder: PersonWithGrants
): GrantRecord[] {
  const { person } = holder;
  const grants = new Map(holder.grants);
  const places = grantPlaces(holder);
  const standing = places.filter((place) => isStanding(person, place));
  const grantsAtLock = countBy(standing, ({ grant }) => grant.lock_id);
  for (const listed of places) {
    const lock = tx.get("lock", listed.grant.lock_id);
    if (!lock) continue;
    const place = {
      ...listed,
      grant: withHolder(context, lock, person, grants.get(listed.grant.id)!),
    };
    const { grant, pass, passId } = place;
    if (isStanding(person, place)) {
      grants.set(grant.id, withCopies(context, lock, person, place, grantsAtLock[lock.id]! > 1));
    } else if (!grant.revoked) {
      const ended = isPassRevoked(person, pass) && { ended_pass: passId };
      grants.set(grant.id, withChangeTime(context, { ...grant, revoked: true, ...ended }));
    }
  }
  return [...grants.values()]
    .map((grant) => withName(person, grant))
    .filter((grant) => grant !== holder.grants.get(grant.id));
}

/** Takes back a grant that names someone else without the owner's proof. */
function withHolder(
  { keyring }: KeyContext,
  lock: Lock,
  person: PersonRecord,
  grant: GrantRecord
): GrantRecord {
  if (grant.person_id === person.id) return grant;
  if (grant.pass_id && isGrantProven(keyring, lock, grant)) return grant;
  return {
    ...grant,
    person_id: person.id,
    holder_name: person.fields.name?.value ?? grant.holder_name,
    stamps: { ...grant.stamps, holder: stampJustAbove(grant.stamps.holder) },
  };
}

/** Revoked grants are renamed too, since the log takes its names from them. */
function withName(
  { id, fields: { name, contact } }: PersonRecord,
  grant: GrantRecord
): GrantRecord {
  if (!name || !contact || grant.person_id !== id) return grant;
  if (name.value === grant.holder_name && contact.value === grant.contact) return grant;
  const newest = name.stamp > contact.stamp ? name.stamp : contact.stamp;
  if (newest < grant.stamps.holder) return grant;
  const holder = newest > grant.stamps.holder ? newest : stampJustAbove(newest);
  return {
    ...grant,
    holder_name: name.value,
    contact: contact.value,
    stamps: { ...grant.stamps, holder },
  };
}

function withCopies(
  context: KeyContext,
  lock: Lock,
  person: PersonRecord,
  place: GrantPlace,
  sharesLock: boolean
): GrantRecord {
  const { passId, pass, door, grant: before } = place;
  const { keyring } = context;
  const atDoor = newestRegisters(COPIED_FIELDS, [person, pass, door]);
  const wanted = withinLockFeatures(lock, before, atDoor);
  const isKeyLost = isUnderLostKey(keyring, lock);
  if (isKeyLost && wanted.pin?.value && !wanted.pin.value.lost) delete wanted.pin;
  const behind = COPIED_FIELDS.filter((field) => isBehind(lock, before, wanted, field));
  const credentialIds = credentialsBehind(lock, person, before, atDoor).filter(
    ([, removed]) => removed || !isKeyLost
  );
  const givenAt = door.grants[before.id]!;
  const isUnlinked = lockCan(lock, "holders") && stampIn(before, "pass") < givenAt;
  // The lock is not written to for the holder alone, until a second row needs to share the PIN.
  if (behind.length + credentialIds.length === 0 && !(isUnlinked && sharesLock)) return before;
  const key = keyring.usableKey(lock);
  const isNew = before.stamps.schedule === ZERO_STAMP;
  if (!key || !(isNew || isGrantProven(keyring, lock, before))) return before;

  let grant: GrantRecord = Object.assign({}, before, { stamps: Object.assign({}, before.stamps) });
  for (const field of behind) {
    Object.assign(grant, columnsOf(context, lock, before, wanted, field));
    grant.stamps[field] = wanted[field]!.stamp;
  }
  // A new Bluetooth stamp invites again an app user who had left the door.
  if (!isNew && before.ble_off && !grant.ble_off && grant.invite_email && !behind.includes("ble")) {
    grant.stamps.ble = stampJustAbove(before.stamps.ble);
  }
  if (isUnlinked && before.person_id === person.id) {
    grant.pass_id = passId;
    grant.stamps.pass = givenAt;
  }
  if (credentialIds.length > 0) {
    const credentials = credentialIds.map(([id, removed]) =>
      credentialCopy(context, lock, person, grant, id, removed)
    );
    grant = mergeGrants(grant, { ...grant, credentials });
  }
  grant = withProofs(
    key,
    grant,
    DOOR_FIELDS.filter((field) => grant.stamps[field] !== before.stamps[field])
  );
  if (isNew) return Object.assign({}, grant, { earlier: before.earlier ?? [] });
  return withChangeTime(context, { ...grant, earlier: mergeEarlierValues(grant, before) });
}

function isBehind(lock: Lock, grant: GrantRecord, wanted: Registers, field: CopiedField): boolean {
  const source = wanted[field];
  if (!source || source.stamp <= stampIn(grant, field)) return false;
  const wasNeverSet =
    stampIn(grant, field) === ZERO_STAMP && stampIn(grant.held, field) === ZERO_STAMP;
  if (!source.value) return !wasNeverSet;
  if (field !== "pin" && field !== "ble") return true;
  // A door that was never to take the PIN or the account is not told of them.
  return lockCan(lock, field) && !(wasNeverSet && wanted[`${field}_off`]?.value);
}

function columnsOf(
  { keyring }: KeyContext,
  lock: Lock,
  grant: GrantRecord,
  wanted: Registers,
  field: CopiedField
): Partial<GrantRecord> {
  switch (field) {
    case "schedule":
      return wanted.schedule!.value;
    case "pin": {
      const { value } = wanted.pin!;
      const pin = value && openSecret(keyring, value.sealed);
      if (pin === keyring.openPin(lock, grant)) return {};
      // A PIN that comes back keeps its sealed form, by which the server too can tell that it is the same.
      const code_enc =
        pin && (keyring.replacedPins(lock, grant).get(pin) ?? keyring.sealPin(lock, grant.id, pin));
      return { code_enc, pin_length: pin?.length ?? null, shared_at: null };
    }
    case "ble": {
      const invite_email = wanted.ble!.value;
      if (invite_email === grant.invite_email) return {};
      return { invite_email, account_id: null, account_public_key: null };
    }
    default:
      return { [field]: wanted[field]!.value };
  }
}
