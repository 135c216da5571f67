import type { DevicePorts } from "../device";

export const LOCK_LIMITS = {
  slots: 250,
  /** Grants that the lock remembers, deleted ones included. */
  rows: 8000,
  events: 1000,
  /** Tags and fingers, and how many of them may wait for a grant to name them. */
  enrolled: 1000,
  unclaimed: 50,
};
export type LockLimits = typeof LOCK_LIMITS;

export interface LockPorts extends DevicePorts {
  /** The calendar clock. It runs through a restart, and reads null after a loss of power. */
  calendar: { read(): number | null; set(now: number): void };
  batteryPct(): number;
  limits?: Partial<LockLimits>;
}
