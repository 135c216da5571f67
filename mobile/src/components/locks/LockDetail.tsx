import { useNavigation, useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { BottomTabs, type TabSpec } from "@/components/shell/BottomTabs";
import { LockGone } from "@/components/shell/LockGone";
import { Screen } from "@/components/ui";
import { RenameLockButton, RenameLockDialog } from "./RenameLock";
import { useLockRemoved } from "./useLockRemoved";
import { useLockTitle } from "./useLockTitle";

const TABS: TabSpec[] = [
  { name: "index", title: "Access", icon: "people-outline", activeIcon: "people" },
  { name: "logs", title: "Logs", icon: "time-outline", activeIcon: "time" },
  { name: "settings", title: "Settings", icon: "settings-outline", activeIcon: "settings" },
];

export function LockDetail({ lockId }: { lockId: string }): ReactElement {
  const navigation = useNavigation();
  const router = useRouter();
  const heading = useLockTitle(lockId);
  const [renaming, setRenaming] = useState(false);
  useLockRemoved(lockId, () => navigation.isFocused() && router.dismissTo("/"));

  // The router's own "back" would only return to the first tab.
  const leave = (): void => (navigation.canGoBack() ? navigation.goBack() : router.replace("/"));

  if (!heading) return <LockGone title="Lock" />;
  return (
    <Screen
      flush
      back={leave}
      {...heading}
      actions={<RenameLockButton onPress={() => setRenaming(true)} />}
    >
      <BottomTabs tabs={TABS} params={{ id: lockId }} />
      {renaming && <RenameLockDialog lockId={lockId} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
