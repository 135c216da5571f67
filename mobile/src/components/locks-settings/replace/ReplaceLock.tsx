import type { LockView } from "@smartlock/client";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { LockGone } from "@/components/shell/LockGone";
import { useClientState } from "@/hooks/useClient";
import { PairingProgress } from "@/components/pairing/PairingProgress";
import { ScanStep } from "@/components/pairing/ScanStep";
import { ConfirmStep } from "./ConfirmStep";
import { ReplacedStep } from "./ReplacedStep";
import { useReplacement } from "./useReplacement";

/** With `by`, it starts at the question about that new lock. */
export function ReplaceLock(): ReactElement {
  const { id, by } = useLocalSearchParams<{ id: string; by?: string }>();
  const lock = useClientState(({ locks }) => locks.get(id));
  return lock ? <Steps lock={lock} by={by} /> : <LockGone title="Replace lock" />;
}

function Steps({ lock, by }: { lock: LockView; by?: string }): ReactElement {
  const [old] = useState(lock);
  const [picked, setPicked] = useState(by);
  const replacement = useReplacement(lock);

  // Read from the lock, not from the call: a pairing that was cut off can finish by itself later.
  if (lock.paired_rev > old.paired_rev)
    return <ReplacedStep lock={lock} oldHardwareId={old.hardware_id} />;
  if (replacement.step) {
    return (
      <PairingProgress
        title="Replace lock"
        name={lock.name}
        step={replacement.step}
        onStop={replacement.stop}
        viaHub={false}
      />
    );
  }
  if (!picked)
    return (
      <ScanStep
        title="Replace lock"
        heading={`Choose the new lock for ${lock.name}`}
        onPick={setPicked}
      />
    );
  return (
    <ConfirmStep
      lock={lock}
      hardwareId={picked}
      replacement={replacement}
      onChooseAnother={() => {
        replacement.clearFailure();
        setPicked(undefined);
      }}
    />
  );
}
