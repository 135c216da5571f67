import { firstFew, formatDoorTime, type LogFilter } from "@smartlock/domain";
import { sortBy } from "es-toolkit";
import type { LockView } from "../views/state";

const NAMES_SHOWN = 3;

/** Up to when the log of these locks is complete; null if it lacks nothing that the filter asks for. */
export function describeLogGap(
  locks: LockView[],
  { to = Infinity }: LogFilter,
  timeZone: string
): string | null {
  const behind = sortBy(
    locks.filter(({ live, synced_at }) => synced_at === null || (!live && synced_at < to)),
    [({ synced_at }) => synced_at ?? 0]
  );
  const [oldest] = behind;
  if (!oldest) return null;
  const extent =
    oldest.synced_at === null
      ? "It is not known how far this log is complete."
      : `Complete up to ${formatDoorTime(oldest.synced_at, timeZone)}.`;
  if (locks.length === 1) return `${extent} Anything later appears when the lock next syncs.`;
  const names = firstFew(
    behind.map(({ name }) => name),
    NAMES_SHOWN
  );
  return `${extent} Anything later at ${names} appears after a sync.`;
}
