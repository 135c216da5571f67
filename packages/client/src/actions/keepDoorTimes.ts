import {
  DAY_MS,
  isExpired,
  isKnownZone,
  isSameSchedule,
  newestRegister,
  Refusal,
  resolveSchedule,
  toScheduleDraft,
  ZERO_STAMP,
  type GrantRecord,
  type Lock,
  type Schedule,
} from "@smartlock/domain";
import type { PeopleEdit } from "./peopleEdit";

/** No two zones are further apart. */
const WIDEST_SHIFT_MS = 2 * DAY_MS;

/** Moves the dates at a lock that gets another zone, so that its clock reads them as they were typed. */
export function keepDoorTimes(people: PeopleEdit, before: Lock, zone: string): void {
  if (before.time_zone === zone || !isKnownZone(before.time_zone)) return;
  const now = people.context.now();
  for (const grant of people.context.db.tables.grant.ofLock(before.id)) {
    if (grant.revoked || isExpired(grant, now - WIDEST_SHIFT_MS)) continue;
    const moved = inZone(grant, before.time_zone, zone);
    const isOver = isExpired(grant, now) && isExpired(moved, now);
    if (!isOver && !isSameSchedule(grant, moved)) moveDoor(people, grant, moved);
  }
}

function inZone(grant: GrantRecord, from: string, to: string): Schedule {
  try {
    return resolveSchedule(toScheduleDraft(grant, from), to);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const message = `The times of ${grant.holder_name} do not exist in that zone, as when its clocks go forward. Change them first.`;
    throw new Refusal("invalid", message, "time_zone");
  }
}

function moveDoor(
  people: PeopleEdit,
  { id, person_id, stamps }: GrantRecord,
  moved: Schedule
): void {
  const edit = people.ofOrNew(person_id);
  for (const { pass, door } of edit.doors().filter(({ grant }) => grant.id === id)) {
    // Times that the grant has yet to copy were set by a device that may have known the new zone.
    if ((newestRegister("schedule", [pass, door])?.stamp ?? ZERO_STAMP) > stamps.schedule) continue;
    // The least stamp, so that it never undoes another device's shortening of the stay.
    edit.fill(door, "schedule", moved, stamps.schedule);
  }
}
