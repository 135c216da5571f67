import { lockByHardwareId, type ClientState, type PairingStep } from "@smartlock/client";
import { accept, lockNameSchema, suggestNextName, type Refusal } from "@smartlock/domain";
import { useRouter } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { useLeaveGuard } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { usePairingRun } from "./pairingRun";

interface Draft {
  name: string;
  groupId: string | null;
  timeZone: string;
}

export interface Pairing {
  draft: Draft;
  edit: (change: Partial<Draft>) => void;
  /** The name is one that the app proposed. */
  suggested: boolean;
  /** Null unless pairing is under way. */
  step: PairingStep | null;
  error: Refusal | null;
  clearError: () => void;
  pair: () => void;
}

/** A lock seen before starts as it was; any other, as the sequel of the last one paired. */
function startingDraft({ locks, unfinishedPairings }: ClientState, hardwareId: string): Draft {
  const known = lockByHardwareId(locks, hardwareId);
  if (known) return { name: known.name, groupId: known.group_id, timeZone: known.time_zone };
  const last = locks.get(usePairingRun.getState().lastLockId ?? "");
  const begun = unfinishedPairings.find(({ hardware_id }) => hardware_id === hardwareId);
  const siblings = [...locks.values()].filter((lock) => lock.group_id === last?.group_id);
  const taken = siblings.map(({ name }) => name);
  return {
    name: begun?.name ?? (last && suggestNextName(last.name, taken)) ?? "",
    groupId: last?.group_id ?? null,
    timeZone: last?.time_zone ?? deviceTimeZone(),
  };
}

/** The form and the exchange. What was typed survives a failure, and a change of lock. */
export function usePairing(hardwareId: string, hubId?: string): Pairing {
  const client = useClient();
  const router = useRouter();
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [step, setStep] = useState<PairingStep>("connecting");
  const [attempt, setAttempt] = useState<{ hardwareId: string; oldKeyId?: string }>();
  const fresh = useMemo(
    () => startingDraft(client.store.getState(), hardwareId),
    [client, hardwareId]
  );
  const draft = { ...fresh, ...edits };

  const pair = useAction(
    async () => {
      const name = accept(lockNameSchema, draft.name, "name");
      const { locks, groups } = client.store.getState();
      setAttempt({ hardwareId, oldKeyId: lockByHardwareId(locks, hardwareId)?.key_id });
      setStep("connecting");
      await client.pairing.pair({
        hardware_id: hardwareId,
        hub_id: hubId,
        name,
        group: groups.find(({ id }) => id === draft.groupId)?.name ?? null,
        time_zone: draft.timeZone,
        onStep: setStep,
      });
    },
    { inline: true }
  );

  // Read from the fleet, not from the call: a pairing that was cut off can finish by itself later.
  const pairedId = useClientState(({ locks }) => {
    const lock = attempt && lockByHardwareId(locks, attempt.hardwareId);
    return lock && lock.key_id !== attempt.oldKeyId ? lock.id : null;
  });
  useLeaveGuard(draft.name !== fresh.name && !pairedId);
  useEffect(() => {
    if (!pairedId) return;
    usePairingRun.setState({ lastLockId: pairedId, offering: true });
    // "Pair again" starts on the lock's own page, which must not end up in the stack twice.
    router.dismissTo({ pathname: "/lock/[id]", params: { id: pairedId } });
  }, [pairedId, router]);

  return {
    draft,
    edit: (change) => {
      setEdits({ ...edits, ...change });
      if (pair.error?.field) pair.clearError();
    },
    suggested: draft.name !== "" && edits.name === undefined,
    step: pair.busy || pairedId ? step : null,
    error: pair.error,
    clearError: pair.clearError,
    pair: pair.run,
  };
}
