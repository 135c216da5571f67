import { useState, type ReactElement } from "react";
import { useClientState } from "@/hooks/useClient";
import { CodeStep } from "./CodeStep";
import { LinkHubStep } from "./LinkHubStep";

interface Props {
  onFound: (hardwareId: string, hubId: string) => void;
  onBack: () => void;
}

/** Finds a Matter lock through a hub, which is linked first if there is none. */
export function MatterSteps({ onFound, onBack }: Props): ReactElement {
  const hubs = useClientState(({ gateways }) => gateways.filter(({ hub_key_enc }) => hub_key_enc));
  const [chosenId, setChosenId] = useState<string>();
  const [linking, setLinking] = useState(false);
  const hub = hubs.find(({ id }) => id === chosenId) ?? hubs[0];

  if (linking || !hub) {
    return (
      <LinkHubStep
        onBack={hub ? () => setLinking(false) : onBack}
        onLinked={(id) => {
          setChosenId(id);
          setLinking(false);
        }}
      />
    );
  }
  return (
    <CodeStep
      hubs={hubs}
      hub={hub}
      onChoose={setChosenId}
      onLinkAnother={() => setLinking(true)}
      onFound={(hardwareId) => onFound(hardwareId, hub.id)}
      onBack={onBack}
    />
  );
}
