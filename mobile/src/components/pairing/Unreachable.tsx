import { lockByHardwareId } from "@smartlock/client";
import { isReset } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { BluetoothNotice } from "@/components/unlock/BluetoothNotice";
import { useClientState } from "@/hooks/useClient";

interface Props {
  hardwareId: string;
  onChooseAnother: () => void;
}

/** Why the chosen lock cannot be paired at this moment. */
export function Unreachable({ hardwareId, onChooseAnother }: Props): ReactElement {
  const scanning = useClientState(({ radio }) => radio === "on");
  const inRange = useClientState(({ nearby }) => nearby.has(hardwareId));
  const known = useClientState(({ locks }) => lockByHardwareId(locks, hardwareId));
  const owned = known !== undefined && !isReset(known);
  const begun = useClientState(({ unfinishedPairings }) =>
    unfinishedPairings.some(({ hardware_id }) => hardware_id === hardwareId)
  );
  const another = { label: "Choose another lock", onPress: onChooseAnother };

  if (!scanning) return <BluetoothNotice purpose="to pair this lock" />;
  if (!inRange) {
    return (
      <Banner
        tone="warning"
        title={begun ? "The connection was lost" : "The lock is out of range"}
        message="Move closer to it. What you have entered is kept."
        action={another}
      />
    );
  }
  if (begun) {
    return <Banner title="Checking with the lock…" message="Stay next to it for a moment." />;
  }
  return (
    <Banner
      tone="danger"
      title={owned ? "This lock is already paired" : "Someone else has paired this lock"}
      message="To pair it here, reset it and press the button on its inside."
      action={another}
    />
  );
}
