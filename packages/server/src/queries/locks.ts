import { keyIdSchema, lockSchema, type Lock } from "@smartlock/domain";
import { uniq } from "es-toolkit";
import { jsonColumn } from "../storage/jsonColumn";
import { prepared, preparedSlices } from "../storage/prepared";
import type { Db, Owned, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";

/** All of a lock that its owner may see, and nothing else. */
export type LockRecord = Omit<Lock, "online">;

export interface StoredLock {
  record: LockRecord;
  reportKey: string;
  /** Every admin key that the lock has had. */
  keyIds: string[];
  gatewayOnline: boolean;
  online: boolean;
  groupDeleted: boolean;
}

const recordColumn = jsonColumn<LockRecord>("locks.record", lockSchema.omit({ online: true }));
const keyIdsColumn = jsonColumn("locks.key_ids", keyIdSchema.array());

function selectLocks(db: Db) {
  return db
    .selectFrom("locks")
    .leftJoin("gateways", "gateways.id", "locks.gateway_id")
    .leftJoin("lock_groups", (join) =>
      join
        .onRef("lock_groups.id", "=", "group_id")
        .onRef("lock_groups.owner_id", "=", "locks.owner_id")
    )
    .select([
      "locks.id",
      "locks.record",
      "report_key",
      "key_ids",
      "reached_by",
      "connection_id",
      "lock_groups.deleted",
    ]);
}

type LockRow = Awaited<ReturnType<ReturnType<typeof selectLocks>["executeTakeFirstOrThrow"]>>;

function fromRow(row: LockRow, record = recordColumn.read(row.record)): StoredLock {
  return {
    record,
    reportKey: row.report_key,
    keyIds: keyIdsColumn.readIfIntact(row.key_ids, row.id) ?? [record.key_id],
    gatewayOnline: row.connection_id !== null,
    online: row.connection_id !== null && row.reached_by === row.connection_id,
    groupDeleted: row.deleted === 1,
  };
}

function intactLocks(rows: LockRow[]): StoredLock[] {
  return rows.flatMap((row) => {
    const record = recordColumn.readIfIntact(row.record, row.id);
    return record ? [fromRow(row, record)] : [];
  });
}

function toLockRow({ record, reportKey, keyIds }: StoredLock): Tables["locks"] {
  const { id, owner_id, hardware_id, group_id, gateway_id } = record;
  return {
    id,
    owner_id,
    hardware_id,
    group_id,
    gateway_id,
    report_key: reportKey,
    key_ids: keyIdsColumn.write(keyIds),
    record: recordColumn.write(record),
  };
}

export function changeLock(lock: StoredLock, change: Partial<LockRecord>): StoredLock {
  return { ...lock, record: { ...lock.record, ...change } };
}

const lockById = prepared((db, id) => selectLocks(db).where("locks.id", "=", id));

export async function findLock(db: Db, id: string): Promise<StoredLock | undefined> {
  const [row] = await lockById(db, id);
  return row && fromRow(row);
}

const locksById = preparedSlices((db, ids) => selectLocks(db).where("locks.id", "in", ids));

export async function findLocks(db: Db, ids: string[]): Promise<Map<string, StoredLock>> {
  const rows = await locksById(db, uniq(ids));
  return new Map(intactLocks(rows).map((lock) => [lock.record.id, lock]));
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
  return intactLocks(rows);
}

export async function lockIdsBy(
  db: Db,
  column: "owner_id" | "gateway_id",
  value: string
): Promise<string[]> {
  const rows = await db.selectFrom("locks").select("id").where(column, "=", value).execute();
  return rows.map(({ id }) => id);
}

export function locksOfGateways(db: Db, gatewayIds: string[]): Promise<Owned[]> {
  return inSlices(gatewayIds, (slice) =>
    db.selectFrom("locks").select(["id", "owner_id"]).where("gateway_id", "in", slice)
  );
}

export function locksOfGroup(db: Db, group: Owned): Promise<Owned[]> {
  return db
    .selectFrom("locks")
    .select(["id", "owner_id"])
    .where("group_id", "=", group.id)
    .where("owner_id", "=", group.owner_id)
    .execute();
}

export async function insertLock(db: Db, lock: StoredLock): Promise<void> {
  await db.insertInto("locks").values(toLockRow(lock)).execute();
}

const putLocks = preparedSlices((db, rows: Tables["locks"][]) =>
  db
    .insertInto("locks")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet((eb) => ({
        owner_id: eb.ref("excluded.owner_id"),
        hardware_id: eb.ref("excluded.hardware_id"),
        group_id: eb.ref("excluded.group_id"),
        gateway_id: eb.ref("excluded.gateway_id"),
        report_key: eb.ref("excluded.report_key"),
        key_ids: eb.ref("excluded.key_ids"),
        record: eb.ref("excluded.record"),
      }))
    )
);

export async function updateLocks(db: Db, locks: StoredLock[]): Promise<void> {
  await putLocks(db, locks.map(toLockRow));
}

/** Returns the lock, unless that connection is no longer its gateway's. */
export function setReachedBy(
  db: Db,
  lock: Pick<LockRecord, "id" | "gateway_id">,
  connectionId: string,
  isReached: boolean
): Promise<Owned[]> {
  const connectedGateway = db
    .selectFrom("gateways")
    .select("gateways.id")
    .where("gateways.id", "=", lock.gateway_id)
    .where("connection_id", "=", connectionId);
  return db
    .updateTable("locks")
    .set({ reached_by: isReached ? connectionId : null })
    .where("id", "=", lock.id)
    .where("gateway_id", "in", connectedGateway)
    .returning(["id", "owner_id"])
    .execute();
}

/** Its grants, receipts and frames go with it. Its events stay. */
export async function deleteLockRow(db: Db, id: string): Promise<void> {
  await db.deleteFrom("locks").where("id", "=", id).execute();
}
