import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AddLock } from "@/components/pairing/AddLock";

export default function AddLockRoute(): ReactElement {
  const { lock } = useLocalSearchParams<{ lock?: string }>();
  return <AddLock hardwareId={lock} />;
}
