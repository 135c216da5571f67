import type { Db, Tables } from "../storage/tables";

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
