import { TRANSFER_LIFETIME_MS, type Transfer } from "@smartlock/domain";
import type { Db, Tables } from "../storage/tables";
import type { Write } from "../storage/write";

export type TransferRow = Tables["transfers"];

export function presentTransfer(row: TransferRow): Transfer {
  const { id, lock_id, lock_name, from_id, from_email, to_email, state, created_at } = row;
  return { id, lock_id, lock_name, from_id, from_email, to_email, state, created_at };
}

export function findTransfer(db: Db, id: string): Promise<TransferRow | undefined> {
  return db.selectFrom("transfers").selectAll().where("id", "=", id).executeTakeFirst();
}

export function bumpTransfer(write: Write, { id, from_id, to_id }: TransferRow): void {
  write.bump(from_id, "transfer", id);
  write.bump(to_id, "transfer", id);
}

/** Ends the pending transfers that match, and destroys their sealed keys. */
export async function endTransfers(
  write: Write,
  column: "id" | "lock_id" | "to_id",
  value: string,
  state: Exclude<Transfer["state"], "pending">
): Promise<void> {
  const ended = await write.db
    .updateTable("transfers")
    .set({ state, handover: null })
    .where(column, "=", value)
    .where("state", "=", "pending")
    .returningAll()
    .execute();
  for (const transfer of ended) bumpTransfer(write, transfer);
}

export function cancelTransfers(
  write: Write,
  column: "lock_id" | "to_id",
  value: string
): Promise<void> {
  return endTransfers(write, column, value, "cancelled");
}

export async function deleteExpiredHandovers(db: Db, now: number): Promise<void> {
  await db
    .updateTable("transfers")
    .set({ handover: null })
    .where("handover", "is not", null)
    .where("created_at", "<=", now - TRANSFER_LIFETIME_MS)
    .execute();
}
