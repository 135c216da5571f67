export { startHub, type Hub } from "./hub";
export type { HubPorts } from "./ports";
