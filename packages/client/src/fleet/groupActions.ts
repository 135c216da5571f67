import { accept, foldName, groupNameSchema, Refusal, type LockGroup } from "@smartlock/domain";
import type { Session } from "../account/session";
import { transacting } from "../account/transacting";
import type { GroupActions } from "../actions";
import type { GroupView } from "../state";
import type { Transaction } from "../storage/database";
import { foldGroups } from "../views/groupViews";

function named(session: Session, name: string): GroupView | undefined {
  return foldGroups(session.db.tables.group.all()).views.find(
    (group) => foldName(group.name) === foldName(name)
  );
}

/** A listed group's own record, and those of its twins from other devices. */
export function groupRecords(session: Session, groupId: string): LockGroup[] {
  const all = session.db.tables.group.all();
  const { byId } = foldGroups(all);
  if (!byId.has(groupId)) throw new Refusal("not_found", "This group no longer exists.", "group");
  return all.filter(({ id }) => byId.get(id) === byId.get(groupId));
}

function refuseTaken(session: Session, name: string, exceptIds: string[]): void {
  const other = named(session, name);
  if (other && !exceptIds.includes(other.id)) {
    throw new Refusal("taken", `There is already a group named "${other.name}".`, "name");
  }
}

export function ensureGroup(session: Session, tx: Transaction, name: string): string {
  const existing = named(session, name);
  if (existing) return existing.id;
  const stamp = session.stampAfter();
  const group: LockGroup = {
    id: session.newId(),
    owner_id: session.profile.account.id,
    name,
    sort: session.db.tables.group.all().reduce((next, { sort }) => Math.max(next, sort + 1), 0),
    deleted: false,
    stamps: { name: stamp, sort: stamp },
  };
  tx.save("group", group);
  return group.id;
}

function saveField<Field extends "name" | "sort">(
  session: Session,
  tx: Transaction,
  group: LockGroup,
  field: Field,
  value: LockGroup[Field]
): void {
  if (group[field] === value) return;
  const stamps = { ...group.stamps, [field]: session.stampAfter(group.stamps[field]) };
  tx.save("group", { ...group, [field]: value, stamps });
}

export function createGroupActions(current: () => Session): GroupActions {
  const change = transacting(current);
  return {
    create: (typed) =>
      change((session, tx) => {
        const name = accept(groupNameSchema, typed, "name");
        refuseTaken(session, name, []);
        return ensureGroup(session, tx, name);
      }),

    ensure: (typed) =>
      change((session, tx) => ensureGroup(session, tx, accept(groupNameSchema, typed, "name"))),

    rename: (groupId, typed) =>
      change((session, tx) => {
        const name = accept(groupNameSchema, typed, "name");
        const records = groupRecords(session, groupId);
        refuseTaken(
          session,
          name,
          records.map(({ id }) => id)
        );
        for (const group of records) saveField(session, tx, group, "name", name);
      }),

    reorder: (groupIds) =>
      change((session, tx) => {
        const all = session.db.tables.group.all();
        const { byId } = foldGroups(all);
        const positions = new Map(groupIds.map((id, position) => [byId.get(id), position]));
        for (const group of all.filter(({ deleted }) => !deleted)) {
          saveField(
            session,
            tx,
            group,
            "sort",
            positions.get(byId.get(group.id)) ?? groupIds.length
          );
        }
      }),

    remove: (groupId) =>
      change((session, tx) => {
        for (const group of groupRecords(session, groupId))
          tx.save("group", { ...group, deleted: true });
      }),
  };
}
