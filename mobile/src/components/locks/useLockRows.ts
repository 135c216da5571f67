import {
  createLockOutline,
  createLockSearch,
  myDoors,
  type AccessView,
  type LockFilter,
  type LockSearchResult,
  type LockSection,
  type LockSort,
} from "@smartlock/client";
import { xor } from "es-toolkit";
import { useMemo, useState } from "react";

import { useClientState } from "@/hooks/useClient";
import { setPreferences, usePreferences } from "@/stores/preferences";

export const LOCK_SORTS: Record<LockSort, string> = {
  name: "Name",
  attention: "Most urgent",
  battery: "Lowest battery",
  newest: "Newest",
};

export const LOCK_FILTERS: Record<LockFilter, string> = {
  all: "All locks",
  vacant: "Vacant",
  attention: "Needs attention",
  battery: "Low battery",
  nearby: "Nearby",
  not_online: "Not online",
};

export type LockRow = { key: string } & (
  | { type: "group"; section: LockSection; open: boolean }
  | { type: "lock"; lockId: string; person?: string }
  | { type: "sharedHeading" }
  | { type: "shared"; access: AccessView }
);

export interface LockRows {
  rows: LockRow[];
  sections: readonly LockSection[];
  /** Null unless there is a query. */
  found: LockSearchResult | null;
  sort: LockSort;
  setSort: (sort: LockSort) => void;
  filter: LockFilter;
  setFilter: (filter: LockFilter) => void;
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
  const shown = myDoors(
    access.filter(({ past }) => !past),
    query
  );
  if (shown.length === 0) return [];
  return [
    { type: "sharedHeading", key: "shared" },
    ...shown.map(({ access: grant }): LockRow => ({
      type: "shared",
      key: grant.id,
      access: grant,
    })),
  ];
}

/** What the Locks screen lists: groups and their locks, or the matches of a search. */
export function useLockRows(query: string): LockRows {
  const sorts = usePreferences((preferences) => preferences.sorts);
  const closedUnfiltered = usePreferences((preferences) => preferences.collapsedGroupIds);
  // A filter is not remembered, and starts with its groups open, so that it hides nothing unasked.
  const [{ filter, closedFiltered }, setFiltering] = useState({
    filter: "all" as LockFilter,
    closedFiltered: [] as string[],
  });
  const closed = filter === "all" ? closedUnfiltered : closedFiltered;
  const setClosed = (keys: string[]): void =>
    filter === "all"
      ? setPreferences({ collapsedGroupIds: keys })
      : setFiltering({ filter, closedFiltered: keys });
  const sort = sorts.locks && sorts.locks in LOCK_SORTS ? (sorts.locks as LockSort) : "name";
  const outline = useMemo(() => createLockOutline(sort, filter), [sort, filter]);
  const [search] = useState(createLockSearch);

  const sections = useClientState(outline);
  const searched = useClientState((state) => (query.trim() ? search(state, query) : null));
  const found = useMemo(() => {
    if (!searched || filter === "all") return searched;
    const shown = new Set(sections.flatMap(({ lockIds }) => lockIds));
    return { ...searched, matches: searched.matches.filter(({ lockId }) => shown.has(lockId)) };
  }, [searched, filter, sections]);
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
    filter,
    setFilter: (chosen) => setFiltering({ filter: chosen, closedFiltered: [] }),
    allClosed,
    toggleGroup: (key) => setClosed(xor(closed, [key])),
    toggleAllGroups: () => setClosed(allClosed ? [] : sections.map(keyOf)),
  };
}
