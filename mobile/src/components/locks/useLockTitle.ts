import { UNGROUPED } from "@smartlock/domain";
import { useClientState } from "@/hooks/useClient";

/** The header of a lock's page, or undefined if the lock is not in the account. */
export function useLockTitle(lockId: string): { title: string; subtitle: string } | undefined {
  return useClientState(({ locks }) => {
    const lock = locks.get(lockId);
    return (
      lock && { title: lock.name, subtitle: `${lock.group ?? UNGROUPED} · ${lock.hardware_id}` }
    );
  });
}
