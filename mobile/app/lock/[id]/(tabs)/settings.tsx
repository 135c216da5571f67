import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LockSettingsTab } from "@/components/locks/LockTabs";

export default function LockSettingsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LockSettingsTab lockId={id} />;
}
