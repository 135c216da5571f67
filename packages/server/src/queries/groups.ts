import { groupSchema, type LockGroup } from "@smartlock/domain";
import { jsonColumn } from "../storage/jsonColumn";
import type { Db, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";

const recordColumn = jsonColumn("lock_groups.record", groupSchema);

export async function findGroups(db: Db, ids: string[]): Promise<LockGroup[]> {
  const rows = await inSlices(ids, (slice) =>
    db.selectFrom("lock_groups").select(["id", "record"]).where("id", "in", slice)
  );
  return rows.flatMap(({ id, record }) => recordColumn.readIfIntact(record, id) ?? []);
}

export async function listLiveGroups(db: Db, ownerId: string): Promise<LockGroup[]> {
  const rows = await db
    .selectFrom("lock_groups")
    .select(["id", "record"])
    .where("owner_id", "=", ownerId)
    .where("deleted", "=", 0)
    .execute();
  return rows.flatMap(({ id, record }) => recordColumn.readIfIntact(record, id) ?? []);
}

export async function insertGroup(db: Db, group: LockGroup): Promise<void> {
  await db.insertInto("lock_groups").values(toRow(group)).execute();
}

export async function updateGroup(db: Db, group: LockGroup): Promise<void> {
  await db.updateTable("lock_groups").set(toRow(group)).where("id", "=", group.id).execute();
}

function toRow(group: LockGroup): Tables["lock_groups"] {
  const { id, owner_id, deleted } = group;
  return { id, owner_id, deleted: Number(deleted), record: recordColumn.write(group) };
}
