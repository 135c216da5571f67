/** When a lock can be relied on to take an instant code that it has not heard of. */
import { ALWAYS, isClockWrong, isKnownZone, type Schedule } from "../rules";
import { lockCan } from "./capabilities";
import type { DoorValues } from "./earlierValues";
import type { GrantIntent, InstantOrigin } from "./grant";
import { isReset, type LockIntent, type LockKeys, type LockStatus } from "./lock";
import { lockdownState } from "./lockdown";
import type { SettingsField } from "./settings";
import { ZERO_STAMP } from "./stamp";

type KnownLock = LockIntent & LockKeys & LockStatus;

const UNCONFIRMED = {
  instant_codes: "that instant codes are on",
  time_zone: "its time zone",
  check_in: "its check-in time",
  check_out: "its check-out time",
} satisfies Partial<Record<SettingsField, string>>;

/** The settings by which a lock reads an instant code. */
export function instantSettings(forStay: boolean): (keyof typeof UNCONFIRMED)[] {
  return ["instant_codes", "time_zone", ...(forStay ? (["check_in", "check_out"] as const) : [])];
}

export const TRANSFER_OBSTACLE = "The lock is being transferred, which will change its key.";

/** Why no instant code may be issued for this lock now, or null. Phone and server both ask. */
export function instantCodeObstacle(lock: KnownLock, forStay: boolean): string | null {
  if (isReset(lock)) return "The lock was reset, and must be paired again.";
  if (lock.removing) return "The lock is being removed.";
  if (!lockCan(lock, "instant")) return "This lock does not take instant codes.";
  if (!lock.instant_codes) return "Instant codes are switched off in the lock's settings.";
  if (lockdownState(lock) !== "off")
    return "The lock is in lockdown, or has not confirmed its end.";
  if (!lock.admin_key_enc) return TRANSFER_OBSTACLE;
  if (lock.door_key_id !== lock.key_id) return "The lock has not confirmed its new key.";
  const waiting = instantSettings(forStay).find(
    (name) => lock.settings_held?.[name] !== lock.stamps[name]
  );
  if (waiting) return `The lock has not confirmed ${UNCONFIRMED[waiting]}.`;
  if (!isKnownZone(lock.time_zone)) return "The lock's time zone is not known to this version.";
  if (lock.clock_lost) return "The lock has lost its clock.";
  if (isClockWrong(lock)) return "The lock's clock is wrong.";
  return null;
}

/** Why a code that has not been typed yet no longer works as issued, or null if it still does. */
export function unusedCodeObstacle(issued: InstantOrigin, lock: KnownLock): string | null {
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

/** What the lock makes of a grant's instant code. Null once it has confirmed the grant itself. */
export function issuedValues({
  instant,
  earlier,
}: GrantIntent): (Schedule & Pick<DoorValues, "code_enc">) | null {
  if (!instant) return null;
  const [pin, schedule] = ["pin", "schedule"].map(
    (name) => earlier?.find(({ field, stamp }) => field === name && stamp === ZERO_STAMP)?.values
  );
  return pin?.code_enc && schedule ? { ...ALWAYS, ...schedule, code_enc: pin.code_enc } : null;
}

/** The grant's times are those of its instant code, and so nobody's choice. */
export function hasTimesOfCode({
  instant,
  valid_from,
  valid_to,
}: Pick<GrantIntent, "instant" | "valid_from" | "valid_to">): boolean {
  return instant?.valid_from === valid_from && instant.valid_to === valid_to;
}
