import type { Advert, RadioState } from "@smartlock/protocol";

/** In the last two the server answers, but this device cannot keep, or cannot read, what it sends. */
export type Connection = "connecting" | "online" | "offline" | "storage_full" | "incompatible";

export interface DeliveryProgress {
  done: number;
  total: number;
}

/** What the server link and the lock link know at this moment. None of it is stored. */
export interface LinkStatus {
  connection(): Connection;
  radio(): RadioState;
  /** Devices in Bluetooth range, by hardware ID. */
  adverts: ReadonlyMap<string, Advert>;
  /** Null unless this phone is delivering changes to the lock. */
  progressOf(lockId: string): DeliveryProgress | null;
  /** The lock is in range, and this phone has kept up with it since it came into range. */
  isFollowing(lockId: string): boolean;
}

const BLUETOOTH_PROBLEMS = {
  off: "Bluetooth is off",
  permission_needed: "Bluetooth is not allowed yet",
  permission_denied: "Bluetooth is not allowed",
  unsupported: "Bluetooth is not available",
} as const;

/** Why Bluetooth cannot be used, with no full stop; null if it can. */
export function bluetoothProblem(state: RadioState): string | null {
  return state === "on" ? null : BLUETOOTH_PROBLEMS[state];
}
