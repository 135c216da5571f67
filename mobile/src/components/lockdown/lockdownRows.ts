import { doorName, lockdownProblem, type ClientState, type LockView } from "@smartlock/client";
import { compareNames, lockdownState, UNGROUPED } from "@smartlock/domain";
import { compact, groupBy, sortBy } from "es-toolkit";

/** Doors that are locked down, or let go, together. */
export interface DoorSet {
  key: string;
  name: string;
  locks: LockView[];
}

export type LockdownRow = DoorSet | { key: string; lock: LockView };

const groupOf = ({ group_id }: LockView): string => group_id ?? UNGROUPED;

/** Those that have not confirmed come first, since someone may have to walk to them. */
function withDoors(set: DoorSet): LockdownRow[] {
  if (set.locks.length === 0) return [];
  const confirmed = (lock: LockView): number => Number(lockdownState(lock) === "on");
  const doors = set.locks
    .filter(lockdownProblem)
    .sort((a, b) => confirmed(a) - confirmed(b) || compareNames(a.name, b.name));
  return [set, ...doors.map((lock) => ({ key: lock.id, lock }))];
}

/** Their ids, with `UNGROUPED` for the locks in none. */
export function groupsInLockdown({ locks }: Pick<ClientState, "locks">): Set<string> {
  return new Set([...locks.values()].filter(lockdownProblem).map(groupOf));
}

export function lockdownRows(
  { locks, groups }: Pick<ClientState, "locks" | "groups">,
  chosenIds: string[],
  firstGroups: Set<string>
): LockdownRow[] {
  const chosen = compact(chosenIds.map((id) => locks.get(id)));
  if (chosen.length > 0) {
    const name = chosen.length === 1 ? doorName(chosen[0]!.id, locks)! : "Selected locks";
    return withDoors({ key: "chosen", name, locks: chosen });
  }
  const all = [...locks.values()];
  const byGroup = groupBy(all, groupOf);
  const sets = [...groups, { id: UNGROUPED, name: UNGROUPED }];
  const rows = sortBy(sets, [({ id }) => Number(!firstGroups.has(id))]).flatMap(({ id, name }) =>
    withDoors({ key: id, name, locks: byGroup[id] ?? [] })
  );
  return Object.keys(byGroup).length > 1
    ? [{ key: "all", name: "All locks", locks: all }, ...rows]
    : rows;
}
