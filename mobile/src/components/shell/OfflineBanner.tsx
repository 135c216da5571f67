import { INCOMPATIBLE_BANNER, OFFLINE_BANNER, STORAGE_FULL_BANNER } from "@smartlock/client";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

export function OfflineBanner(): ReactElement | null {
  const connection = useClientState((state) => state.lastSyncAt !== null && state.connection);
  const clockWarning = useClientState((state) => state.clockWarning);
  if (connection === "storage_full") return <Banner tone="warning" message={STORAGE_FULL_BANNER} />;
  if (connection === "incompatible") return <Banner tone="warning" message={INCOMPATIBLE_BANNER} />;
  if (connection === "online" && clockWarning)
    return <Banner tone="warning" icon="time" message={clockWarning} />;
  if (connection !== "offline") return null;
  return <Banner tone="warning" icon="cloud-offline" message={OFFLINE_BANNER} />;
}
