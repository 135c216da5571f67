import { compareNames, foldName, Refusal, type LockGroup } from "@smartlock/domain";
import type { StorageContext } from "../storage/context";
import type { Transaction } from "../storage/database";

export interface ListedGroup {
  id: string;
  owner_id: string;
  name: string;
  sort: number;
}

export interface FoldedGroups {
  listed: ListedGroup[];
  /** The listed group for the id of any group that is not deleted. */
  byId: Map<string, ListedGroup>;
}

/** Two offline devices can each create "Site 1". Groups with one name are shown, and changed, as one group. */
export function foldGroups(groups: LockGroup[]): FoldedGroups {
  const byName = new Map<string, ListedGroup>();
  const byId = new Map<string, ListedGroup>();
  for (const { id, owner_id, name, sort, deleted } of groups.sort((a, b) =>
    a.id < b.id ? -1 : 1
  )) {
    if (deleted) continue;
    const view = byName.get(foldName(name)) ?? { id, owner_id, name, sort };
    byName.set(foldName(name), view);
    byId.set(id, view);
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
    deleted: false,
    stamps: { name: stamp, sort: stamp },
  };
  tx.save("group", group);
  return group.id;
}
