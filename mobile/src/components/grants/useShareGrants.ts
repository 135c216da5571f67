import { useConfirm } from "@/components/ui";
import { useAction, type Action } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { ownerAllows } from "@/platform/ownerCheck";
import { shareMessage } from "@/platform/share";
import { entrancesOnlyFor } from "./otherDoors";

/** Opens the share sheet with one message for one person's grants, and their entrances. */
export function useShareGrants(): Action<[grantIds: string[]]> {
  const { grants, store } = useClient();
  const confirm = useConfirm();
  return useAction(async (chosenIds: string[]) => {
    const [only, ...more] = chosenIds.flatMap((id) => grants.find(id) ?? []);
    const entrances = only && more.length === 0 ? entrancesOnlyFor(store.getState(), only) : [];
    const grantIds = [...chosenIds, ...entrances.map(({ id }) => id)];
    const { text, warning } = grants.shareMessage(grantIds);
    if (warning) {
      const question = { title: "Share it now?", message: warning, confirmLabel: "Share anyway" };
      if (!(await confirm({ ...question, cancelLabel: "Not yet" }))) return;
    }
    if (!(await ownerAllows("Share this access"))) return;
    const contact = grantIds.map((id) => grants.find(id)?.contact).find(Boolean);
    if (await shareMessage(text, contact)) await grants.markShared(grantIds);
  });
}
