import { useRouter } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { Banner } from "@/components/ui";
import { usePairingRun } from "./pairingRun";

function endOffer(): void {
  usePairingRun.setState({ offering: false });
}

export function JustPaired({ lockId }: { lockId: string }): ReactElement | null {
  const router = useRouter();
  const offering = usePairingRun((run) => run.offering && run.lastLockId === lockId);
  useEffect(() => (offering ? endOffer : undefined), [offering]);
  if (!offering) return null;
  return (
    <Banner
      tone="success"
      message="The lock is paired and ready."
      action={{ label: "Add another lock", onPress: () => router.replace("/add-lock") }}
      onDismiss={endOffer}
    />
  );
}
