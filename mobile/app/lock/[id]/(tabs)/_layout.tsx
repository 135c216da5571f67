import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LockDetail } from "@/components/locks/LockDetail";

export default function LockLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LockDetail lockId={id} />;
}
