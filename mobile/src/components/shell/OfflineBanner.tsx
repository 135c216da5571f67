import { OFFLINE_BANNER } from "@smartlock/client";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

export function OfflineBanner(): ReactElement | null {
  const offline = useClientState(
    (state) => state.connection === "offline" && state.lastSyncAt !== null
  );
  return offline ? <Banner tone="warning" icon="cloud-offline" message={OFFLINE_BANNER} /> : null;
}
