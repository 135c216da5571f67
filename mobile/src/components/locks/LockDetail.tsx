import { useNavigation, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { BottomTabs, type TabSpec } from "@/components/shell/BottomTabs";
import { LockGone } from "@/components/shell/LockGone";
import { Screen } from "@/components/ui";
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

  // The router's own "back" would only return to the first tab.
  const leave = (): void => (navigation.canGoBack() ? navigation.goBack() : router.replace("/"));

  if (!heading) return <LockGone title="Lock" />;
  return (
    <Screen flush back={leave} {...heading}>
      <BottomTabs tabs={TABS} params={{ id: lockId }} />
    </Screen>
  );
}
