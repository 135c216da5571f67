import type { Transfer } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Banner, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { transferDeadline } from "./transferWords";

export function PendingTransfer({ transfer }: { transfer: Transfer }): ReactElement {
  const { transfers } = useClient();
  const toast = useToast();
  const cancel = useAction(async () => {
    await transfers.cancel(transfer.id);
    toast("Transfer cancelled");
  });
  return (
    <Banner
      icon="swap-horizontal"
      title="Transfer pending"
      message={`The lock is yours until ${transfer.to_email} accepts. The offer ends on ${transferDeadline(transfer)}.`}
      action={{ label: "Cancel transfer", busy: cancel.busy, onPress: cancel.run }}
    />
  );
}
