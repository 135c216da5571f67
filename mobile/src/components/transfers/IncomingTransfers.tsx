import { compareNames, type Transfer } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { listNames } from "@/components/people/peopleWords";
import { Banner, Button, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useBlockOwner } from "@/hooks/useBlockOwner";
import { useClient } from "@/hooks/useClient";
import { firstDeadline, transferSubject } from "./transferWords";

/** Everything that one sender offers, answered together unless the user asks otherwise. */
export function IncomingTransfers({ offers }: { offers: Transfer[] }): ReactElement {
  const [apart, setApart] = useState(false);
  if (!apart) return <Offer offers={offers} onSplit={() => setApart(true)} />;
  return (
    <>
      {[...offers]
        .sort((a, b) => compareNames(a.lock_name, b.lock_name))
        .map((offer) => (
          <Offer key={offer.id} offers={[offer]} />
        ))}
    </>
  );
}

function Offer({ offers, onSplit }: { offers: Transfer[]; onSplit?: () => void }): ReactElement {
  const { transfers, blocks } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const many = offers.length > 1;
  const subject = transferSubject(offers);
  const sender = offers[0]?.from_email;

  const accept = useAction(async () => {
    for (const { id } of offers) await transfers.accept(id);
    toast(`${subject} ${many ? "are" : "is"} now yours`);
  });
  const decline = useAction(async () => {
    const sure = await confirm({
      title: `Decline ${subject}?`,
      message: `${many ? "The locks stay" : "The lock stays"} with ${sender}.`,
      confirmLabel: "Decline",
      danger: true,
    });
    if (sure) for (const { id } of offers) await transfers.decline(id);
  });
  const block = useBlockOwner(sender!, () => blocks.blockSenderOf(offers[0]!.id));
  const busy = accept.busy || decline.busy || block.busy;
  const what = many
    ? `${listNames(offers.map(({ lock_name }) => lock_name))} to you, with their people and logs`
    : "this lock to you, with its people and its log";

  return (
    <Banner
      icon="swap-horizontal"
      title={`Take over ${subject}?`}
      message={`${sender} wants to transfer ${what}. Answer by ${firstDeadline(offers)}.`}
    >
      <Button
        label="Accept"
        spokenLabel={`Accept ${subject}`}
        compact
        busy={accept.busy}
        disabled={busy}
        onPress={accept.run}
      />
      <Button
        label="Decline"
        spokenLabel={`Decline ${subject}`}
        variant="outline"
        compact
        disabled={busy}
        onPress={decline.run}
      />
      <Button
        label="Block"
        spokenLabel={`Block ${sender}`}
        variant="quiet"
        compact
        disabled={busy}
        onPress={block.run}
      />
      {many && onSplit && (
        <Button
          label="Answer one by one"
          variant="quiet"
          compact
          disabled={busy}
          onPress={onSplit}
        />
      )}
    </Banner>
  );
}
