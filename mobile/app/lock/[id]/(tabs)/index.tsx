import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LockAccessTab } from "@/components/locks/LockTabs";

export default function LockAccessRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LockAccessTab lockId={id} />;
}
