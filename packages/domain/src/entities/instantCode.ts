/** When a lock can be relied on to take an instant code that it has not heard of. */
import { isClockWrong, isKnownZone } from "../rules";
import { lockCan } from "./capabilities";
import type { InstantOrigin } from "./grant";
import { isReset, type LockIntent, type LockKeys, type LockStatus } from "./lock";
import type { SettingsField } from "./settings";

type KnownLock = LockIntent & LockKeys & LockStatus;

/** The settings by which a lock reads an instant code. */
export const INSTANT_SETTINGS = [
  "instant_codes",
  "time_zone",
  "check_in",
  "check_out",
] as const satisfies SettingsField[];

const UNCONFIRMED: Record<(typeof INSTANT_SETTINGS)[number], string> = {
  instant_codes: "that instant codes are on",
  time_zone: "its time zone",
  check_in: "its check-in time",
  check_out: "its check-out time",
};

export const TRANSFER_OBSTACLE = "The lock is being transferred, which will change its key.";

/** Why no instant code may be issued for this lock now, or null. Phone and server both ask. */
export function instantCodeObstacle(lock: KnownLock): string | null {
  if (isReset(lock)) return "The lock was reset, and must be paired again.";
  if (lock.removing) return "The lock is being removed.";
  if (!lockCan(lock, "instant")) return "This lock does not take instant codes.";
  if (!lock.instant_codes) return "Instant codes are switched off in the lock's settings.";
  if (!lock.admin_key_enc) return TRANSFER_OBSTACLE;
  if (lock.door_key_id !== lock.key_id) return "The lock has not confirmed its new key.";
  const waiting = INSTANT_SETTINGS.find((name) => lock.settings_held?.[name] !== lock.stamps[name]);
  if (waiting) return `The lock has not confirmed ${UNCONFIRMED[waiting]}.`;
  if (!isKnownZone(lock.time_zone)) return "The lock's time zone is not known to this version.";
  if (lock.clock_lost) return "The lock has lost its clock.";
  if (isClockWrong(lock)) return "The lock's clock is wrong.";
  return null;
}

/** Why a code that has not been typed yet no longer works as issued, or null if it still does. */
export function unusedCodeObstacle(
  issued: InstantOrigin,
  lock: KnownLock,
  now: number
): string | null {
  if (now >= issued.first_use_by) return "The time for its first use has passed.";
  if (lock.key_id !== issued.key_id || lock.door_key_id !== issued.key_id)
    return "The lock's key has been changed.";
  if (!lock.instant_codes) return "Instant codes have been switched off.";
  const times = ["time_zone", "check_in", "check_out"] as const;
  if (times.some((name) => issued[name] !== null && issued[name] !== lock[name]))
    return "The lock's time settings have been changed.";
  if (lock.clock_lost) return "The lock has lost its clock.";
  if (isClockWrong(lock)) return "The lock's clock is wrong.";
  return lock.spare_rows === 0 ? "The lock's storage is full." : null;
}
