import { describeBolt, type LockView } from "@smartlock/client";
import { describeAge, MINUTE_MS } from "@smartlock/domain";
import type { ReactElement } from "react";
import { useClient } from "@/hooks/useClient";
import { useNow } from "@/hooks/useNow";
import { Fact } from "./Fact";

/** Open or locked, with its age. */
export function BoltFact({ lock, dense }: { lock: LockView; dense?: boolean }): ReactElement {
  const now = useNow(useClient().now, MINUTE_MS);
  return (
    <Fact
      icon={lock.open === null ? "help-circle-outline" : lock.open ? "lock-open" : "lock-closed"}
      label={describeBolt(lock, now)}
      tone={lock.open ? "warning" : "neutral"}
      dense={dense}
    />
  );
}

export function LastSyncedFact({ lock: { synced_at } }: { lock: LockView }): ReactElement {
  const now = useNow(useClient().now, MINUTE_MS);
  const label =
    synced_at === null ? "Last synced: unknown" : `Last synced ${describeAge(synced_at, now)}`;
  return <Fact icon="sync" label={label} tone="neutral" />;
}
