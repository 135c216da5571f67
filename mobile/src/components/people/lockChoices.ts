import { filterByWords, leadsTo, type GroupView, type LockView } from "@smartlock/client";
import { compareNames, UNGROUPED } from "@smartlock/domain";
import { groupBy, union } from "es-toolkit";

export type ChoiceRow =
  | { kind: "group"; id: string; name: string; lockIds: string[]; open: boolean }
  | { kind: "lock"; id: string; lock: LockView };

/** Groups in the owner's order, each followed by its matching locks if it is open. */
export function choiceRows(
  locks: LockView[],
  groups: readonly GroupView[],
  query: string,
  isOpen: (groupId: string) => boolean
): ChoiceRow[] {
  const matching = filterByWords(locks, query, (lock) => [lock.name, lock.group ?? UNGROUPED]);
  // An entrance is ticked unasked, so a search must not hide it.
  const entrances = locks.filter(
    (gate) => gate.entrance && matching.some((door) => leadsTo(gate, door))
  );
  const byGroup = groupBy(union(matching, entrances), (lock) => lock.group_id ?? UNGROUPED);
  return [...groups, { id: UNGROUPED, name: UNGROUPED }].flatMap(({ id, name }): ChoiceRow[] => {
    const members = byGroup[id]?.sort((a, b) => compareNames(a.name, b.name));
    if (!members) return [];
    const open = query.trim() !== "" || isOpen(id);
    return [
      { kind: "group", id, name, open, lockIds: members.map((lock) => lock.id) },
      ...(open ? members.map((lock) => ({ kind: "lock" as const, id: lock.id, lock })) : []),
    ];
  });
}
