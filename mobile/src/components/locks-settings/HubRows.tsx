import type { LockView } from "@smartlock/client";
import { NOT_CERTIFIED, type HubStatus } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Divider, ListRow } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

export function HubRows({ lock, status }: { lock: LockView; status: HubStatus }): ReactElement {
  const name = useClientState(
    ({ gateways }) => gateways.find(({ id }) => id === lock.gateway_id)?.name
  );
  return (
    <>
      <ListRow
        icon="git-network"
        label={`Hub: ${name ?? status.hardware_id}`}
        detail="It puts each PIN on the lock when its time starts, and takes it off when that ends. Keep it running."
      />
      <Divider />
      <ListRow
        icon={status.certified ? "shield-checkmark" : "alert-circle"}
        tone={status.certified ? undefined : "warning"}
        label={status.model || "Matter lock"}
        detail={status.certified ? "Certified for Matter" : NOT_CERTIFIED}
      />
    </>
  );
}
