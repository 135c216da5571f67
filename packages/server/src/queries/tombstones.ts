import type { Db, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";

type Tombstone = Tables["tombstones"];

/** Ids are made by clients, so a late retry could otherwise bring a removed record back. */
export async function addTombstone(db: Db, tombstone: Tombstone): Promise<void> {
  await db.insertInto("tombstones").values(tombstone).execute();
}

export async function hasTombstone(db: Db, { kind, id }: Tombstone): Promise<boolean> {
  const found = await db
    .selectFrom("tombstones")
    .select("id")
    .where("kind", "=", kind)
    .where("id", "=", id)
    .executeTakeFirst();
  return found !== undefined;
}

/** By the id of each of these removed locks that was wiped. */
export async function findResetReports(db: Db, lockIds: string[]): Promise<Map<string, string>> {
  const rows = await inSlices(lockIds, (slice) =>
    db
      .selectFrom("tombstones")
      .select(["id", "reset_report"])
      .where("kind", "=", "lock")
      .where("id", "in", slice)
  );
  return new Map(
    rows.flatMap(({ id, reset_report }) => (reset_report ? [[id, reset_report]] : []))
  );
}
