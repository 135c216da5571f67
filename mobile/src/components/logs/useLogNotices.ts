import { describeLogGap, describeLostPeriods, loggedLocks, type LockView } from "@smartlock/client";
import type { LogFilter, RemovedLock } from "@smartlock/domain";
import { useMemo } from "react";
import { usePacedFleet } from "@/components/people/usePacedFleet";

interface LogNotices {
  /** Sentences on what the log may lack. */
  gaps: string[];
  /** The locks whose keypads are shut. */
  shut: LockView[];
}

export function useLogNotices(
  filter: LogFilter,
  removed: readonly RemovedLock[],
  timeZone: string
): LogNotices {
  const fleet = usePacedFleet();
  return useMemo(() => {
    const locks = [...loggedLocks(fleet, removed, filter).values()];
    const lost = filter.lock_id ? locks.flatMap((lock) => describeLostPeriods(lock, filter)) : [];
    return {
      gaps: [describeLogGap(locks, filter, timeZone) ?? [], lost].flat(),
      shut: locks.filter((lock) => "live" in lock).filter((lock) => lock.lockout_until !== null),
    };
  }, [fleet, removed, filter, timeZone]);
}
