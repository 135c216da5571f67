import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { BluetoothNotice } from "@/components/unlock/BluetoothNotice";
import { useClientState } from "@/hooks/useClient";

export function WalkingAdvice(): ReactElement {
  const scanning = useClientState((state) => state.radio === "on");
  return scanning ? (
    <Banner
      icon="walk"
      message="Keep the app open as you walk. Each door gets its changes as you pass it."
    />
  ) : (
    <BluetoothNotice purpose="to update doors as you pass them" />
  );
}
