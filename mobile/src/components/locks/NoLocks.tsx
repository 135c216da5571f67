import type { ReactElement } from "react";
import { EmptyState, Loading } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";

/** Says that the account has no locks only once the server has said so. */
export function NoLocks({ searching }: { searching: boolean }): ReactElement {
  const client = useClient();
  const fetched = useClientState((state) => state.lastSyncAt !== null);
  const offline = useClientState((state) => state.connection === "offline");
  const sync = useAction(() => client.sync());

  if (searching) {
    return (
      <EmptyState
        icon="search"
        title="No locks match"
        message="Search by a lock’s name, its group, its hardware ID or a person who has access."
      />
    );
  }
  if (fetched) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="No locks yet. Add your first lock."
        message="Stand next to the lock and tap +."
      />
    );
  }
  if (!offline) return <Loading label="Loading your locks…" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Your locks have not loaded yet"
      message="They appear once this device reaches the server. You can add a lock meanwhile."
      action={{ label: "Try again", busy: sync.busy, onPress: sync.run }}
    />
  );
}
