import { UNGROUPED } from "@smartlock/domain";
import { groupBy } from "es-toolkit";
import { useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { reviewGroupAccess } from "./groupReview";

/** Moves locks, and offers to put each back where it was. Resolves to whether it worked. */
export function useMoveLocks(): (lockIds: string[], groupId: string | null) => Promise<boolean> {
  const client = useClient();
  const toast = useToast();

  const undo = useAction(async (origins: Record<string, string[]>) => {
    for (const [groupId, ids] of Object.entries(origins)) {
      await client.locks.move(ids, groupId || null);
    }
    reviewGroupAccess(client.store.getState(), Object.values(origins).flat());
  });

  return useAction(async (lockIds: string[], groupId: string | null) => {
    const { locks, groups } = client.store.getState();
    const origins = groupBy(lockIds, (id) => locks.get(id)?.group_id ?? "");
    await client.locks.move(lockIds, groupId);
    const name = groups.find(({ id }) => id === groupId)?.name ?? UNGROUPED;
    toast(`Moved ${countOf(lockIds.length, "lock")} to ${name}`, {
      afterDialogs: true,
      action: { label: "Undo", onPress: () => void undo.run(origins) },
    });
    reviewGroupAccess(client.store.getState(), lockIds);
  }).run;
}
