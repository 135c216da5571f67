import { NOT_CERTIFIED } from "@smartlock/domain";
import { useRouter } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { usePairingRun } from "./pairingRun";

function endOffer(): void {
  usePairingRun.setState({ offering: false });
}

export function JustPaired({ lockId }: { lockId: string }): ReactElement | null {
  const router = useRouter();
  const offering = usePairingRun((run) => run.offering && run.lastLockId === lockId);
  const uncertified = useClientState(({ locks }) => locks.get(lockId)?.hub?.certified === false);
  useEffect(() => (offering ? endOffer : undefined), [offering]);
  if (!offering) return null;
  return (
    <Banner
      tone={uncertified ? "warning" : "success"}
      message={
        uncertified ? `The lock is paired. ${NOT_CERTIFIED}` : "The lock is paired and ready."
      }
      action={{ label: "Add another lock", onPress: () => router.replace("/add-lock") }}
      onDismiss={endOffer}
    />
  );
}
