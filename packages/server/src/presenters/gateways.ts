import type { Gateway } from "@smartlock/domain";
import type { GatewayRow } from "../queries/gateways";

export function presentGateway({ process_id: _, connection_id, ...shown }: GatewayRow): Gateway {
  return { ...shown, online: connection_id !== null };
}
