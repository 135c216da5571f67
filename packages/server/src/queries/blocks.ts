import type { Db, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";
import type { AccountRow } from "./accounts";
import type { TransferRow } from "./transfers";

type Block = Tables["blocks"];

export async function insertBlock(db: Db, block: Block): Promise<void> {
  await db
    .insertInto("blocks")
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(db: Db, block: Block): Promise<void> {
  await db
    .deleteFrom("blocks")
    .where((eb) => eb.and(block))
    .execute();
}

export function findBlockedOwners(db: Db, accountId: string): Promise<AccountRow[]> {
  return db
    .selectFrom("blocks")
    .innerJoin("accounts", "accounts.id", "blocks.owner_id")
    .selectAll("accounts")
    .where("account_id", "=", accountId)
    .orderBy("email")
    .execute();
}

/** Those of the addresses whose accounts have blocked this owner. */
export async function findBlockers(db: Db, ownerId: string, emails: string[]): Promise<string[]> {
  const rows = await inSlices(emails, (slice) =>
    db
      .selectFrom("blocks")
      .innerJoin("accounts", "accounts.id", "blocks.account_id")
      .select("email")
      .where("owner_id", "=", ownerId)
      .where("email", "in", slice)
  );
  return rows.map(({ email }) => email);
}

export function declineTransfersFrom(
  db: Db,
  { account_id, owner_id }: Block
): Promise<TransferRow[]> {
  return db
    .updateTable("transfers")
    .set({ state: "declined", handover: null })
    .where("to_id", "=", account_id)
    .where("from_id", "=", owner_id)
    .where("state", "=", "pending")
    .returningAll()
    .execute();
}
