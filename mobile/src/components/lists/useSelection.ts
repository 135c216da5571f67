import { useState } from "react";
import { useAndroidBack } from "@/components/ui/useAndroidBack";

export interface Selection {
  active: boolean;
  ids: string[];
  has: (id: string) => boolean;
  hasAll: (ids: readonly string[]) => boolean;
  /** Selects these rows, or deselects them if all are selected. It also starts selecting. */
  toggle: (ids: readonly string[]) => void;
  end: () => void;
}

export function useSelection(): Selection {
  const [picked, setPicked] = useState<ReadonlySet<string> | null>(null);
  const active = picked !== null;
  const has = (id: string): boolean => picked?.has(id) ?? false;

  useAndroidBack(active ? () => setPicked(null) : null);

  function toggle(ids: readonly string[]): void {
    setPicked((was) => {
      const now = new Set(was);
      const whole = ids.every((id) => now.has(id));
      for (const id of ids) now[whole ? "delete" : "add"](id);
      return now;
    });
  }

  return {
    active,
    ids: [...(picked ?? [])],
    has,
    hasAll: (ids) => ids.length > 0 && ids.every(has),
    toggle,
    end: () => setPicked(null),
  };
}
