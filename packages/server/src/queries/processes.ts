import type { Db } from "../storage/tables";

/** False if the process was not listed: it is new, or the others took it for dead. */
export async function recordHeartbeat(db: Db, id: string, seen_at: number): Promise<boolean> {
  const known = await db
    .updateTable("processes")
    .set({ seen_at })
    .where("id", "=", id)
    .executeTakeFirst();
  if (known.numUpdatedRows > 0n) return true;
  await db.insertInto("processes").values({ id, seen_at }).execute();
  return false;
}

/** Returns whether there were any. */
export async function deleteProcessesSeenBefore(db: Db, time: number): Promise<boolean> {
  const silent = await db.deleteFrom("processes").where("seen_at", "<", time).executeTakeFirst();
  return silent.numDeletedRows > 0n;
}

export async function deleteProcess(db: Db, id: string): Promise<void> {
  await db.deleteFrom("processes").where("id", "=", id).execute();
}
