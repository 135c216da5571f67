import type { ReactElement } from "react";
import { AccessTab } from "@/components/grants/AccessTab";
import { LockSettings } from "@/components/locks-settings/LockSettings";
import { AboutLock } from "./AboutLock";
import { LockSummary } from "./LockSummary";

export function LockAccessTab({ lockId }: { lockId: string }): ReactElement {
  return (
    <AccessTab
      lockId={lockId}
      header={<LockSummary lockId={lockId} />}
      footer={<AboutLock lockId={lockId} />}
    />
  );
}

/** The lock's own card is here too, since on a gate it comes after hundreds of people. */
export function LockSettingsTab({ lockId }: { lockId: string }): ReactElement {
  return <LockSettings lockId={lockId} about={<AboutLock lockId={lockId} />} />;
}
