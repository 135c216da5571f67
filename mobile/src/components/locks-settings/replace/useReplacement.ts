import type { LockView, PairingStep } from "@smartlock/client";
import { useEffect, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { ownerAllows } from "@/platform/ownerCheck";

export interface Replacement {
  /** Null unless it is under way. */
  step: PairingStep | null;
  failure: string | null;
  clearFailure: () => void;
  start: (hardwareId: string) => void;
  stop: () => void;
  /** Also while a stopped attempt has yet to let go of the lock. */
  busy: boolean;
}

export function useReplacement({ id }: LockView): Replacement {
  const { pairing } = useClient();
  const [step, setStep] = useState<PairingStep>("connecting");
  const [stopper, setStopper] = useState<AbortController | null>(null);
  useEffect(() => () => stopper?.abort(), [stopper]);

  const replace = useAction(
    async (hardware_id: string) => {
      setStopper(null);
      if (!(await ownerAllows("Replace the lock"))) return;
      const controller = new AbortController();
      setStep("connecting");
      setStopper(controller);
      await pairing.replace(id, { hardware_id, onStep: setStep, signal: controller.signal });
    },
    { inline: true }
  );
  const { busy, error } = replace;
  return {
    step: busy && stopper ? step : null,
    failure: error && error.code !== "cancelled" ? error.message : null,
    clearFailure: replace.clearError,
    start: replace.run,
    stop: () => setStopper(null),
    busy,
  };
}
