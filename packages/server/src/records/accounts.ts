import type { Account } from "@smartlock/domain";
import type { Db, Tables } from "../storage/tables";
import type { Write } from "../storage/write";

export type AccountRow = Tables["accounts"];

export function presentAccount(row: AccountRow): Account {
  const { id, email, display_name, public_key, created_at } = row;
  const has_recovery_key = row.recovery_hash !== null;
  return { id, email, display_name, public_key, has_recovery_key, created_at };
}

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

/** Shows a new or changed public key to the owners who must seal grant keys to it. */
export async function announceAccount(write: Write, account: AccountRow): Promise<void> {
  write.bump(account.id, "account", account.id);
  const grants = await write.db
    .selectFrom("grants")
    .innerJoin("locks", "locks.id", "grants.lock_id")
    .select(["grants.id", "locks.owner_id"])
    .where("invite_email", "=", account.email)
    .execute();
  for (const { id, owner_id } of grants) {
    write.bump(owner_id, "grant", id);
    write.bump(account.id, "access", id);
  }
}
