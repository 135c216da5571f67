import type { ReactElement } from "react";
import { BottomTabs, type TabSpec } from "@/components/shell/BottomTabs";

const TABS: TabSpec[] = [
  { name: "index", title: "Locks", icon: "lock-closed-outline", activeIcon: "lock-closed" },
  { name: "people", title: "People", icon: "people-outline", activeIcon: "people" },
  { name: "logs", title: "Logs", icon: "time-outline", activeIcon: "time" },
  { name: "access", title: "My access", icon: "key-outline", activeIcon: "key" },
];

export default function HomeTabs(): ReactElement {
  return <BottomTabs tabs={TABS} />;
}
