import { useEffect, useState, type ReactElement } from "react";
import { useClient } from "@/hooks/useClient";
import { reportError } from "@/platform/crashReports";
import { NameStep } from "./NameStep";
import { PairingProgress } from "./PairingProgress";
import { ScanStep } from "./ScanStep";
import { usePairing } from "./usePairing";

/** With a `hardwareId`, it starts at the form for that lock. */
export function AddLock({ hardwareId }: { hardwareId?: string }): ReactElement {
  const client = useClient();
  const [picked, setPicked] = useState(hardwareId);
  const pairing = usePairing(picked ?? "");

  useEffect(() => {
    if (client.store.getState().radio !== "permission_needed") return;
    client.pairing.requestBluetooth().catch(reportError);
  }, [client]);

  if (pairing.step) return <PairingProgress name={pairing.draft.name} step={pairing.step} />;
  if (!picked) return <ScanStep onPick={setPicked} />;
  return (
    <NameStep
      hardwareId={picked}
      pairing={pairing}
      onChooseAnother={() => {
        pairing.clearError();
        setPicked(undefined);
      }}
    />
  );
}
