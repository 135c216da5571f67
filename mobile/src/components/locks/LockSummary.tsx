import type { ReactElement } from "react";
import { JustPaired } from "@/components/pairing/JustPaired";
import { GroupAccessNotice } from "@/components/people/groupAccess/GroupAccessNotice";
import { useGroupDifferences } from "@/components/people/groupAccess/useGroupDifferences";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { Column } from "@/components/ui";
import { BluetoothOffer } from "@/components/unlock/BluetoothNotice";
import { UnlockButton } from "@/components/unlock/UnlockButton";
import { useClientState } from "@/hooks/useClient";
import { useTightLayout } from "@/hooks/useLayout";
import { LockFacts } from "./LockFacts";
import { LockProblems } from "./LockProblems";

export function LockSummary({ lockId }: { lockId: string }): ReactElement | null {
  const lock = useClientState(({ locks }) => locks.get(lockId));
  const differences = useGroupDifferences().filter(({ lock_id }) => lock_id === lockId);
  const tight = useTightLayout();
  if (!lock) return null;
  return (
    <Column gap="sm">
      <JustPaired lockId={lockId} />
      <OfflineBanner />
      <LockProblems lock={lock} />
      <GroupAccessNotice differences={differences} />
      <BluetoothOffer lockIds={[lockId]} purpose="to open this lock and send it changes" />
      {!tight && <LockFacts lock={lock} />}
      <UnlockButton lockId={lockId} route={lock.unlock} open={lock.open_now} />
    </Column>
  );
}
