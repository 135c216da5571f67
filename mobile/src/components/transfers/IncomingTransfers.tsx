import type { Transfer } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Banner, Button, Column, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { transferDeadline } from "./transferWords";

export function IncomingTransfers(): ReactElement | null {
  const incoming = useClientState(({ transfers, account }) =>
    transfers.filter((transfer) => transfer.to_email === account?.email)
  );
  if (incoming.length === 0) return null;
  return (
    <Column>
      {incoming.map((transfer) => (
        <Offer key={transfer.id} transfer={transfer} />
      ))}
    </Column>
  );
}

function Offer({ transfer }: { transfer: Transfer }): ReactElement {
  const { transfers } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const { id, lock_name: name, from_email: sender } = transfer;

  const accept = useAction(async () => {
    await transfers.accept(id);
    toast(`${name} is now yours`);
  });
  const decline = useAction(async () => {
    const sure = await confirm({
      title: `Decline ${name}?`,
      message: `The lock stays with ${sender}.`,
      confirmLabel: "Decline",
      danger: true,
    });
    if (sure) await transfers.decline(id);
  });

  return (
    <Banner
      icon="swap-horizontal"
      title={`Take over ${name}?`}
      message={`${sender} wants to transfer this lock to you, with its people and its log. Answer by ${transferDeadline(transfer)}.`}
    >
      <Button
        label="Accept"
        spokenLabel={`Accept ${name}`}
        compact
        busy={accept.busy}
        disabled={decline.busy}
        onPress={accept.run}
      />
      <Button
        label="Decline"
        spokenLabel={`Decline ${name}`}
        variant="outline"
        compact
        disabled={accept.busy || decline.busy}
        onPress={decline.run}
      />
    </Banner>
  );
}
