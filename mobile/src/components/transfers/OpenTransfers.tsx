import type { Transfer } from "@smartlock/domain";
import { groupBy, partition } from "es-toolkit";
import type { ReactElement } from "react";
import { useClientState } from "@/hooks/useClient";
import { EndedTransfers } from "./EndedTransfers";
import { IncomingTransfers } from "./IncomingTransfers";
import { PendingTransfer } from "./PendingTransfer";

function byParty(transfers: Transfer[], party: "from_email" | "to_email"): [string, Transfer[]][] {
  return Object.entries(groupBy(transfers, (transfer) => transfer[party]));
}

/** One banner for each person whom the account is taking locks from or handing locks to. */
export function OpenTransfers(): ReactElement {
  const transfers = useClientState((state) => state.transfers);
  const email = useClientState(({ account }) => account?.email);
  const [incoming, outgoing] = partition(transfers, ({ to_email }) => to_email === email);
  return (
    <>
      <EndedTransfers />
      {byParty(incoming, "from_email").map(([sender, offers]) => (
        <IncomingTransfers key={sender} offers={offers} />
      ))}
      {byParty(outgoing, "to_email").map(([recipient, offers]) => (
        <PendingTransfer key={recipient} offers={offers} />
      ))}
    </>
  );
}
