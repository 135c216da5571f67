import type { Account, RouteReply } from "@smartlock/domain";
import type { AccountRow } from "../queries/accounts";
import type { Session, SessionRow } from "../queries/sessions";

export function presentAccount(row: AccountRow): Account {
  const { id, email, display_name, public_key, key_replaced_at, last_change_id, created_at } = row;
  const recovery =
    row.recovery_hash === null
      ? null
      : {
          hash: row.recovery_hash,
          account_key_enc: row.recovery_key_enc!,
          created_at: row.recovery_created_at,
          device_name: row.recovery_device,
        };
  return {
    ...{ id, email, display_name, public_key, key_replaced_at, last_change_id, created_at },
    has_recovery_key: recovery !== null,
    recovery,
  };
}

export function presentDevice(row: SessionRow, viewer: Session): RouteReply<"listDevices">[number] {
  const { id, name, created_at, last_seen_at } = row;
  return { id, name, created_at, last_seen_at, current: id === viewer.id };
}
