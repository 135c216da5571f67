import { useState } from "react";
import { useAndroidBack } from "@/components/ui/useAndroidBack";
import { useClientState } from "@/hooks/useClient";

export interface LockSelection {
  active: boolean;
  ids: string[];
  has: (lockId: string) => boolean;
  hasAll: (lockIds: readonly string[]) => boolean;
  /** Selects these locks, or deselects them if all are selected. It also starts selecting. */
  toggle: (lockIds: readonly string[]) => void;
  end: () => void;
}

export function useLockSelection(): LockSelection {
  const [picked, setPicked] = useState<ReadonlySet<string> | null>(null);
  const active = picked !== null;
  // A lock can leave the account while it is selected.
  const ids = useClientState(({ locks }) => [...(picked ?? [])].filter((id) => locks.has(id)));
  const has = (lockId: string): boolean => picked?.has(lockId) ?? false;

  useAndroidBack(active ? () => setPicked(null) : null);

  function toggle(lockIds: readonly string[]): void {
    setPicked((was) => {
      const now = new Set(was);
      const whole = lockIds.every((id) => now.has(id));
      for (const id of lockIds) now[whole ? "delete" : "add"](id);
      return now;
    });
  }

  return {
    active,
    ids,
    has,
    hasAll: (lockIds) => lockIds.length > 0 && lockIds.every(has),
    toggle,
    end: () => setPicked(null),
  };
}
