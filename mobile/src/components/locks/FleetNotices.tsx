import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { UnfinishedPairings } from "@/components/pairing/UnfinishedPairings";
import { RecoveryKeyOffer } from "@/components/settings/RecoveryKeyOffer";
import { IncomingTransfers } from "@/components/transfers/IncomingTransfers";

export function FleetNotices(): ReactElement {
  const router = useRouter();
  return (
    <>
      <IncomingTransfers />
      <UnfinishedPairings
        onPairAgain={(lock) => router.push({ pathname: "/add-lock", params: { lock } })}
      />
      <RecoveryKeyOffer />
    </>
  );
}
