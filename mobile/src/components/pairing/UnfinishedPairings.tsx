import type { UnfinishedPairing } from "@smartlock/client";
import { MATTER_ID_PREFIX } from "@smartlock/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner, Button } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";

interface Props {
  onPairAgain: (hardwareId: string) => void;
}

export function UnfinishedPairings({ onPairAgain }: Props): ReactElement {
  const pairings = useClientState((state) => state.unfinishedPairings);
  return (
    <>
      {pairings.map((pairing) => (
        <Notice key={pairing.id} pairing={pairing} onPairAgain={onPairAgain} />
      ))}
    </>
  );
}

function Notice({ pairing, onPairAgain }: Props & { pairing: UnfinishedPairing }): ReactElement {
  const client = useClient();
  const { id, name, hardware_id, replaces } = pairing;
  const pairable = useClientState(({ nearby }) => nearby.get(hardware_id)?.setup ?? false);
  const dismiss = useAction(() => client.pairing.dismiss(id));
  const advice = hardware_id.startsWith(MATTER_ID_PREFIX)
    ? `In Add lock, choose “A Matter lock”, and then ${hardware_id}.`
    : `Stand next to ${hardware_id} with Bluetooth on, and the app will pick up where it stopped.`;
  const replacedId = useClientState(({ locks }) =>
    locks.get(replaces ?? "")?.replacement === hardware_id ? replaces : undefined
  );
  const pairAgain = (): void =>
    replacedId
      ? router.push({ pathname: "/lock/[id]/replace", params: { id: replacedId, by: hardware_id } })
      : onPairAgain(hardware_id);

  return (
    <Banner
      tone="warning"
      icon="bluetooth"
      title={`${replacedId ? "Replacing" : "Pairing"} “${name}” did not finish`}
      message={pairable ? `${hardware_id} is nearby and ready to be paired again.` : advice}
      action={pairable ? { label: "Pair again", onPress: pairAgain } : undefined}
      onDismiss={replacedId ? undefined : dismiss.run}
    >
      {replacedId ? (
        <Button label="Keep the old lock" variant="outline" compact onPress={dismiss.run} />
      ) : null}
    </Banner>
  );
}
