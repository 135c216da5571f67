import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { ContestedNames } from "@/components/groups/ContestedNames";
import { UnfinishedRounds } from "@/components/helpers/RoundCard";
import { LockdownNotice } from "@/components/lockdown/LockdownNotice";
import { LostPhoneNotice } from "@/components/settings/lost-phone/LostPhoneNotice";
import { UnfinishedPairings } from "@/components/pairing/UnfinishedPairings";
import { OpenTransfers } from "@/components/transfers/OpenTransfers";
import { BluetoothOffer } from "@/components/unlock/BluetoothNotice";
import { useClientState } from "@/hooks/useClient";
import { setPreferences, usePreferences } from "@/stores/preferences";

const BLUETOOTH_OFFER = "bluetooth";

export function FleetNotices(): ReactElement {
  const router = useRouter();
  return (
    <>
      <LockdownNotice />
      <FleetBluetoothOffer />
      <LostPhoneNotice />
      <OpenTransfers />
      <ContestedNames />
      <UnfinishedRounds />
      <UnfinishedPairings
        onPairAgain={(lock) => router.push({ pathname: "/add-lock", params: { lock } })}
      />
    </>
  );
}

/** Pairing asks for Bluetooth, but a device that only signs in has never been asked. */
function FleetBluetoothOffer(): ReactElement | null {
  const isOfUse = useClientState(({ locks }) => [...locks.values()].some(({ hub }) => !hub));
  const dismissed = usePreferences((preferences) => preferences.dismissed);
  if (!isOfUse || dismissed.includes(BLUETOOTH_OFFER)) return null;
  return (
    <BluetoothOffer
      purpose="to open and update the locks near you"
      onDismiss={() => setPreferences({ dismissed: [...dismissed, BLUETOOTH_OFFER] })}
    />
  );
}
