import { statusRank, type GrantView } from "@smartlock/client";
import { compact, minBy } from "es-toolkit";
import { useConfirm, useToast } from "@/components/ui";
import { useAction, type Action } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { awaitLock } from "./awaitLock";

/** For one person at one lock: asks, revokes, and then says whether the lock has confirmed it. */
export function useRevokeGrant(): Action<GrantView[]> {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();

  async function announce(grantIds: string[], lockName: string): Promise<void> {
    const answers = await Promise.all(grantIds.map((id) => awaitLock(client, id)));
    const grant = minBy(compact(answers), statusRank);
    if (grant?.status.kind === "removed")
      toast(`${grant.holder_name} can no longer open ${lockName}`);
    else if (grant?.past) toast(`Revoked. ${grant.status.detail}`);
    else if (grant) toast(grant.status.detail ?? grant.status.label, { tone: "warning" });
  }

  return useAction(async (...stays: GrantView[]) => {
    const [grant] = stays;
    if (!grant) return;
    const what = stays.length > 1 ? `${stays.length} stays at` : "access to";
    const lockName = client.store.getState().locks.get(grant.lock_id)?.name ?? "this lock";
    const sure = await confirm({
      title: "Revoke access?",
      message: `${grant.holder_name} loses ${what} ${lockName}. This cannot be undone.`,
      confirmLabel: "Revoke",
      danger: true,
    });
    if (!sure) return;
    const ids = stays.map(({ id }) => id);
    await client.grants.revoke(ids);
    void announce(ids, lockName);
  });
}
