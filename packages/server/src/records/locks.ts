import { heldBy, type Lock } from "@smartlock/domain";
import { uniq } from "es-toolkit";
import { notFound } from "../errors";
import { prepared } from "../storage/prepared";
import type { Db, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";

/** All of a lock that its owner may see, and nothing else. */
export type LockRecord = Omit<Lock, "online">;

export interface StoredLock {
  record: LockRecord;
  reportKey: string;
  /** Every admin key that the lock has had. */
  keyIds: string[];
  online: boolean;
  groupDeleted: boolean;
}

function selectLocks(db: Db) {
  return db
    .selectFrom("locks")
    .leftJoin("gateways", "gateways.id", "locks.gateway_id")
    .leftJoin("lock_groups", (join) =>
      join
        .onRef("lock_groups.id", "=", "group_id")
        .onRef("lock_groups.owner_id", "=", "locks.owner_id")
    )
    .select(["locks.record", "report_key", "key_ids", "connection_id", "lock_groups.deleted"]);
}
type LockRow = Awaited<ReturnType<ReturnType<typeof selectLocks>["executeTakeFirstOrThrow"]>>;

function fromRow(row: LockRow): StoredLock {
  return {
    record: JSON.parse(row.record) as LockRecord,
    reportKey: row.report_key,
    keyIds: JSON.parse(row.key_ids) as string[],
    online: row.connection_id !== null,
    groupDeleted: row.deleted === 1,
  };
}

export function toLockRow({ record, reportKey, keyIds }: StoredLock): Tables["locks"] {
  const { id, owner_id, hardware_id, group_id, gateway_id } = record;
  return {
    ...{ id, owner_id, hardware_id, group_id, gateway_id },
    report_key: reportKey,
    key_ids: JSON.stringify(keyIds),
    record: JSON.stringify(record),
  };
}

export function presentLock({ record, online, groupDeleted }: StoredLock): Lock {
  return {
    // First, because V8 is slow to add a field to a copy.
    online,
    ...record,
    group_id: groupDeleted ? null : record.group_id,
    unknown_entries: record.unknown_entries.filter((receipt) => heldBy(record, receipt)),
  };
}

/**
 * The lock has yet to take the newest key. When it does it forgets its Bluetooth and settings
 * stamps, so what it holds now is no reason to leave a frame unparked.
 */
export function awaitsKeyChange(lock: LockRecord): boolean {
  return lock.door_key_id !== lock.key_id;
}

export function changeLock(lock: StoredLock, change: Partial<LockRecord>): StoredLock {
  return { ...lock, record: { ...lock.record, ...change } };
}

const lockById = prepared((db, id) => selectLocks(db).where("locks.id", "=", id));

export async function findLock(db: Db, id: string): Promise<StoredLock | undefined> {
  const [row] = await lockById(db, id);
  return row && fromRow(row);
}

export async function ownedLock(db: Db, id: string, ownerId: string): Promise<StoredLock> {
  const lock = await findLock(db, id);
  if (lock?.record.owner_id !== ownerId) throw notFound("lock");
  return lock;
}

export async function findLocks(db: Db, ids: string[]): Promise<Map<string, StoredLock>> {
  const rows = await inSlices(uniq(ids), (slice) => selectLocks(db).where("locks.id", "in", slice));
  return new Map(rows.map(fromRow).map((lock) => [lock.record.id, lock]));
}

export async function pageOfLocks(
  db: Db,
  ownerId: string,
  afterId: string,
  limit: number
): Promise<StoredLock[]> {
  const rows = await selectLocks(db)
    .where("locks.owner_id", "=", ownerId)
    .where("locks.id", ">", afterId)
    .orderBy("locks.id")
    .limit(limit)
    .execute();
  return rows.map(fromRow);
}

export async function lockIdsBy(
  db: Db,
  column: "owner_id" | "gateway_id",
  value: string
): Promise<string[]> {
  const rows = await db.selectFrom("locks").select("id").where(column, "=", value).execute();
  return rows.map(({ id }) => id);
}
