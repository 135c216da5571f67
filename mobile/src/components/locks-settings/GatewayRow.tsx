import type { LockView } from "@smartlock/client";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, ListRow, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";

export function GatewayRow({ lock }: { lock: LockView }): ReactElement {
  const { gateways } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const gateway = useClientState((state) =>
    state.gateways.find(({ id }) => id === lock.gateway_id)
  );
  const unlink = useAction(async (gatewayId: string) => {
    const sure = await confirm({
      title: "Unlink the gateway?",
      message: `Unlocking ${lock.name}, changing who can enter and reading its log will need a phone at the door.`,
      confirmLabel: "Unlink",
      danger: true,
    });
    if (!sure) return;
    await gateways.unlink(gatewayId, [lock.id]);
    toast("Gateway unlinked");
  });

  return (
    <ListRow
      icon="wifi"
      label={gateway ? "Gateway" : "Link gateway"}
      detail={gateway ? gateway.name : "Unlock and change access from anywhere"}
      onPress={() => router.push(`/lock/${lock.id}/gateway`)}
      trailing={
        gateway && (
          <Button
            label="Unlink"
            variant="outline"
            compact
            busy={unlink.busy}
            onPress={() => unlink.run(gateway.id)}
          />
        )
      }
    />
  );
}
