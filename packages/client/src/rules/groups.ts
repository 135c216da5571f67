import {
  compareNames,
  foldName,
  groupIdentity,
  NAME_LIMITS,
  Refusal,
  type LockGroup,
} from "@smartlock/domain";
import { groupBy, sortBy } from "es-toolkit";
import type { StorageContext } from "../storage/context";
import type { Transaction } from "../storage/database";

export interface ListedGroup {
  id: string;
  owner_id: string;
  name: string;
  sort: number;
  /** Set when another group took this one's name first. `name` then has a number added. */
  contested_name?: string;
  /** Set when it stands for several records. */
  merged_ids?: string[];
}

export interface FoldedGroups {
  listed: ListedGroup[];
  /** The listed group for the id of any group that is not deleted. */
  byId: Map<string, ListedGroup>;
}

/** "North (2)", or the next number that is free. */
function numberedName(name: string, taken: Set<string>): string {
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const numbered =
      [...name]
        .slice(0, NAME_LIMITS.group - suffix.length)
        .join("")
        .trimEnd() + suffix;
    if (!taken.has(foldName(numbered))) return numbered;
  }
}

/**
 * Two offline devices can each create "Site 1": those are shown, and changed, as one group. Groups
 * that came to share a name by renaming were meant to differ, and stay apart.
 */
export function foldGroups(groups: LockGroup[]): FoldedGroups {
  const live = sortBy(
    groups.filter(({ deleted }) => !deleted),
    ["id"]
  );
  const sets = Object.values(groupBy(live, groupIdentity));
  const taken = new Set(live.map(({ name }) => foldName(name)));
  const byName = new Map<string, ListedGroup>();
  const byId = new Map<string, ListedGroup>();
  for (const records of sortBy(sets, [([first]) => first!.stamps.name])) {
    const { id, owner_id, name, sort } = records[0]!;
    const view: ListedGroup = { id, owner_id, name, sort };
    if (records.length > 1) view.merged_ids = records.map((record) => record.id);
    if (byName.has(foldName(name))) {
      view.name = numberedName(name, taken);
      view.contested_name = name;
      taken.add(foldName(view.name));
    }
    byName.set(foldName(view.name), view);
    for (const record of records) byId.set(record.id, view);
  }
  const listed = [...byName.values()].sort(
    (a, b) => a.sort - b.sort || compareNames(a.name, b.name)
  );
  return { listed, byId };
}

export function groupNamed(context: StorageContext, name: string): ListedGroup | undefined {
  return foldGroups(context.db.tables.group.all()).listed.find(
    (group) => foldName(group.name) === foldName(name)
  );
}

/** A listed group's own record, and those with the same name from other devices. */
export function groupRecords(context: StorageContext, groupId: string): LockGroup[] {
  const all = context.db.tables.group.all();
  const { byId } = foldGroups(all);
  if (!byId.has(groupId)) throw new Refusal("not_found", "This group no longer exists.", "group");
  return all.filter(({ id }) => byId.get(id) === byId.get(groupId));
}

export function ensureGroup(context: StorageContext, tx: Transaction, name: string): string {
  const existing = groupNamed(context, name);
  if (existing) return existing.id;
  const stamp = context.stampAfter();
  const group: LockGroup = {
    id: context.newId(),
    owner_id: context.profile().account.id,
    name,
    sort: context.db.tables.group.all().reduce((next, { sort }) => Math.max(next, sort + 1), 0),
    renamed_as: null,
    deleted: false,
    stamps: { name: stamp, sort: stamp },
  };
  tx.save("group", group);
  return group.id;
}
