import { useConfirm, useToast } from "@/stores/overlayStore";
import { useAction, type Action } from "./useAction";

export function useBlockOwner(name: string, block: () => Promise<void>): Action<[]> {
  const confirm = useConfirm();
  const toast = useToast();
  return useAction(async () => {
    const sure = await confirm({
      title: `Block ${name}?`,
      message:
        "All their doors go from your app, and they cannot send you more or offer you a lock. You can unblock them in Settings.",
      confirmLabel: "Block",
      danger: true,
    });
    if (!sure) return;
    await block();
    toast(`${name} is blocked`);
  });
}
