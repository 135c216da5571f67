import { accept, groupNameSchema, Refusal, type LockGroup } from "@smartlock/domain";
import { mapInSlices } from "../platform/slices";
import { ensureGroup, foldGroups, groupNamed, groupRecords } from "../rules/groups";
import type { Transaction } from "../storage/database";
import { transacting, type ActionContext } from "./context";
import { settleGroupAccess } from "./editPass";
import { endHelpers, helpersOf } from "./helperActions";
import { editPeople } from "./peopleEdit";
import type { GroupActions } from "./types";

function refuseTaken(context: ActionContext, name: string, exceptIds: string[]): void {
  const other = groupNamed(context, name);
  if (other && !exceptIds.includes(other.id)) {
    throw new Refusal("taken", `There is already a group named "${other.name}".`, "name");
  }
}

function saveField<Field extends "name" | "sort">(
  context: ActionContext,
  tx: Transaction,
  group: LockGroup,
  field: Field,
  value: LockGroup[Field]
): void {
  if (group[field] === value) return;
  const stamps = { ...group.stamps, [field]: context.stampAfter(group.stamps[field]) };
  tx.save("group", { ...group, [field]: value, stamps });
}

export function createGroupActions(current: () => ActionContext): GroupActions {
  const change = transacting(current);
  return {
    create: (typed) =>
      change((context, tx) => {
        const name = accept(groupNameSchema, typed, "name");
        refuseTaken(context, name, []);
        return ensureGroup(context, tx, name);
      }),

    ensure: (typed) =>
      change((context, tx) => ensureGroup(context, tx, accept(groupNameSchema, typed, "name"))),

    rename: (groupId, typed) =>
      change((context, tx) => {
        const name = accept(groupNameSchema, typed, "name");
        const records = groupRecords(context, groupId);
        refuseTaken(
          context,
          name,
          records.map(({ id }) => id)
        );
        for (const group of records)
          saveField(context, tx, { ...group, renamed_as: groupId }, "name", name);
      }),

    reorder: (groupIds) =>
      change((context, tx) => {
        const all = context.db.tables.group.all();
        const { byId } = foldGroups(all);
        const positions = new Map(groupIds.map((id, position) => [byId.get(id), position]));
        for (const group of all.filter(({ deleted }) => !deleted)) {
          saveField(
            context,
            tx,
            group,
            "sort",
            positions.get(byId.get(group.id)) ?? groupIds.length
          );
        }
      }),

    settleAccess: (decisions) =>
      change((context, tx) =>
        editPeople(context, tx, (people) =>
          mapInSlices(context.ports.clock, decisions, (each) =>
            settleGroupAccess(people.of(each.person_id), each, each.apply)
          )
        )
      ),

    remove: (groupId) =>
      change((context, tx) => {
        endHelpers(tx, helpersOf(context, groupId));
        for (const group of groupRecords(context, groupId))
          tx.save("group", { ...group, deleted: true });
      }),
  };
}
