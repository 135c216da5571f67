import type { AccessView } from "@smartlock/client";
import { checkSchedule, isExpired, isKnownZone, zoneTable } from "@smartlock/domain";
import type { Tone } from "@/themes";

const SHUT = {
  expired: "Expired",
  not_started: "Not started",
  outside_hours: "Outside your hours",
} as const;

/** An app user's grant in a word. */
export function accessStanding(access: AccessView, now: number): { label: string; tone: Tone } {
  if (access.revoked) return { label: "Revoked", tone: "neutral" };
  if (isExpired(access, now)) return { label: SHUT.expired, tone: "neutral" };
  if (access.paused) return { label: "Paused", tone: "warning" };
  if (access.sealed_key === null) return { label: "Waiting for the owner", tone: "warning" };
  if (!access.synced) return { label: "Waiting for the lock", tone: "warning" };
  const zone = access.lock.time_zone;
  if (!isKnownZone(zone)) return { label: "Update the app to check your hours", tone: "neutral" };
  const shut = checkSchedule(access, now, zoneTable(zone, now));
  return shut ? { label: SHUT[shut], tone: "neutral" } : { label: "Active", tone: "success" };
}
