import type { Transfer } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Banner, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { firstDeadline, transferSubject } from "./transferWords";

/** Offers to one recipient. */
export function PendingTransfer({ offers }: { offers: Transfer[] }): ReactElement {
  const { transfers } = useClient();
  const toast = useToast();
  const cancel = useAction(async () => {
    for (const { id } of offers) await transfers.cancel(id);
    toast("Transfer cancelled");
  });
  const yours = `${transferSubject(offers)} ${offers.length > 1 ? "are" : "is"} yours`;
  return (
    <Banner
      icon="swap-horizontal"
      title="Transfer pending"
      message={`${yours} until ${offers[0]?.to_email} accepts. The offer ends on ${firstDeadline(offers)}.`}
      action={{ label: "Cancel transfer", busy: cancel.busy, onPress: cancel.run }}
    />
  );
}
