import { TRANSFER_LIFETIME_MS, type Transfer } from "@smartlock/domain";
import { format } from "date-fns";
import { countOf } from "@/utils/countOf";

function transferDeadline(transfer: Transfer): string {
  return format(transfer.created_at + TRANSFER_LIFETIME_MS, "EEE d MMM, HH:mm");
}

/** The deadline that comes first. */
export function firstDeadline(transfers: Transfer[]): string {
  return transferDeadline(transfers.reduce((a, b) => (b.created_at < a.created_at ? b : a)));
}

/** "Gate" for one lock, "12 locks" for more. */
export function transferSubject(transfers: Transfer[]): string {
  const [only, second] = transfers;
  return only && !second ? only.lock_name : countOf(transfers.length, "lock");
}
