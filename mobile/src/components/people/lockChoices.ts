import type { GroupView, LockView } from "@smartlock/client";
import { compareNames, foldName, UNGROUPED } from "@smartlock/domain";
import { deburr, groupBy } from "es-toolkit";

export type ChoiceRow =
  | { kind: "group"; id: string; name: string; lockIds: string[]; open: boolean }
  | { kind: "lock"; id: string; lock: LockView };

const fold = (text: string): string => deburr(foldName(text));

/** Groups in the owner's order, each followed by its matching locks if it is open. */
export function choiceRows(
  locks: LockView[],
  groups: readonly GroupView[],
  query: string,
  isOpen: (groupId: string) => boolean
): ChoiceRow[] {
  const words = fold(query).split(" ").filter(Boolean);
  const matching = locks.filter((lock) => {
    if (words.length === 0) return true;
    const text = fold(`${lock.name} ${lock.group ?? UNGROUPED}`);
    return words.every((word) => text.includes(word));
  });
  const byGroup = groupBy(matching, (lock) => lock.group_id ?? UNGROUPED);
  return [...groups, { id: UNGROUPED, name: UNGROUPED }].flatMap(({ id, name }): ChoiceRow[] => {
    const members = byGroup[id]?.sort((a, b) => compareNames(a.name, b.name));
    if (!members) return [];
    const open = words.length > 0 || isOpen(id);
    return [
      { kind: "group", id, name, open, lockIds: members.map((lock) => lock.id) },
      ...(open ? members.map((lock) => ({ kind: "lock" as const, id: lock.id, lock })) : []),
    ];
  });
}
