import { TRANSFER_LIFETIME_MS, type Transfer } from "@smartlock/domain";
import { format } from "date-fns";

export function transferDeadline(transfer: Transfer): string {
  return format(transfer.created_at + TRANSFER_LIFETIME_MS, "EEE d MMM, HH:mm");
}
