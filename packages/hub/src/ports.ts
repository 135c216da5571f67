import type { Flash } from "@smartlock/firmware";
import type { Clock, OpenSocket, RandomBytes } from "@smartlock/protocol";
import type { LockNetwork } from "./driver";

export interface HubPorts {
  server: string;
  clock: Clock;
  random: RandomBytes;
  openSocket: OpenSocket;
  flashOf(area: string): Flash;
  /** Called only once there is a lock, since loading Matter takes seconds. */
  openNetwork(flash: Flash): Promise<LockNetwork>;
  /** A line for whoever runs the hub. It never holds a PIN, key or code. */
  log(line: string): void;
}
