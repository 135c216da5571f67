import type { RemovedLock } from "@smartlock/domain";
import { useEffect, useState } from "react";
import { asRefusal } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";

/** Empty until the server has answered. It is asked again whenever a lock may have gone. */
export function useRemovedLocks(wanted: boolean): readonly RemovedLock[] {
  const { logs } = useClient();
  const [removed, setRemoved] = useState<RemovedLock[]>([]);
  const [isInSync, lockCount] = useClientState(
    ({ connection, unsent, locks }) =>
      [connection === "online" && unsent === 0, locks.size] as const
  );
  useEffect(() => {
    if (wanted && isInSync) logs.removedLocks().then(setRemoved, asRefusal);
  }, [logs, wanted, isInSync, lockCount]);
  return removed;
}
