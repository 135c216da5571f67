import type { GroupDifference } from "@smartlock/client";
import { uniq } from "es-toolkit";
import { changePeople } from "@/components/grants/outcome";
import { useToast } from "@/components/ui";
import { useAction, type Action } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

type Decision = [differences: GroupDifference[], applies: (one: GroupDifference) => boolean];

/** Differences that are not applied are left as they are, and not asked about again. */
export function useSettleAccess(): Action<Decision> {
  const client = useClient();
  const toast = useToast();
  return useAction<Decision>(async (differences, applies) => {
    const decisions = differences.map((one) => ({ ...one, apply: applies(one) }));
    const personIds = uniq(differences.filter(applies).map(({ person_id }) => person_id));
    const settle = (): Promise<unknown> => client.groups.settleAccess(decisions);
    if (personIds.length > 0)
      return changePeople(client, personIds, { title: "Group access" }, settle);
    await settle();
    toast("Everyone’s access stays as it is");
  });
}
