import { lockByHardwareId, type ClientState, type PairingStep } from "@smartlock/client";
import { accept, foldName, lockNameSchema, suggestNextName, type Refusal } from "@smartlock/domain";
import { useNavigation, useRouter } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { reviewGroupAccess } from "@/components/groups/groupReview";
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
  stop: () => void;
  /** A stopped attempt has yet to let go of the lock. */
  stopping: boolean;
}

/** What was last entered for this very lock: in a pairing that was cut off, or before its reset. */
function earlierDraft(
  { locks, groups, unfinishedPairings }: ClientState,
  hardwareId: string
): Draft | undefined {
  const begun = unfinishedPairings.find(({ hardware_id }) => hardware_id === hardwareId);
  if (begun) {
    const groupId = groups.find(({ name }) => name === begun.group)?.id ?? null;
    return { name: begun.name, groupId, timeZone: begun.time_zone };
  }
  const known = lockByHardwareId(locks, hardwareId);
  return known && { name: known.name, groupId: known.group_id, timeZone: known.time_zone };
}

/** A new lock follows the last one paired. */
function nextDraft({ locks }: ClientState): Draft {
  const last = locks.get(usePairingRun.getState().lastLockId ?? "");
  const siblings = [...locks.values()].filter((lock) => lock.group_id === last?.group_id);
  const taken = siblings.map(({ name }) => name);
  return {
    name: (last && suggestNextName(last.name, taken)) ?? "",
    groupId: last?.group_id ?? null,
    timeZone: last?.time_zone ?? deviceTimeZone(),
  };
}

/** The form and the exchange. What was typed survives a failure, and a change between new locks. */
export function usePairing(hardwareId: string, hubId?: string): Pairing {
  const client = useClient();
  const router = useRouter();
  const navigation = useNavigation();
  const [editsBySubject, setEditsBySubject] = useState<Record<string, Partial<Draft>>>({});
  const [stopper, setStopper] = useState<AbortController | null>(null);
  const [step, setStep] = useState<PairingStep>("connecting");
  const [attempt, setAttempt] = useState<{ hardwareId: string; oldKeyId?: string }>();
  const { fresh, subject } = useMemo(() => {
    const state = client.store.getState();
    const earlier = earlierDraft(state, hardwareId);
    return { fresh: earlier ?? nextDraft(state), subject: earlier ? hardwareId : "a new lock" };
  }, [client, hardwareId]);
  const edits = editsBySubject[subject] ?? {};
  const draft = { ...fresh, ...edits };

  const pair = useAction(
    async () => {
      const name = accept(lockNameSchema, draft.name, "name");
      const { locks, groups } = client.store.getState();
      setAttempt({ hardwareId, oldKeyId: lockByHardwareId(locks, hardwareId)?.key_id });
      setStep("connecting");
      const controller = new AbortController();
      setStopper(controller);
      await client.pairing.pair({
        hardware_id: hardwareId,
        hub_id: hubId,
        name,
        group: groups.find(({ id }) => id === draft.groupId)?.name ?? null,
        time_zone: draft.timeZone,
        onStep: setStep,
        signal: controller.signal,
      });
    },
    { inline: true }
  );

  // Read from the fleet, not from the call: a pairing that was cut off can finish by itself later.
  const pairedId = useClientState(({ locks }) => {
    const lock = attempt && lockByHardwareId(locks, attempt.hardwareId);
    return lock && lock.key_id !== attempt.oldKeyId ? lock.id : null;
  });
  // Once the lock may have the key, the entries are stored with it and there is nothing to discard.
  const isStored = useClientState(({ unfinishedPairings }) =>
    unfinishedPairings.some(
      (it) => it.hardware_id === hardwareId && foldName(it.name) === foldName(draft.name)
    )
  );
  useLeaveGuard(draft.name !== fresh.name && !pairedId && !isStored);
  // Stops as soon as the user tries to leave, or pairing would finish behind the discard dialog.
  useEffect(
    () => navigation.addListener("beforeRemove", () => stopper?.abort()),
    [navigation, stopper]
  );
  useEffect(() => {
    if (!pairedId) return;
    usePairingRun.setState({ lastLockId: pairedId, offering: true });
    // "Pair again" starts on the lock's own page, which must not end up in the stack twice.
    router.dismissTo({ pathname: "/lock/[id]", params: { id: pairedId } });
    reviewGroupAccess(client.store.getState(), [pairedId]);
  }, [client, pairedId, router]);

  return {
    draft,
    edit: (change) => {
      setEditsBySubject({ ...editsBySubject, [subject]: { ...edits, ...change } });
      if (pair.error?.field) pair.clearError();
    },
    suggested: draft.name !== "" && edits.name === undefined,
    step: (pair.busy && stopper) || pairedId ? step : null,
    error: pair.error,
    clearError: pair.clearError,
    pair: pair.run,
    stop: () => {
      stopper?.abort();
      setStopper(null);
    },
    stopping: pair.busy && !stopper,
  };
}
