import { lockByHardwareId } from "@smartlock/client";
import { useEffect, useState, type ReactElement } from "react";
import { Button } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { reportError } from "@/platform/crashReports";
import { MatterSteps } from "./matter/MatterSteps";
import { NameStep } from "./NameStep";
import { PairingProgress } from "./PairingProgress";
import { ScanStep } from "./ScanStep";
import { usePairing } from "./usePairing";

/** With a `hardwareId`, it starts at the form for that lock. */
export function AddLock({ hardwareId }: { hardwareId?: string }): ReactElement {
  const client = useClient();
  const [picked, setPicked] = useState(hardwareId);
  const [hubId, setHubId] = useState(() => {
    const known = lockByHardwareId(client.store.getState().locks, hardwareId ?? "");
    return (known?.hub && known.gateway_id) ?? undefined;
  });
  const [isMatter, setIsMatter] = useState(false);
  const pairing = usePairing(picked ?? "", hubId);

  function pick(id: string, hub?: string): void {
    setPicked(id);
    setHubId(hub);
  }

  useEffect(() => {
    if (client.store.getState().radio !== "permission_needed") return;
    client.pairing.requestBluetooth().catch(reportError);
  }, [client]);

  if (pairing.step)
    return (
      <PairingProgress
        title="Add lock"
        name={pairing.draft.name}
        step={pairing.step}
        onStop={pairing.stop}
        viaHub={hubId !== undefined}
      />
    );
  if (!picked && isMatter) return <MatterSteps onFound={pick} onBack={() => setIsMatter(false)} />;
  if (!picked)
    return (
      <ScanStep
        title="Add lock"
        heading="Choose your lock"
        onPick={pick}
        footer={
          <Button
            label="A Matter lock"
            icon="git-network"
            variant="outline"
            onPress={() => setIsMatter(true)}
          />
        }
      />
    );
  return (
    <NameStep
      hardwareId={picked}
      viaHub={hubId !== undefined}
      pairing={pairing}
      onChooseAnother={() => {
        pairing.clearError();
        setPicked(undefined);
      }}
    />
  );
}
