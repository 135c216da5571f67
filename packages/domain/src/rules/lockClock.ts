import { MINUTE_MS } from "./calendar";
import { count } from "./words";

interface ClockReading {
  clock_error_minutes: number;
}

/** A clock that is any whole minute out is corrected. From this many, the owner is told. */
const WRONG_FROM_MINUTES = 2;

/** Rounding hides the seconds that a report takes to arrive. Adding zero turns -0 into 0. */
export function clockErrorMinutes(lockTime: number, trueTime: number): number {
  return Math.round((lockTime - trueTime) / MINUTE_MS) + 0;
}

export function isClockWrong({ clock_error_minutes }: ClockReading): boolean {
  return Math.abs(clock_error_minutes) >= WRONG_FROM_MINUTES;
}

/** What the lock's clock reads at `now`, if it is as far out as when it was last read. */
export function lockTimeAt(lock: ClockReading, now: number): number {
  return isClockWrong(lock) ? now + lock.clock_error_minutes * MINUTE_MS : now;
}

function roughDuration(minutes: number): string {
  if (minutes < 120) return count(minutes, "minute");
  const hours = Math.round(minutes / 60);
  return hours < 48 ? count(hours, "hour") : count(Math.round(hours / 24), "day");
}

/** "72 minutes fast", "30 days slow". */
export function describeClockError({ clock_error_minutes: minutes }: ClockReading): string {
  return `${roughDuration(Math.abs(minutes))} ${minutes > 0 ? "fast" : "slow"}`;
}

export function needsClockSet(lock: { clock_lost: boolean; clock_error_minutes: number }): boolean {
  return lock.clock_lost || isClockWrong(lock);
}
