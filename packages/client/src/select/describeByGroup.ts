import { compareNames, count, firstFew, UNGROUPED } from "@smartlock/domain";
import { groupBy } from "es-toolkit";
import type { ClientState } from "../views/state";

const NAMES_SHOWN = 4;

/** A line for each group, so that a stray lock stands out: "Block 1: Unit 2", "Block 2: all 18 locks". */
export function describeByGroup(
  { locks, groups }: Pick<ClientState, "locks" | "groups">,
  lockIds: readonly string[]
): string[] {
  const chosen = new Set(lockIds);
  const members = groupBy([...locks.values()], (lock) => lock.group_id ?? "");
  return [...groups, { id: "", name: UNGROUPED }].flatMap(({ id, name }) => {
    const all = members[id] ?? [];
    const names = all.filter((lock) => chosen.has(lock.id)).map((lock) => lock.name);
    if (names.length === 0) return [];
    const listed =
      names.length === all.length && names.length > NAMES_SHOWN
        ? `all ${count(names.length, "lock")}`
        : firstFew(names.sort(compareNames), NAMES_SHOWN);
    return groups.length > 0 ? `${name}: ${listed}` : listed;
  });
}
