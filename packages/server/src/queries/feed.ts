import type { Db, Tables } from "../storage/tables";

/** The number of the account's newest feed entry. */
export async function feedHead(db: Db, accountId: string): Promise<number> {
  const head = await db
    .selectFrom("feed_heads")
    .select("seq")
    .where("account_id", "=", accountId)
    .executeTakeFirstOrThrow();
  return head.seq;
}

export function feedEntriesAfter(
  db: Db,
  accountId: string,
  seq: number,
  limit: number
): Promise<Omit<Tables["feed"], "account_id">[]> {
  return db
    .selectFrom("feed")
    .select(["kind", "record_id", "seq"])
    .where("account_id", "=", accountId)
    .where("seq", ">", seq)
    .orderBy("seq")
    .limit(limit)
    .execute();
}

export async function deleteGrantEntries(db: Db, accountId: string, lockId: string): Promise<void> {
  await db
    .deleteFrom("feed")
    .where("account_id", "=", accountId)
    .where("kind", "=", "grant")
    .where("record_id", "in", db.selectFrom("grants").select("id").where("lock_id", "=", lockId))
    .execute();
}
