import {
  createLockOutline,
  createLockSearch,
  type AccessView,
  type LockSearchResult,
  type LockSection,
  type LockSort,
} from "@smartlock/client";
import { uniqBy, xor } from "es-toolkit";
import { useMemo, useState } from "react";
import type { Option } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { matcher } from "@/utils/matcher";

export const LOCK_SORTS: Option<LockSort>[] = [
  { value: "name", label: "Name", icon: "text-outline" },
  { value: "attention", label: "Needs attention first", icon: "warning-outline" },
  { value: "battery", label: "Lowest battery first", icon: "battery-half-outline" },
  { value: "newest", label: "Newest first", icon: "time-outline" },
];

export type LockRow = { key: string } & (
  | { type: "group"; section: LockSection; open: boolean }
  | { type: "lock"; lockId: string; person?: string }
  | { type: "sharedHeading" }
  | { type: "shared"; access: AccessView }
);

interface LockRows {
  rows: LockRow[];
  sections: readonly LockSection[];
  /** Null unless there is a query. */
  found: LockSearchResult | null;
  sort: LockSort;
  setSort: (sort: LockSort) => void;
  allClosed: boolean;
  toggleGroup: (key: string) => void;
  toggleAllGroups: () => void;
}

const keyOf = ({ groupId }: LockSection): string => groupId ?? "ungrouped";

function groupedRows(sections: readonly LockSection[], closed: string[]): LockRow[] {
  return sections.flatMap((section): LockRow[] => {
    const key = keyOf(section);
    const open = !closed.includes(key);
    const locks = open ? section.lockIds : [];
    return [
      { type: "group", key, section, open },
      ...locks.map((lockId): LockRow => ({ type: "lock", key: lockId, lockId })),
    ];
  });
}

function sharedRows(access: readonly AccessView[], query: string): LockRow[] {
  const matches = matcher(query);
  const shown = access.filter(({ past, lock }) => !past && matches(lock.name));
  if (shown.length === 0) return [];
  return [
    { type: "sharedHeading", key: "shared" },
    ...uniqBy(shown, ({ lock_id }) => lock_id).map((grant): LockRow => ({
      type: "shared",
      key: grant.id,
      access: grant,
    })),
  ];
}

/** What the Locks screen lists: groups and their locks, or the matches of a search. */
export function useLockRows(query: string): LockRows {
  const sorts = usePreferences((preferences) => preferences.sorts);
  const closed = usePreferences((preferences) => preferences.collapsedGroupIds);
  const sort = LOCK_SORTS.find(({ value }) => value === sorts.locks)?.value ?? "name";
  const outline = useMemo(() => createLockOutline(sort), [sort]);
  const [search] = useState(createLockSearch);

  const sections = useClientState(outline);
  const found = useClientState((state) => (query.trim() ? search(state, query) : null));
  const foreign = useClientState(({ access, locks }) =>
    access.filter(({ lock_id }) => !locks.has(lock_id))
  );

  const rows = useMemo(() => {
    const owned =
      found?.matches.map((match): LockRow => ({ type: "lock", key: match.lockId, ...match })) ??
      (sections.some(({ lockIds }) => lockIds.length > 0) ? groupedRows(sections, closed) : []);
    return owned.concat(sharedRows(foreign, query));
  }, [found, sections, closed, foreign, query]);

  const allClosed = sections.every((section) => closed.includes(keyOf(section)));
  return {
    rows,
    sections,
    found,
    sort,
    setSort: (locks) => setPreferences({ sorts: { ...sorts, locks } }),
    allClosed,
    toggleGroup: (key) => setPreferences({ collapsedGroupIds: xor(closed, [key]) }),
    toggleAllGroups: () =>
      setPreferences({ collapsedGroupIds: allClosed ? [] : sections.map(keyOf) }),
  };
}
