import type { Gateway } from "@smartlock/domain";
import type { GatewayRow } from "../queries/gateways";

export function presentGateway(row: GatewayRow): Gateway {
  const { id, owner_id, hardware_id, name, last_seen_at, token_hash, removal_key_enc } = row;
  const online = row.connection_id !== null;
  return { id, owner_id, hardware_id, name, online, last_seen_at, token_hash, removal_key_enc };
}
