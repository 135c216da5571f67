/** What Matter locks will not do for access that is about to be saved. */
import {
  count,
  firstCrowdedAt,
  firstFew,
  formatDoorTime,
  isExpired,
  isPaused,
  listWithAnd,
  lockCan,
  resolveSchedule,
  type Method,
  type ScheduleDraft,
} from "@smartlock/domain";
import { attempt, compact, partition } from "es-toolkit";
import { METHOD_NAMES } from "../rules/lockMethods";
import type { ClientState, LockView } from "../views/state";

const NAMES_SHOWN = 3;

interface IntendedAccess {
  lock_ids: string[];
  methods: Method[];
  schedule: ScheduleDraft;
  /** Their other stays are taken to have the same PIN, and so the same slot. */
  person_id?: string;
}

type State = Pick<ClientState, "locks" | "grants">;

function namesOf(locks: LockView[]): string {
  return firstFew(
    locks.map(({ name }) => name),
    NAMES_SHOWN
  );
}

function firstLackOfRoom(
  { grants }: State,
  lock: LockView,
  access: IntendedAccess,
  now: number
): number | null {
  // The form itself says what is wrong with times that cannot be read.
  const [, schedule] = attempt(() => resolveSchedule(access.schedule, lock.time_zone));
  if (!schedule) return null;
  const stays = (grants.get(lock.id) ?? [])
    .filter((grant) => !grant.revoked && !isPaused(grant) && grant.methods.includes("pin"))
    .map((grant) => ({ pin: grant.person_id, schedule: grant }));
  const own = { pin: access.person_id ?? "", schedule };
  const at = firstCrowdedAt(
    [...stays, own],
    lock.capacity,
    Math.max(now, schedule.valid_from ?? 0)
  );
  return at === null || isExpired(schedule, at) ? null : at;
}

function describeRoom(
  state: State,
  locks: LockView[],
  access: IntendedAccess,
  now: number
): string | null {
  const crowded = locks.flatMap((lock) => {
    const at = firstLackOfRoom(state, lock, access, now);
    return at === null ? [] : { lock, at };
  });
  if (!crowded[0]) return null;
  const outcome = "The last to start may be kept out.";
  if (crowded.length > 1) {
    return `More people would have access at once than there are slots at ${namesOf(crowded.map(({ lock }) => lock))}. ${outcome}`;
  }
  const { lock, at } = crowded[0];
  const when = at > now ? `from ${formatDoorTime(at, lock.time_zone)}` : "now";
  return `${lock.name} holds ${count(lock.capacity, "PIN")} at once, and more people would have access ${when}. ${outcome}`;
}

/** Whole sentences; none if every lock can do it all. */
export function describeLockLimits(state: State, access: IntendedAccess, now: number): string[] {
  const locks = access.lock_ids.flatMap((id) => state.locks.get(id) ?? []).filter(({ hub }) => hub);
  const [withKeypad, without] = partition(locks, (lock) => lockCan(lock, "pin"));
  const hasPin = access.methods.includes("pin");
  const others = listWithAnd(
    access.methods.filter((method) => method !== "pin").map((method) => METHOD_NAMES[method])
  );
  const onlyPins = `Only a PIN opens ${namesOf(withKeypad)}`;
  return compact([
    without.length > 0 &&
      `No access can be given to ${namesOf(without)}, where PINs cannot be set over Matter.`,
    withKeypad.length > 0 && !hasPin && `${onlyPins}. Switch it on under Methods.`,
    withKeypad.length > 0 && hasPin && others && `${onlyPins}: ${others} are not possible there.`,
    withKeypad.length > 0 &&
      access.schedule.once &&
      `One-time access is not possible at ${namesOf(withKeypad)}.`,
    hasPin && describeRoom(state, withKeypad, access, now),
  ]);
}
