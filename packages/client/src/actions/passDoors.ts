/** Giving and ending the doors of a pass, and noting for which group each was given. */
import {
  ALWAYS,
  COPIED_FIELDS,
  isSameSchedule,
  lockCan,
  newestRegister,
  PERSON_BYTES,
  Refusal,
  ZERO_STAMP,
  type GrantRecord,
  type Pass,
  type PassDoor,
  type Stamp,
} from "@smartlock/domain";
import { difference, isEqual, uniq } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { sealPersonPin } from "../keys/personSecrets";
import type { GrantPlace } from "../rules/copyToGrants";
import { groupRecords } from "../rules/groups";
import type { GrantSeed } from "./peopleTypes";
import type { PersonEdit } from "./personEdit";

const EXCEPTIONS = COPIED_FIELDS.filter((field) => field !== "paused");

/** A grant with every field at its default and unstamped, so that any real value wins over it. */
export function blankGrant(
  context: KeyContext,
  lockId: string,
  holderName: string,
  id = context.newId()
): GrantRecord {
  const now = context.now();
  return {
    id,
    lock_id: lockId,
    person_id: id,
    holder_name: holderName,
    contact: null,
    code_enc: null,
    pin_length: null,
    ...ALWAYS,
    paused: false,
    invite_email: null,
    credentials: [],
    revoked: false,
    stamps: {
      holder: ZERO_STAMP,
      pin: ZERO_STAMP,
      schedule: ZERO_STAMP,
      paused: ZERO_STAMP,
      ble: ZERO_STAMP,
    },
    proofs: {},
    shared_at: null,
    changed_at: now,
    created_at: now,
    account_id: null,
    account_public_key: null,
    sealed_for: null,
    held: null,
    parked: false,
  };
}

export function doorOf(pass: Pass, lockId: string): PassDoor {
  return (pass.doors[lockId] ??= { grants: {}, fields: {} });
}

function nextDoorStamp({ context }: PersonEdit, { grants, fields }: PassDoor): Stamp {
  return context.stampAfter(fields.revoked?.stamp, ...Object.values(grants));
}

/** Gives the pass a new grant at this lock. Only an instant code keeps an earlier one's exceptions. */
export function giveDoor(
  edit: PersonEdit,
  passId: string,
  lockId: string,
  { paused, seed }: { paused: boolean; seed?: GrantSeed }
): GrantPlace {
  const { context, person } = edit;
  const lock = context.ownedLock(lockId);
  if (lock.removing) throw new Refusal("removing", `${lock.name} is being removed.`);
  context.keyring.adminKey(lock);
  const id = seed?.grant_id ?? (edit.isIdSpare ? person.id : undefined);
  const grant = blankGrant(context, lockId, "", id);
  grant.person_id = person.id;
  grant.reach = context.links.connection() === "offline" ? "device" : "server";
  Object.assign(grant, seed?.extra);
  edit.isIdSpare = false;
  const pass = person.passes[passId]!;
  const door = doorOf(pass, lockId);
  for (const name of seed ? [] : EXCEPTIONS) {
    if (!door.fields[name] || newestRegister(name, [person, pass, door]) !== door.fields[name])
      continue;
    const unset = name === "pin" || name === "ble" ? null : false;
    edit.set(door, name, newestRegister(name, [person, pass])?.value ?? unset);
  }
  door.grants[grant.id] = nextDoorStamp(edit, door);
  edit.grants.set(grant.id, grant);
  edit.pins.noteNewGrant(lockId);
  if (paused !== (door.fields.paused?.value ?? false)) edit.set(door, "paused", paused);
  const place = { passId, pass, door, grant };
  if (seed) takeInstantCode(edit, place, seed);
  return place;
}

/** The door's values must be those that the lock will work out, since it opens by them unasked. */
function takeInstantCode(edit: PersonEdit, place: GrantPlace, seed: GrantSeed): void {
  if (edit.context.db.tables.grant.get(seed.grant_id)) {
    throw new Refusal("no_instant_code", "This instant code has been given out already.");
  }
  if ((["paused", "person_paused", "pin_off"] as const).some((name) => edit.isSetAt(place, name))) {
    const message = `${edit.name} is paused or has the PIN switched off, and an instant code would open all the same.`;
    throw new Refusal("no_instant_code", message);
  }
  shareInstantCode(edit, [place], seed);
  if (!isSameSchedule(edit.scheduleAt(place), seed.schedule))
    edit.set(place.door, "schedule", seed.schedule);
}

/** Makes the code the PIN at those of these doors that take ten digits. */
export function shareInstantCode(edit: PersonEdit, places: GrantPlace[], { pin }: GrantSeed): void {
  const { keyring, ownedLock } = edit.context;
  for (const { door, grant } of places) {
    if (lockCan(ownedLock(grant.lock_id), "instant"))
      edit.set(door, "pin", sealPersonPin(keyring, pin));
  }
}

/** `leftOutOf` is the group whose access the door is now knowingly left out of. */
export function endDoor(edit: PersonEdit, { door }: GrantPlace, leftOutOf: string | null): void {
  door.fields.revoked = { value: true, stamp: nextDoorStamp(edit, door) };
  noteGroup(edit, door, leftOutOf);
}

/** Ends a door by the owner's choice, so that its group does not offer it again. */
export function dropDoor(edit: PersonEdit, place: GrantPlace): void {
  endDoor(edit, place, edit.context.ownedLock(place.grant.lock_id).group_id);
}

export function noteGroup(edit: PersonEdit, door: PassDoor, groupId: string | null): void {
  if ((door.fields.group_id?.value ?? null) !== groupId) edit.set(door, "group_id", groupId);
}

/**
 * Makes these passes, taken as one, follow exactly these groups. The locks that a new group has now
 * count as decided: given if the passes have them, and otherwise left out.
 */
export function setGroups(edit: PersonEdit, passIds: string[], groupIds: string[]): void {
  const { context, person } = edit;
  const passes = passIds.map((id) => person.passes[id]!);
  const before = passes.flatMap(({ fields }) => fields.group_ids?.value ?? []);
  const added = difference(uniq(groupIds), before);
  const dropped = difference(before, groupIds);
  for (const pass of passes) {
    const had = pass.fields.group_ids?.value ?? [];
    const has = [...difference(had, dropped), ...(pass === passes[0] ? added : [])];
    if (!isEqual(had, has)) edit.set(pass, "group_ids", has);
    for (const door of Object.values(pass.doors)) {
      if (dropped.includes(door.fields.group_id?.value ?? "")) noteGroup(edit, door, null);
    }
  }
  if (added.length === 0) return;
  const given = new Map(edit.doors(passIds).map(({ door, grant }) => [grant.lock_id, door]));
  const recordIds = added.flatMap((id) => groupRecords(context, id).map((group) => group.id));
  for (const { id, group_id } of recordIds.flatMap((id) =>
    context.db.tables.lock.where("group", id)
  )) {
    noteGroup(edit, given.get(id) ?? doorOf(passes[0]!, id), group_id);
  }
}

export function refuseIfOversized({ person, name }: PersonEdit): void {
  if (JSON.stringify(person).length <= PERSON_BYTES.toGrow) return;
  const message = `${name} has had as many doors and stays as one person can. Add them as a new person.`;
  throw new Refusal("too_large", message);
}
