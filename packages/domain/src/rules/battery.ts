import { DAY_MS } from "./calendar";

export type BatteryLevel = "ok" | "low" | "critical" | "unknown";

/** A reading older than this says nothing about the battery. */
export const BATTERY_STALE_MS = 7 * DAY_MS;

const LOW_BELOW_PCT = 20;
const CRITICAL_BELOW_PCT = 10;

export function batteryLevel(
  pct: number | null,
  updatedAt: number | null,
  now: number
): BatteryLevel {
  if (pct === null || updatedAt === null || now - updatedAt > BATTERY_STALE_MS) return "unknown";
  if (pct < CRITICAL_BELOW_PCT) return "critical";
  return pct < LOW_BELOW_PCT ? "low" : "ok";
}
