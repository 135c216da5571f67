import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LockLogs } from "@/components/logs/LockLogs";

export default function LockLogsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LockLogs lockId={id} />;
}
