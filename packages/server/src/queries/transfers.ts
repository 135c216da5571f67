import { idSchema, TRANSFER_LIFETIME_MS, type Transfer } from "@smartlock/domain";
import { jsonColumn } from "../storage/jsonColumn";
import type { Db, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";

export type TransferRow = Tables["transfers"];

export const unsentGrantsColumn = jsonColumn("transfers.unsent_grant_ids", idSchema.array());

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
  state: Exclude<Transfer["state"], "pending">,
  cancelled_by: Transfer["cancelled_by"] = null
): Promise<TransferRow[]> {
  return db
    .updateTable("transfers")
    .set({ state, cancelled_by, handover: null })
    .where(column, "=", value)
    .where("state", "=", "pending")
    .returningAll()
    .execute();
}

export async function updateTransfer(
  db: Db,
  id: string,
  change: Partial<TransferRow>
): Promise<void> {
  await db.updateTable("transfers").set(change).where("id", "=", id).execute();
}

/** Marks as mailed, and returns, the open offers or the ended ones. No two callers get the same. */
export function takeTransfersToMail(
  db: Db,
  mail: "offer" | "outcome",
  now: number
): Promise<TransferRow[]> {
  const oldest = now - TRANSFER_LIFETIME_MS;
  const update = db.updateTable("transfers").where("next_mail", "is not", null).returningAll();
  const narrowed =
    mail === "offer"
      ? update
          .set({ next_mail: "outcome" })
          .where("next_mail", "=", "offer")
          .where("state", "=", "pending")
          .where("created_at", ">", oldest)
      : update
          .set({ next_mail: null })
          .where((eb) => eb("state", "!=", "pending").or("created_at", "<=", oldest));
  return narrowed.execute();
}

export async function deleteExpiredHandovers(db: Db, now: number): Promise<void> {
  await db
    .updateTable("transfers")
    .set({ handover: null })
    .where("handover", "is not", null)
    .where("created_at", "<=", now - TRANSFER_LIFETIME_MS)
    .execute();
}
