import { doorName, findPerson, leadsTo, type GrantView, type PeopleState } from "@smartlock/client";
import { compareNames, listWithAnd } from "@smartlock/domain";
import { uniq } from "es-toolkit";
import { countOf } from "@/utils/countOf";

const MOST_NAMED = 3;

/** The doors that the person has at the same times as this one. */
export function otherDoorsOf(state: PeopleState, grant: GrantView): GrantView[] {
  const pass = findPerson(state, grant.person_id)?.passes.find(({ grants }) =>
    grants.some(({ id }) => id === grant.id)
  );
  return pass?.grants.filter(({ lock_id, revoked }) => lock_id !== grant.lock_id && !revoked) ?? [];
}

/** The entrances that the person has only to reach this door. */
export function entrancesOnlyFor(state: PeopleState, grant: GrantView): GrantView[] {
  const lock = state.locks.get(grant.lock_id);
  if (!lock || lock.entrance) return [];
  const others = otherDoorsOf(state, grant);
  const doors = others.flatMap(({ lock_id }) => state.locks.get(lock_id) ?? []);
  const unneeded = doors.filter(
    (gate) => leadsTo(gate, lock) && !doors.some((door) => !door.entrance && leadsTo(gate, door))
  );
  return others.filter(({ lock_id }) => unneeded.some(({ id }) => id === lock_id));
}

/** "Gate and Shed", or "12 other locks". */
export function nameOtherDoors({ locks }: PeopleState, lockIds: string[]): string {
  const names = uniq(lockIds).flatMap((id) => doorName(id, locks) ?? []);
  return names.length > MOST_NAMED
    ? countOf(names.length, "other lock")
    : listWithAnd(names.sort(compareNames));
}

export const lockIdsOf = (grants: GrantView[]): string[] => grants.map(({ lock_id }) => lock_id);
