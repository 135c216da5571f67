import type { Transfer } from "@smartlock/domain";
import { pick } from "es-toolkit";
import { unsentGrantsColumn, type TransferRow } from "../queries/transfers";

export function presentTransfer(row: TransferRow): Transfer {
  return {
    ...pick(row, ["id", "lock_id", "lock_name", "from_id", "from_email", "to_email"]),
    ...pick(row, ["state", "created_at", "cancelled_by"]),
    unsent_grant_ids: unsentGrantsColumn.read(row.unsent_grant_ids),
  };
}
