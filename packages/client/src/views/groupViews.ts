import { compareNames, foldName, type LockGroup } from "@smartlock/domain";
import type { GroupView } from "../state";

export interface FoldedGroups {
  views: GroupView[];
  /** The listed group for the id of any group that is not deleted. */
  byId: Map<string, GroupView>;
}

/** Two offline devices can each create "Site 1". Such twins are shown, and changed, as one group. */
export function foldGroups(groups: LockGroup[]): FoldedGroups {
  const byName = new Map<string, GroupView>();
  const byId = new Map<string, GroupView>();
  for (const { id, owner_id, name, sort, deleted } of groups.sort((a, b) =>
    a.id < b.id ? -1 : 1
  )) {
    if (deleted) continue;
    const view = byName.get(foldName(name)) ?? { id, owner_id, name, sort };
    byName.set(foldName(name), view);
    byId.set(id, view);
  }
  const views = [...byName.values()].sort(
    (a, b) => a.sort - b.sort || compareNames(a.name, b.name)
  );
  return { views, byId };
}
