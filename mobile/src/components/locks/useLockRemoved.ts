import { useEffect } from "react";
import { useClient } from "@/hooks/useClient";
import { showToast } from "@/stores/overlayStore";

/** Says so when the lock that is on show confirms its removal, which may be long after the tap. */
export function useLockRemoved(lockId: string, onRemoved?: () => void): void {
  const { store } = useClient();
  useEffect(
    () =>
      store.subscribe((state, before) => {
        const lock = before.locks.get(lockId);
        if (!lock?.removing || state.locks.has(lockId) || state.phase !== "ready") return;
        showToast(`${lock.name} was removed`);
        onRemoved?.();
      }),
    [store, lockId, onRemoved]
  );
}
