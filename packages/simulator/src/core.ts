export type { Fault, TappedPacket } from "./connection";
export type { GatewaySnapshot, SimulatedGateway } from "./gateway";
export type { LockSnapshot, SimulatedLock } from "./lock";
export type { Mail } from "./mailbox";
export type { RadioOptions, SimulatedRadio } from "./radio";
export { Simulator, type SimulatorOptions } from "./simulator";
export { memoryStore, type SimulatorStore } from "./store";
