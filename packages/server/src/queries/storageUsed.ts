import { prepared } from "../storage/prepared";
import type { Db } from "../storage/tables";

export async function addStorageUsed(db: Db, account_id: string, bytes: number): Promise<void> {
  if (bytes <= 0) return;
  await db
    .insertInto("storage_used")
    .values({ account_id, bytes })
    .onConflict((conflict) =>
      conflict
        .column("account_id")
        .doUpdateSet((eb) => ({ bytes: eb("storage_used.bytes", "+", bytes) }))
    )
    .execute();
}

const storageUsed = prepared((db, accountId) =>
  db
    .selectFrom("accounts")
    .leftJoin("storage_used", "account_id", "id")
    .select(["bytes", "created_at"])
    .where("id", "=", accountId)
);

export async function findStorageUsed(
  db: Db,
  accountId: string
): Promise<{ bytes: number; since: number }> {
  const [row] = await storageUsed(db, accountId);
  return { bytes: row!.bytes ?? 0, since: row!.created_at };
}

export async function countLocks(db: Db, ownerId: string): Promise<number> {
  const { count } = await db
    .selectFrom("locks")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("owner_id", "=", ownerId)
    .executeTakeFirstOrThrow();
  return count;
}

export async function isOldestAccount(db: Db, accountId: string, since: number): Promise<boolean> {
  const older = await db
    .selectFrom("accounts")
    .select("id")
    .where("created_at", "<=", since)
    .where("id", "!=", accountId)
    .limit(1)
    .executeTakeFirst();
  return !older;
}
