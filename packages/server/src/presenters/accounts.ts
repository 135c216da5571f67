import type { Account, RouteReply } from "@smartlock/domain";
import type { AccountRow } from "../queries/accounts";
import type { Session, SessionRow } from "../queries/sessions";

export function presentAccount(row: AccountRow): Account {
  const { id, email, display_name, public_key, created_at } = row;
  const has_recovery_key = row.recovery_hash !== null;
  return { id, email, display_name, public_key, has_recovery_key, created_at };
}

export function presentDevice(row: SessionRow, viewer: Session): RouteReply<"listDevices">[number] {
  const { id, name, created_at, last_seen_at } = row;
  return { id, name, created_at, last_seen_at, current: id === viewer.id };
}
