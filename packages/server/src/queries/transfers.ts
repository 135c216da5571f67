import { TRANSFER_LIFETIME_MS, type Transfer } from "@smartlock/domain";
import type { Db, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";

export type TransferRow = Tables["transfers"];

export function findTransfer(db: Db, id: string): Promise<TransferRow | undefined> {
  return db.selectFrom("transfers").selectAll().where("id", "=", id).executeTakeFirst();
}

export function findTransfersBy(
  db: Db,
  column: "id" | "lock_id",
  values: string[]
): Promise<TransferRow[]> {
  return inSlices(values, (slice) =>
    db.selectFrom("transfers").selectAll().where(column, "in", slice)
  );
}

export async function insertTransfer(db: Db, transfer: TransferRow): Promise<void> {
  await db.insertInto("transfers").values(transfer).execute();
}

/** Ends the pending transfers that match, destroys their sealed keys, and returns them. */
export function closePendingTransfers(
  db: Db,
  column: "id" | "lock_id" | "from_id" | "to_id",
  value: string,
  state: Exclude<Transfer["state"], "pending">
): Promise<TransferRow[]> {
  return db
    .updateTable("transfers")
    .set({ state, handover: null })
    .where(column, "=", value)
    .where("state", "=", "pending")
    .returningAll()
    .execute();
}

export async function deleteExpiredHandovers(db: Db, now: number): Promise<void> {
  await db
    .updateTable("transfers")
    .set({ handover: null })
    .where("handover", "is not", null)
    .where("created_at", "<=", now - TRANSFER_LIFETIME_MS)
    .execute();
}
