import { prepared } from "../storage/prepared";
import type { Db, Tables } from "../storage/tables";

const headOf = prepared((db, accountId) =>
  db.selectFrom("feed_heads").select("seq").where("account_id", "=", accountId)
);

/** The number of the account's newest feed entry. */
export async function feedHead(db: Db, accountId: string): Promise<number> {
  const [head] = await headOf(db, accountId);
  return head!.seq;
}

const entriesAfter = prepared((db, page: { accountId: string; seq: number; limit: number }) =>
  db
    .selectFrom("feed")
    .select(["kind", "record_id", "seq"])
    .where("account_id", "=", page.accountId)
    .where("seq", ">", page.seq)
    .orderBy("seq")
    .limit(page.limit)
);

export function feedEntriesAfter(
  db: Db,
  accountId: string,
  seq: number,
  limit: number
): Promise<Omit<Tables["feed"], "account_id">[]> {
  return entriesAfter(db, { accountId, seq, limit });
}

export async function deleteGrantEntries(db: Db, accountId: string, lockId: string): Promise<void> {
  await db
    .deleteFrom("feed")
    .where("account_id", "=", accountId)
    .where("kind", "=", "grant")
    .where("record_id", "in", db.selectFrom("grants").select("id").where("lock_id", "=", lockId))
    .execute();
}
