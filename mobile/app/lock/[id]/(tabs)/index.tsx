import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AccessTab } from "@/components/grants/AccessTab";
import { LockSummary } from "@/components/locks/LockSummary";

export default function LockAccessRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AccessTab lockId={id} header={<LockSummary lockId={id} />} />;
}
