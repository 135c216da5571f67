import { describeLockdown, lockdownProblem } from "@smartlock/client";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

export function LockdownNotice(): ReactElement | null {
  const summary = useClientState(({ locks }) =>
    describeLockdown([...locks.values()].filter(lockdownProblem))
  );
  if (!summary) return null;
  return (
    <Banner
      tone="danger"
      icon="shield"
      message={`${summary}.`}
      action={{ label: "See the doors", onPress: () => router.push("/lockdown") }}
    />
  );
}
