import type { Lock } from "@smartlock/domain";
import type { Write } from "../storage/write";

type LinkedLock = Pick<Lock, "id" | "gateway_id">;

export function wakeGateway(write: Write, { id, gateway_id }: LinkedLock): void {
  if (gateway_id) write.notify({ type: "work", gateway: gateway_id, lock: id });
}

/** The gateway's list of locks, or the gateway itself, has changed. */
export function refreshGateway(write: Write, gatewayId: string | null): void {
  if (gatewayId) write.notify({ type: "gateway", gateway: gatewayId });
}
