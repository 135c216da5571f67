import type { Clock, OpenSocket, RandomBytes } from "@smartlock/protocol";
import type { Air } from "./air";
import type { SimulatorStore } from "./store";

/** What the simulated devices share. */
export interface World {
  clock: Clock;
  random: RandomBytes;
  /** How gateways reach the server. */
  openSocket: OpenSocket;
  store: SimulatorStore;
  air: Air;
}

const BEEP_MS = 6000;

export class Buzzer {
  beeps = 0;
  private until = -Infinity;

  constructor(private readonly clock: Clock) {}

  beep(): void {
    this.beeps++;
    this.until = this.clock.uptime() + BEEP_MS;
  }

  isSounding(): boolean {
    return this.clock.uptime() < this.until;
  }
}

/** Spreads the devices between -45 and -84 dBm, the same way each time. */
export function usualRssi(hardwareId: string): number {
  return -45 - ([...hardwareId].reduce((sum, letter) => sum * 7 + letter.charCodeAt(0), 0) % 40);
}
