import {
  checkSchedule,
  isClockWrong,
  isExpired,
  isKnownZone,
  zoneTable,
  type Access,
} from "@smartlock/domain";
import type { AccessView } from "./state";

const SCHEDULE_LABELS = {
  expired: "Expired",
  not_started: "Not started",
  outside_hours: "Outside your hours",
} as const;

/** The one wording of an app user's access, for the app and the command line alike. */
export function accessStatus(access: Access, now: number): AccessView["status"] {
  if (access.revoked) return { label: "Revoked", tone: "neutral" };
  if (isExpired(access, now)) return { label: SCHEDULE_LABELS.expired, tone: "neutral" };
  if (access.paused) return { label: "Paused", tone: "warning" };
  if (access.locked_down) return { label: "Locked down", tone: "warning" };
  if (access.sealed_key === null) return { label: "Waiting for the owner", tone: "warning" };
  if (!access.synced) return { label: "Waiting for the lock", tone: "warning" };
  if (access.schedule_type !== "always") {
    const remedy = `Ask ${access.owner_name} to visit it with their app, which sets the clock.`;
    if (access.clock_lost)
      return {
        label: "Lock's clock lost",
        tone: "warning",
        advice: `The lock cannot tell the time, so it refuses timed access. ${remedy}`,
      };
    if (isClockWrong(access.lock))
      return {
        label: "Lock's clock wrong",
        tone: "warning",
        advice: `The lock may refuse you within your times. ${remedy}`,
      };
  }
  const zone = access.lock.time_zone;
  if (!isKnownZone(zone)) return { label: "Update the app to check your hours", tone: "neutral" };
  const denial = checkSchedule(access, now, zoneTable(zone, now));
  return denial
    ? { label: SCHEDULE_LABELS[denial], tone: "neutral" }
    : { label: "Active", tone: "good" };
}
