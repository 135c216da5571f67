import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LockSettings } from "@/components/locks-settings/LockSettings";

export default function LockSettingsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LockSettings lockId={id} />;
}
