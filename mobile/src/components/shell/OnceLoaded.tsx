import type { ClientState } from "@smartlock/client";
import type { PropsWithChildren, ReactNode } from "react";
import { EmptyState, Loading } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { useLoaded } from "@/hooks/useLoaded";

const OBSTACLES: Partial<Record<ClientState["connection"], string>> = {
  offline: "This device cannot reach the server. It keeps trying.",
  incompatible: "The server sent data that this app cannot read. Update both.",
  storage_full: "This device's storage is full. Free some space.",
};

interface Props extends PropsWithChildren {
  /** Completes the text "Loading …". */
  what: string;
}

/** Wraps an empty state, and shows a spinner instead until the first download has finished. */
export function OnceLoaded({ what, children }: Props): ReactNode {
  const client = useClient();
  const loaded = useLoaded();
  const obstacle = useClientState((state) => !state.lastSyncAt && OBSTACLES[state.connection]);
  const sync = useAction(() => client.sync());

  if (loaded) return children;
  if (!obstacle) return <Loading label={`Loading ${what}…`} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={`Could not load ${what}`}
      message={obstacle}
      action={{ label: "Try again", busy: sync.busy, onPress: sync.run }}
    />
  );
}
