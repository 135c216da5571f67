import {
  covers,
  heldBy,
  refusedAt,
  type ParkedFrame,
  type Receipt,
  type Version,
} from "@smartlock/domain";
import { hashSecret } from "@smartlock/protocol";
import { difference } from "es-toolkit";
import { sql } from "kysely";
import { prepared, preparedSlices } from "../storage/prepared";
import type { Db, Tables } from "../storage/tables";
import { inSlices, type Write } from "../storage/write";
import { wakeGateway } from "./bumps";
import type { LockRecord } from "./locks";

/** A parked frame, read without its envelope, or one that is about to be parked. */
export type StoredFrame = Pick<Tables["frames"], "kind" | "grant_id"> & { version: Version } & (
    { position: number } | { envelope: string }
  );

/** Of a record's frames, none covers another. A delete or a wipe covers everything. */
export function park(parked: StoredFrame[], frame: StoredFrame): StoredFrame[] {
  if (parked.some(({ version }) => covers(version, frame.version))) return parked;
  return [...parked.filter(({ version }) => !covers(frame.version, version)), frame];
}

function selectFrames(db: Db) {
  return db.selectFrom("frames").select(["position", "kind", "grant_id", "version"]);
}

function fromRow<Row extends { version: string }>(
  row: Row
): Omit<Row, "version"> & { version: Version } {
  return { ...row, version: JSON.parse(row.version) as Version };
}

const framesOfGrants = preparedSlices((db, ids) => selectFrames(db).where("grant_id", "in", ids));

export async function findGrantFrames(db: Db, grantIds: string[]): Promise<StoredFrame[]> {
  const rows = await framesOfGrants(db, grantIds);
  return rows.map(fromRow);
}

const lockFrames = prepared((db, lockId) =>
  selectFrames(db)
    .where("lock_id", "=", lockId)
    .where("kind", "in", sql<StoredFrame["kind"]>`('settings', 'wipe')`)
);

export async function findLockFrames(db: Db, lockId: string): Promise<StoredFrame[]> {
  return (await lockFrames(db, lockId)).map(fromRow);
}

const frameCounts = preparedSlices((db, ids) =>
  db
    .selectFrom("frames")
    .select((eb) => ["lock_id", eb.fn.countAll<number>().as("count")])
    .where("lock_id", "in", ids)
    .groupBy("lock_id")
);

/** Only locks that have frames are in the result. Key frames are in the lock's own record. */
export async function countFrames(db: Db, lockIds: string[]): Promise<Map<string, number>> {
  const rows = await frameCounts(db, lockIds);
  return new Map(rows.map(({ lock_id, count }) => [lock_id, count]));
}

const dropFrames = preparedSlices((db, slice: number[]) =>
  db.deleteFrom("frames").where("position", "in", slice)
);

/** Stores the differences, and returns whether there were any. */
export async function replaceFrames(
  write: Write,
  changes: { lock: LockRecord; before: StoredFrame[]; after: StoredFrame[] }[]
): Promise<boolean> {
  const dropped = changes
    .flatMap(({ before, after }) => difference(before, after))
    .flatMap((frame) => ("position" in frame ? [frame.position] : []));
  const added = changes.flatMap(({ lock, after }) =>
    after.flatMap((frame) => {
      if (!("envelope" in frame)) return [];
      wakeGateway(write, lock);
      const version = JSON.stringify(frame.version);
      return [{ ...frame, id: write.newId(), lock_id: lock.id, version }];
    })
  );
  await dropFrames(write.db, dropped);
  await inSlices(added, (slice) => write.db.insertInto("frames").values(slice));
  return dropped.length + added.length > 0;
}

export async function dropAllFrames({ db }: Write, lockId: string): Promise<void> {
  await db.deleteFrom("frames").where("lock_id", "=", lockId).execute();
}

const framesWithReceipts = prepared((db, lockId) =>
  db
    .selectFrom("frames")
    .leftJoin("receipts", (join) =>
      join
        .onRef("receipts.grant_id", "=", "frames.grant_id")
        .onRef("receipts.lock_id", "=", "frames.lock_id")
    )
    .select(["id", "kind", "frames.grant_id", "version", "envelope", "receipt"])
    .where("frames.lock_id", "=", lockId)
    .orderBy("position")
);

/** What a carrier takes to the door: key changes in their order, then the rest as they came. */
export async function listParcels(
  db: Db,
  lock: LockRecord,
  ownGrantIds: string[]
): Promise<ParkedFrame[]> {
  const rows = await framesWithReceipts(db, lock.id);
  const keyChanges = lock.key_frames.map((envelope): ParkedFrame => {
    return { id: hashSecret(envelope), kind: "key", own: false, tried: null, envelope };
  });
  const others = rows.map(fromRow).map(({ id, kind, grant_id, version, envelope, receipt }) => {
    const held = heldBy(lock, JSON.parse(receipt ?? "null") as Receipt | null);
    const tried = refusedAt(held, version);
    return { id, kind, own: grant_id !== null && ownGrantIds.includes(grant_id), tried, envelope };
  });
  return [...keyChanges, ...others];
}
