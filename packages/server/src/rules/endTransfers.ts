import type { Transfer } from "@smartlock/domain";
import { closePendingTransfers } from "../queries/transfers";
import type { Write } from "../storage/write";
import { announce } from "./announce";

export async function endTransfer(
  write: Write,
  id: string,
  state: Exclude<Transfer["state"], "pending">
): Promise<void> {
  const transfers = await closePendingTransfers(write.db, "id", id, state);
  await announce(write, { type: "transfers", transfers });
}

export async function cancelTransfers(
  write: Write,
  column: "lock_id" | "from_id" | "to_id",
  value: string,
  cause: NonNullable<Transfer["cancelled_by"]>
): Promise<void> {
  const transfers = await closePendingTransfers(write.db, column, value, "cancelled", cause);
  await announce(write, { type: "transfers", transfers });
}
