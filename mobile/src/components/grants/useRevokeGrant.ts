import type { GrantView } from "@smartlock/client";
import { useConfirm, useToast } from "@/components/ui";
import { useAction, type Action } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { awaitLock } from "./awaitLock";

/** Asks, revokes, and then says whether the lock has confirmed it. */
export function useRevokeGrant(): Action<[grant: GrantView]> {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();

  async function announce(grantId: string, lockName: string): Promise<void> {
    const grant = await awaitLock(client, grantId);
    if (grant?.status.kind === "removed")
      toast(`${grant.holder_name} can no longer open ${lockName}`);
    else if (grant?.past) toast(`Revoked. ${grant.status.detail}`);
    else if (grant) toast(grant.status.detail ?? grant.status.label, { tone: "warning" });
  }

  return useAction(async (grant: GrantView) => {
    const lockName = client.store.getState().locks.get(grant.lock_id)?.name ?? "this lock";
    const sure = await confirm({
      title: "Revoke access?",
      message: `${grant.holder_name} loses access to ${lockName} as soon as the lock syncs. This cannot be undone.`,
      confirmLabel: "Revoke",
      danger: true,
    });
    if (!sure) return;
    await client.grants.revoke([grant.id]);
    void announce(grant.id, lockName);
  });
}
