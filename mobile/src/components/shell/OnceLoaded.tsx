import type { PropsWithChildren, ReactNode } from "react";
import { EmptyState, Loading } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { useLoaded } from "@/hooks/useLoaded";

interface Props extends PropsWithChildren {
  /** Follows "Loading". */
  what: string;
}

/** Goes round any claim that there is nothing: a new device knows that only from the server. */
export function OnceLoaded({ what, children }: Props): ReactNode {
  const client = useClient();
  const loaded = useLoaded();
  const stuck = useClientState((state) => state.connection === "offline" && !state.lastSyncAt);
  const sync = useAction(() => client.sync());

  if (loaded) return children;
  if (!stuck) return <Loading label={`Loading ${what}…`} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={`Could not load ${what}`}
      message="This device cannot reach the server. It keeps trying."
      action={{ label: "Try again", busy: sync.busy, onPress: sync.run }}
    />
  );
}
