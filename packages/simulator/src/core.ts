export type { SimulatedLock } from "./lock";
export { Simulator } from "./simulator";
export { memoryStore } from "./store";
