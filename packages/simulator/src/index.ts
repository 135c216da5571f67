export * from "./core";
export { simulatorPlugin } from "./http/plugin";
export { openSimulatorStore } from "./sqliteStore";
