import { removedLockSchema, type RemovedLock } from "@smartlock/domain";
import { jsonColumn } from "../storage/jsonColumn";
import type { Db, Owned } from "../storage/tables";

const recordColumn = jsonColumn<RemovedLock>("removed_locks.record", removedLockSchema);

/** Call it before the lock's grants are deleted. Nothing is kept of a wiped lock without events. */
export async function keepNamesForLog(db: Db, owner_id: string, lock: RemovedLock): Promise<void> {
  const { id, group_id } = lock;
  const events = db.selectFrom("events").select("grant_id").where("events.lock_id", "=", id);
  if (!lock.forgotten && !(await events.limit(1).executeTakeFirst())) return;
  await db
    .insertInto("removed_locks")
    .values({ id, owner_id, group_id, record: recordColumn.write(lock) })
    .execute();
  const holders = db
    .selectFrom("grants")
    .select(["lock_id", "id", "holder_name"])
    .where("lock_id", "=", id)
    .where("id", "in", events);
  await db
    .insertInto("removed_holders")
    .columns(["lock_id", "grant_id", "holder_name"])
    .expression(holders)
    .execute();
}

export function findRemovedLock(db: Db, id: string): Promise<Owned | undefined> {
  return db
    .selectFrom("removed_locks")
    .select(["id", "owner_id"])
    .where("id", "=", id)
    .executeTakeFirst();
}

export async function pageOfRemovedLocks(
  db: Db,
  ownerId: string,
  afterId: string,
  limit: number
): Promise<RemovedLock[]> {
  const rows = await db
    .selectFrom("removed_locks")
    .select("record")
    .where("owner_id", "=", ownerId)
    .where("id", ">", afterId)
    .orderBy("id")
    .limit(limit)
    .execute();
  return rows.map(({ record }) => recordColumn.read(record));
}
