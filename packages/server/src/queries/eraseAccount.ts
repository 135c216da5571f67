import type { Db } from "../storage/tables";
import { updateAccount, type AccountRow } from "./accounts";
import type { GatewayRow } from "./gateways";

export function remainingGateways(db: Db, accountId: string): Promise<GatewayRow[]> {
  return db.selectFrom("gateways").selectAll().where("owner_id", "=", accountId).execute();
}

/**
 * Leaves only the account's random id, to which other people's past transfers refer. What stands
 * for its address is no address, so nothing can sign in to it or be sent to it.
 */
export async function eraseAccount(db: Db, { id, email }: AccountRow): Promise<void> {
  await db.deleteFrom("events").where("owner_id", "=", id).execute();
  await db.deleteFrom("removed_locks").where("owner_id", "=", id).execute();
  await db.deleteFrom("lock_groups").where("owner_id", "=", id).execute();
  await db.deleteFrom("people").where("owner_id", "=", id).execute();
  await db.deleteFrom("helpers").where("owner_id", "=", id).execute();
  await db.deleteFrom("invites").where("owner_id", "=", id).execute();
  await db.deleteFrom("blocks").where("owner_id", "=", id).execute();
  for (const table of ["feed", "blocks", "storage_used"] as const) {
    await db.deleteFrom(table).where("account_id", "=", id).execute();
  }
  await db
    .deleteFrom("codes")
    .where("email", "in", [email, `password ${email}`, `recovery_key ${email}`])
    .execute();
  const transfers = db.updateTable("transfers");
  await transfers
    .set({ from_email: "deleted@account.invalid", next_mail: null })
    .where("from_id", "=", id)
    .execute();
  await transfers.set({ to_email: "deleted@account.invalid" }).where("to_id", "=", id).execute();
  // Every column is named, so that the compiler asks about a new one.
  const blank: Required<Omit<AccountRow, "id">> = {
    email: `deleted ${id}`,
    display_name: "",
    public_key: "",
    secret_hash: "",
    account_key_enc: "",
    recovery_hash: null,
    recovery_key_enc: null,
    recovery_created_at: null,
    recovery_device: null,
    past_keys_enc: null,
    key_replaced_at: null,
    last_change_id: null,
    password_restored: 0,
    recovery_restored: 0,
    created_at: 0,
  };
  await updateAccount(db, id, blank);
}
