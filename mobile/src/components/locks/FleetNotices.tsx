import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { UnfinishedPairings } from "@/components/pairing/UnfinishedPairings";
import { OpenTransfers } from "@/components/transfers/OpenTransfers";

export function FleetNotices(): ReactElement {
  const router = useRouter();
  return (
    <>
      <OpenTransfers />
      <UnfinishedPairings
        onPairAgain={(lock) => router.push({ pathname: "/add-lock", params: { lock } })}
      />
    </>
  );
}
