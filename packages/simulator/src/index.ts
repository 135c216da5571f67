export * from "./core";
export { simulatorPlugin, type SimulatorPluginOptions } from "./http/plugin";
export { openSimulatorStore } from "./sqliteStore";
