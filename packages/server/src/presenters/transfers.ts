import type { Transfer } from "@smartlock/domain";
import type { TransferRow } from "../queries/transfers";

export function presentTransfer(row: TransferRow): Transfer {
  const { id, lock_id, lock_name, from_id, from_email, to_email, state, created_at } = row;
  return { id, lock_id, lock_name, from_id, from_email, to_email, state, created_at };
}
