import type { LockProblem, LockView } from "@smartlock/client";
import { useRouter } from "expo-router";
import { openLockdown } from "@/components/lockdown/openLockdown";
import { useAction } from "@/hooks/useAction";
import { useClearKeypad } from "@/hooks/useClearKeypad";
import { useClient } from "@/hooks/useClient";
import type { Offer } from "@/stores/overlayStore";

/** The button that helps with a problem, for those that need more than a walk to the door. */
export function useRemedies(lock: LockView): Partial<Record<LockProblem["kind"], Offer>> {
  const client = useClient();
  const router = useRouter();
  const clearKeypad = useClearKeypad(lock);
  const retry = useAction(() => client.locks.retry(lock.id));
  return {
    lockdown: { label: "Change or end", onPress: () => openLockdown([lock.id]) },
    lockout: clearKeypad,
    failed: { label: "Retry", busy: retry.busy, onPress: retry.run },
    replacing: {
      label: "Finish",
      onPress: () =>
        router.push({
          pathname: "/lock/[id]/replace",
          params: { id: lock.id, by: lock.replacement },
        }),
    },
    reset: {
      label: "Pair again",
      onPress: () => router.push({ pathname: "/add-lock", params: { lock: lock.hardware_id } }),
    },
  };
}
