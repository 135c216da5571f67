import {
  accept,
  adoptionPassId,
  amendSchedule,
  isPassRevoked,
  isSameSchedule,
  latestOf,
  passSchedule,
  passSourceSchema,
  Refusal,
  resolveSchedule,
  toScheduleDraft,
  type Pass,
  type Schedule,
  type ScheduleDraft,
} from "@smartlock/domain";
import { cloneDeep, groupBy, omit, sortBy, union, uniq } from "es-toolkit";
import type { GrantPlace } from "../rules/copyToGrants";
import { revokeGrant } from "./editPerson";
import { newPass, passRevoked, requireUsableMethod } from "./givePass";
import {
  doorOf,
  dropDoor,
  endDoor,
  giveDoor,
  noteGroup,
  refuseIfOversized,
  setGroups,
} from "./passDoors";
import type { GroupDifference, PassChanges, PassDraft } from "./peopleTypes";
import type { PersonEdit } from "./personEdit";
import { ensurePin, setMethods } from "./switchMethods";

function passesOf({ person }: PersonEdit, passIds: string[]): Pass[] {
  const passes = passIds.flatMap((id) => person.passes[id] ?? []);
  if (passes.length === 0) throw new Refusal("not_found", "This access no longer exists.");
  return passes;
}

export function editPass(edit: PersonEdit, allIds: string[], changes: PassChanges): void {
  const { person } = edit;
  const { source, ...others } = changes;
  for (const pass of passesOf(edit, allIds)) {
    if (source) edit.set(pass, "source", accept(passSourceSchema, source, "source"));
  }
  if (Object.values(others).every((change) => change === undefined)) return;
  const passIds = allIds.filter(
    (id) => person.passes[id] && !isPassRevoked(person, person.passes[id])
  );
  if (passIds.length === 0) throw passRevoked();
  if (changes.schedule) setPassSchedule(edit, edit.doors(passIds), changes.schedule);
  const added = addDoors(edit, passIds, changes.add_lock_ids ?? []);
  const ids = union(
    passIds,
    added.map(({ passId }) => passId)
  );
  for (const place of edit.doors(ids)) {
    if (changes.remove_lock_ids?.includes(place.grant.lock_id)) dropDoor(edit, place);
  }
  if (changes.methods) setMethods(edit, edit.doors(ids), "pass", changes.methods);
  if (changes.group_ids) setGroups(edit, ids, changes.group_ids);
}

export function revokePass(edit: PersonEdit, passIds: string[]): void {
  const accountId = edit.context.profile().account.id;
  for (const id of passIds) {
    const pass = edit.person.passes[id];
    const untrusted =
      !pass && [...edit.grants.keys()].find((grantId) => adoptionPassId(accountId, grantId) === id);
    if (untrusted) revokeGrant(edit, untrusted);
    else passesOf(edit, [id])[0]!.revoked = true;
  }
}

const byPass = (places: GrantPlace[]): GrantPlace[][] =>
  Object.values(groupBy(places, ({ passId }) => passId));

function zoneAt({ context }: PersonEdit, { grant }: GrantPlace): string {
  return context.ownedLock(grant.lock_id).time_zone;
}

/** For the doors of one pass: its times, and the zone that they are meant in. */
function commonTimes(edit: PersonEdit, places: GrantPlace[]): { schedule: Schedule; zone: string } {
  const schedule = passSchedule(
    places[0]!.pass,
    places.map((place) => edit.scheduleAt(place))
  );
  const typical = places.find((place) => isSameSchedule(edit.scheduleAt(place), schedule))!;
  return { schedule, zone: zoneAt(edit, typical) };
}

/** Gives a pass these times, and its doors theirs, as exceptions where those differ. */
export function writeSchedules(
  edit: PersonEdit,
  places: GrantPlace[],
  ofPass: Schedule,
  atDoors: Schedule[]
): void {
  if (places.every((place, index) => isSameSchedule(edit.scheduleAt(place), atDoors[index]!)))
    return;
  edit.set(places[0]!.pass, "schedule", ofPass);
  places.forEach(({ door }, index) => {
    if (!isSameSchedule(atDoors[index]!, ofPass)) edit.set(door, "schedule", atDoors[index]!);
  });
}

function setPassSchedule(
  edit: PersonEdit,
  doors: GrantPlace[],
  draft: Partial<ScheduleDraft>
): void {
  for (const places of byPass(doors)) {
    const { schedule, zone } = commonTimes(edit, places);
    const wanted = amendSchedule(schedule, draft, zone);
    // A lock whose zone has been changed keeps to the times as they were typed.
    const atDoors = places.map((place) =>
      zoneAt(edit, place) === zone
        ? wanted
        : resolveSchedule(toScheduleDraft(wanted, zone), zoneAt(edit, place))
    );
    writeSchedules(edit, places, wanted, atDoors);
  }
}

/** Moves only the end, so a door keeps its own hours, and an end of its own that is earlier. */
export function extendPerson(edit: PersonEdit, to: string | null, only?: string[]): void {
  const passes = byPass(edit.doors()).map((places) => {
    const { schedule, zone } = commonTimes(edit, places);
    return { ...schedule, zone, places };
  });
  const now = edit.context.now();
  const latest = latestOf(passes, [...edit.grants.values()], now);
  if (latest.length === 0) throw noCurrentAccess(edit);
  for (const { places, zone, ...schedule } of latest) {
    if (only && !only.includes(places[0]!.passId)) continue;
    const atDoors = places.map((place) => {
      const own = edit.scheduleAt(place);
      const moved = amendSchedule(own, { to }, zoneAt(edit, place));
      const endsEarlier =
        (own.valid_to ?? Infinity) <
        Math.min(schedule.valid_to ?? Infinity, moved.valid_to ?? Infinity);
      return endsEarlier && zoneAt(edit, place) === zone ? own : moved;
    });
    writeSchedules(edit, places, amendSchedule(schedule, { to }, zone), atDoors);
  }
}

const noCurrentAccess = ({ name }: PersonEdit): Refusal =>
  new Refusal("no_access", `${name} has no access at present. Give them access first.`);

/** Adds doors to passes that have the same times. Returns the doors that are new. */
function addDoors(edit: PersonEdit, passIds: string[], lockIds: string[]): GrantPlace[] {
  if (lockIds.length === 0) return [];
  const { context } = edit;
  const had = edit.doors(passIds);
  if (had.length === 0) throw passRevoked();
  const paused = had.every(({ door }) => door.fields.paused?.value);
  const passes = byPass(had).map((places) => ({ ...places[0]!, ...commonTimes(edit, places) }));
  const model = passes[0]!;
  const passIdIn = new Map([...passes].reverse().map(({ zone, passId }) => [zone, passId]));

  function startPassIn(zone: string): string {
    const id = context.newId();
    const pass = newPass(edit, id, cloneDeep(omit(model.pass.fields, ["group_ids", "schedule"])));
    edit.set(pass, "schedule", resolveSchedule(toScheduleDraft(model.schedule, model.zone), zone));
    passIdIn.set(zone, id);
    return id;
  }
  const hadAt = new Set(had.map(({ grant }) => grant.lock_id));
  const added = uniq(lockIds).flatMap((lockId) => {
    if (hadAt.has(lockId)) return [];
    const zone = context.ownedLock(lockId).time_zone;
    const passId = passIdIn.get(zone) ?? startPassIn(zone);
    const times = passes.find((pass) => pass.passId === passId)?.schedule;
    const place = giveDoor(edit, passId, lockId, { paused });
    if (times && !isSameSchedule(edit.scheduleAt(place), times))
      edit.set(place.door, "schedule", times);
    return place;
  });
  const opensByPin = had.some((place) => edit.opensBy(place, "pin"));
  if (opensByPin && added.some((place) => !edit.hasValueAt(place, "pin"))) ensurePin(edit, lockIds);
  for (const place of added) requireUsableMethod(edit, place);
  refuseIfOversized(edit);
  return added;
}

/** A person's current doors, with those of passes that have the same door times together. */
function currentPassesByTimes(edit: PersonEdit): GrantPlace[][] {
  const timesOf = (places: GrantPlace[]): string => {
    const { schedule, zone } = commonTimes(edit, places);
    return JSON.stringify(toScheduleDraft(schedule, zone));
  };
  return Object.values(groupBy(byPass(edit.currentDoors()), timesOf)).map((passes) =>
    passes.flat()
  );
}

const passIdsOf = (places: GrantPlace[]): string[] => uniq(places.map(({ passId }) => passId));

export function addDoorsToMainPass(
  edit: PersonEdit,
  doors: Pick<PassDraft, "lock_ids" | "group_ids">
): void {
  const now = edit.context.now();
  const [main] = sortBy(currentPassesByTimes(edit), [
    (places) => Math.max(now, edit.scheduleAt(places[0]!).valid_from ?? 0),
    (places) => -places.length,
  ]);
  if (!main) throw noCurrentAccess(edit);
  const followed = main.flatMap(({ pass }) => pass.fields.group_ids?.value ?? []);
  editPass(edit, passIdsOf(main), {
    add_lock_ids: doors.lock_ids,
    group_ids: union(followed, doors.group_ids ?? []),
  });
}

/** Does nothing for a pass that has ended since the difference was shown. */
export function settleGroupAccess(
  edit: PersonEdit,
  { lock_id, pass_id, change }: GroupDifference,
  apply: boolean
): void {
  const places = edit.doors([pass_id]);
  if (places.length === 0) return;
  const { group_id } = edit.context.ownedLock(lock_id);
  if (change === "gains") {
    const added = apply ? addDoors(edit, [pass_id], [lock_id]) : [];
    for (const door of [doorOf(places[0]!.pass, lock_id), ...added.map((place) => place.door)])
      noteGroup(edit, door, group_id);
    return;
  }
  for (const place of places.filter(({ grant }) => grant.lock_id === lock_id)) {
    if (apply) endDoor(edit, place, null);
    else noteGroup(edit, place.door, null);
  }
}
