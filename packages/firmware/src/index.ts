export { ConnectionSlot } from "./connectionSlot";
export type { DevicePorts } from "./device";
export { type Flash, type FlashBatch } from "./flash";
export { ReferenceGateway, type GatewayPorts } from "./gateway/gateway";
export { ReferenceLock, type LockReadout } from "./lock/lock";
export { isAccessEntry } from "./lock/memory";
export { LOCK_LIMITS, type LockPorts } from "./lock/ports";
