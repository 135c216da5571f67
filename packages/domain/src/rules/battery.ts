import { DAY_MS } from "./calendar";

export type BatteryLevel = "ok" | "low" | "critical" | "unknown";

/** A reading older than this says nothing about the battery. */
export const BATTERY_STALE_MS = 7 * DAY_MS;

const LOW_BELOW_PCT = 20;
const CRITICAL_BELOW_PCT = 10;

/** A low reading warns however old it is, since batteries do not recover. */
export function batteryWarning(pct: number | null): "low" | "critical" | null {
  if (pct === null || pct >= LOW_BELOW_PCT) return null;
  return pct < CRITICAL_BELOW_PCT ? "critical" : "low";
}

export function batteryLevel(
  pct: number | null,
  updatedAt: number | null,
  now: number
): BatteryLevel {
  if (pct === null || updatedAt === null || now - updatedAt > BATTERY_STALE_MS) return "unknown";
  return batteryWarning(pct) ?? "ok";
}
