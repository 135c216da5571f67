import type { Gateway } from "@smartlock/domain";
import type { GatewayRow } from "../queries/gateways";

export function presentGateway(row: GatewayRow): Gateway {
  const { id, owner_id, hardware_id, name, last_seen_at } = row;
  return { id, owner_id, hardware_id, name, online: row.connection_id !== null, last_seen_at };
}
