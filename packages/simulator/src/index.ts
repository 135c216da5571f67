export * from "./core";
export { simulatorPlugin } from "./http/plugin";
export { SimulatorError } from "./simulator";
export type { MatterLocks, MatterLockSnapshot } from "./http/matter";
export { matterLockSchema } from "./http/matter";
