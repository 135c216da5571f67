export { ConnectionSlot } from "./connectionSlot";
export { type Flash, type FlashBatch } from "./flash";
export { ReferenceGateway } from "./gateway/gateway";
export { ReferenceLock, type LockReadout } from "./lock/lock";
export { isAccessEntry } from "./lock/memory";
export { LOCK_LIMITS } from "./lock/ports";
