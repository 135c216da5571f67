import {
  formatDoorTime,
  isLockdownOvertaken,
  isReset,
  lockCan,
  lockdownState,
  shutsOut,
  type Lock,
} from "@smartlock/domain";
import type { GrantStatus, GrantStatusKind, LockProblem } from "./state";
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
  const doubt = lock.lockdown_held?.on
    ? "The change to its lockdown is not confirmed"
    : "Lockdown not confirmed, so it may open as usual";
  return state === "starting"
    ? {
        kind: "lockdown_starting",
        tone: "danger",
        text: `${doubt}. ${describeObstacle(lock)}`,
      }
    : {
        kind: "lockdown_ending",
        tone: "warning",
        text: `May still be locked down. ${describeObstacle(lock)}`,
      };
}

function warning(kind: GrantStatusKind, label: string, detail: string): GrantStatus {
  return { kind, tone: "warning", label, detail, since: null, canRetry: false };
}

/** What a lockdown does to one grant; null if nothing. `holder` is given if the lock knows it. */
export function lockdownStatus(lock: Lock, grantId: string, holder?: string): GrantStatus | null {
  const state = lockdownState(lock);
  if (state === "off") return null;
  const unsure = (detail: string): GrantStatus =>
    warning("lockdown_unsure", "May be locked down", detail);
  if (state === "ending") return unsure("The lock has not confirmed the end of the lockdown.");
  if (isLockdownOvertaken(lock))
    return unsure("Another device locked this door down. Who is exempt shows once it is online.");
  if (state === "starting" && lock.lockdown_held?.on)
    return unsure("The lock has not confirmed who is exempt now.");
  if (!shutsOut(lock.lockdown, grantId, holder)) return null;
  return state === "on"
    ? warning("locked_down", "Locked down", "Opens nothing until the lockdown ends.")
    : warning("lockdown_starting", "May still open", "The lock has not confirmed the lockdown.");
}

function describeObstacle(lock: Lock): string {
  if (isReset(lock)) return "The lock was reset.";
  if (!lockCan(lock, "lockdown")) return "When it was last read, its firmware had no lockdown.";
  return describeWait(lock);
}
