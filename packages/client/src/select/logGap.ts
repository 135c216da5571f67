import { firstFew, formatDoorTime, type LogFilter } from "@smartlock/domain";
import { sortBy } from "es-toolkit";
import { byGroupAndName } from "../views/doorName";
import type { LockView } from "../views/state";
import type { LoggedLock } from "./loggedLocks";

const NAMES_SHOWN = 3;

/** Whether the lock may hold events, from before `to`, that have not been read. */
export function mayHaveUnreadEvents({ live, synced_at }: LockView, to = Infinity): boolean {
  return synced_at === null || (!live && synced_at < to);
}

/** Up to when the log of these locks is complete; null if it lacks nothing that the filter asks for. */
export function describeLogGap(
  locks: LoggedLock[],
  { to }: LogFilter,
  timeZone: string
): string | null {
  const behind = sortBy(
    locks.filter((lock) => "live" in lock).filter((lock) => mayHaveUnreadEvents(lock, to)),
    [({ synced_at }) => synced_at ?? 0]
  );
  const [oldest] = behind;
  if (!oldest) return null;
  const extent =
    oldest.synced_at === null
      ? "It is not known how far this log is complete."
      : `Complete up to ${formatDoorTime(oldest.synced_at, timeZone)}.`;
  if (locks.length === 1) return `${extent} Newer events may still be on the lock.`;
  const isOneGroup = locks.every(({ group }) => group === oldest.group);
  const names = firstFew(
    behind
      .sort(byGroupAndName)
      .map(({ name, group }) => (group && !isOneGroup ? `${name} (${group})` : name)),
    NAMES_SHOWN
  );
  return `${extent} Newer events may be waiting at ${names}.`;
}

/** A sentence for each period, within the filter's dates, whose events can never be read. */
export function describeLostPeriods(
  lock: LoggedLock,
  { from = 0, to = Infinity }: LogFilter
): string[] {
  const time = (instant: number): string => formatDoorTime(instant, lock.time_zone);
  return lock.log_gaps
    .filter((gap) => gap.to > from && gap.from < to)
    .map(
      (gap) =>
        `Events from ${time(gap.from)} to ${time(gap.to)} may be missing: the lock was ${gap.cause} before they were collected.`
    );
}
