import { UNGROUPED } from "@smartlock/domain";

import type { ReactElement } from "react";
import { LockGone } from "@/components/locks-settings/LockGone";
import { BottomTabs, type TabSpec } from "@/components/shell/BottomTabs";
import { Loading, Screen } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";

const TABS: TabSpec[] = [
  { name: "index", title: "Access", icon: "people-outline", activeIcon: "people" },
  { name: "logs", title: "Logs", icon: "time-outline", activeIcon: "time" },
  { name: "settings", title: "Settings", icon: "settings-outline", activeIcon: "settings" },
];

export function LockDetail({ lockId }: { lockId: string }): ReactElement {
  const name = useClientState(({ locks }) => locks.get(lockId)?.name);
  const group = useClientState(({ locks }) => locks.get(lockId)?.group ?? UNGROUPED);
  const fetching = useClientState((state) => !state.lastSyncAt && state.connection !== "offline");

  if (name !== undefined) {
    return (
      <Screen flush back title={name} subtitle={group}>
        <BottomTabs tabs={TABS} params={{ id: lockId }} />
      </Screen>
    );
  }
  if (!fetching) return <LockGone title="Lock" />;
  return (
    <Screen back title="Lock">
      <Loading />
    </Screen>
  );
}
