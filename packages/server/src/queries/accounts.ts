import { uniq } from "es-toolkit";
import type { Db, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";

export type AccountRow = Tables["accounts"];

export function findAccount(db: Db, email: string): Promise<AccountRow | undefined> {
  return db.selectFrom("accounts").selectAll().where("email", "=", email).executeTakeFirst();
}

export function loadAccount(db: Db, id: string): Promise<AccountRow> {
  return db.selectFrom("accounts").selectAll().where("id", "=", id).executeTakeFirstOrThrow();
}

export function updateAccount(
  db: Db,
  id: string,
  change: Partial<AccountRow>
): Promise<AccountRow> {
  return db
    .updateTable("accounts")
    .set(change)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findAccountsBy(
  db: Db,
  column: "id" | "email",
  values: string[]
): Promise<AccountRow[]> {
  return inSlices(uniq(values), (slice) =>
    db.selectFrom("accounts").selectAll().where(column, "in", slice)
  );
}

export async function insertAccount(db: Db, account: AccountRow): Promise<void> {
  await db.insertInto("accounts").values(account).execute();
  await db.insertInto("feed_heads").values({ account_id: account.id, seq: 0 }).execute();
}
