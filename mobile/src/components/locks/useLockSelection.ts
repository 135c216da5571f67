import { useSelection, type Selection } from "@/components/lists/useSelection";
import { useClientState } from "@/hooks/useClient";

export type LockSelection = Selection;

export function useLockSelection(): LockSelection {
  const selection = useSelection();
  // A lock can leave the account while it is selected.
  const ids = useClientState(({ locks }) => selection.ids.filter((id) => locks.has(id)));
  return { ...selection, ids };
}
