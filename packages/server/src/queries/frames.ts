import { idSchema, stampSchema, type Version } from "@smartlock/domain";
import { sql } from "kysely";
import { z } from "zod";
import { jsonColumn } from "../storage/jsonColumn";
import { prepared, preparedSlices } from "../storage/prepared";
import type { Db, Tables } from "../storage/tables";

/** A parked frame, read without its envelope, or one that is about to be parked. */
export type StoredFrame = Pick<Tables["frames"], "kind" | "grant_id"> & { version: Version } & (
    { position: number } | { envelope: string }
  );

export const isLockdownAlone = ({ version }: { version: Version }): boolean =>
  Object.keys(version.stamps ?? {}).join() === "lockdown";

const versionColumn = jsonColumn<Version>(
  "frames.version",
  z
    .object({
      deleted: z.boolean(),
      stamps: z.record(z.string(), stampSchema),
      credentials: z.array(idSchema),
      dropped: z.array(idSchema),
    } satisfies Record<keyof Version, z.ZodType>)
    .partial()
);

function selectFrames(db: Db) {
  return db.selectFrom("frames").select(["position", "kind", "grant_id", "version"]);
}

/** A frame whose version is damaged covers nothing, so the owner's next device sends another. */
function fromRow<Row extends { version: string; grant_id: string | null }>(
  row: Row
): Omit<Row, "version"> & { version: Version } {
  return { ...row, version: versionColumn.readIfIntact(row.version, row.grant_id ?? "") ?? {} };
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

export const deleteFrames = preparedSlices((db, slice: number[]) =>
  db.deleteFrom("frames").where("position", "in", slice)
);

/** Returns the ids of the grants that had one. */
export async function deleteFramesOfLock(db: Db, lockId: string): Promise<string[]> {
  const rows = await db
    .deleteFrom("frames")
    .where("lock_id", "=", lockId)
    .returning("grant_id")
    .execute();
  return rows.flatMap(({ grant_id }) => grant_id ?? []);
}

type FrameWithEnvelope = Omit<Tables["frames"], "position" | "version"> & { version: Version };

const addFrames = preparedSlices((db, rows: Omit<Tables["frames"], "position">[]) =>
  db.insertInto("frames").values(rows)
);

export async function insertFrames(db: Db, frames: FrameWithEnvelope[]): Promise<void> {
  const rows = frames.map((frame) => ({ ...frame, version: versionColumn.write(frame.version) }));
  await addFrames(db, rows);
}

const framesOfLock = prepared((db, lockId) =>
  db
    .selectFrom("frames")
    .select(["id", "position", "kind", "grant_id", "version", "envelope"])
    .where("lock_id", "=", lockId)
    .orderBy("position")
);

export type FrameToCarry = Omit<FrameWithEnvelope, "lock_id"> & { position: number };

/** In the order in which they were parked. */
export async function findFramesToCarry(db: Db, lockId: string): Promise<FrameToCarry[]> {
  return (await framesOfLock(db, lockId)).map(fromRow);
}
