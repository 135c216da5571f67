import { useConfirm } from "@/components/ui";
import { useAction, type Action } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { ownerAllows } from "@/platform/ownerCheck";
import { shareMessage } from "@/platform/share";

/** Opens the share sheet with one message for one person's grants. */
export function useShareGrants(): Action<[grantIds: string[]]> {
  const { grants } = useClient();
  const confirm = useConfirm();
  return useAction(async (grantIds: string[]) => {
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
