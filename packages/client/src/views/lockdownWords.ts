import {
  formatDoorTime,
  isLockdownOvertaken,
  isReset,
  lockCan,
  lockdownState,
  type Lock,
} from "@smartlock/domain";
import type { LockProblem } from "./state";
import { describeWait } from "./waitWords";

/** The one wording of a door's lockdown; null if it has none. */
export function lockdownProblem(lock: Lock): LockProblem | null {
  const state = lockdownState(lock);
  const isFromElsewhere = isLockdownOvertaken(lock);
  if (state === "off") {
    const text = "Not locked down: another device ended the lockdown at the door";
    return lock.lockdown?.on ? { kind: "lockdown_starting", tone: "danger", text } : null;
  }
  if (state === "on") {
    const since = formatDoorTime(lock.lockdown_held!.ordered_at, lock.time_zone);
    const text = `Locked down, as ordered on ${since}${isFromElsewhere ? " by another device" : ""}`;
    const limit = lock.hub
      ? ". Other apps that have this lock, and their PINs, still open it."
      : "";
    return { kind: "lockdown", tone: "warning", text: text + limit };
  }
  if (state === "ending" && isReset(lock)) return null;
  return state === "starting"
    ? {
        kind: "lockdown_starting",
        tone: "danger",
        text: `Lockdown not confirmed, so it may open as usual. ${describeObstacle(lock)}`,
      }
    : {
        kind: "lockdown_ending",
        tone: "warning",
        text: `May still be locked down. ${describeObstacle(lock)}`,
      };
}

function describeObstacle(lock: Lock): string {
  if (isReset(lock)) return "The lock was reset.";
  if (!lockCan(lock, "lockdown")) return "When it was last read, its firmware had no lockdown.";
  return describeWait(lock);
}
