import { useState, type ReactElement } from "react";

import { LockLogs } from "@/components/logs/LockLogs";
import { EmptyState, Screen, SegmentedControl } from "@/components/ui";
import { LockAccessTab, LockSettingsTab } from "./LockTabs";
import { RenameLockButton } from "./RenameLock";
import { useLockTitle } from "./useLockTitle";

const PARTS = [
  { value: "access", label: "Access" },
  { value: "logs", label: "Logs" },
  { value: "settings", label: "Settings" },
] as const;

interface Props {
  lockId?: string;
  onRename: () => void;
}

/** Lock detail beside the list. Its tabs are on top, since the app's own are at the bottom. */
export function LockPane({ lockId = "", onRename }: Props): ReactElement {
  const [part, setPart] = useState<(typeof PARTS)[number]["value"]>("access");
  const heading = useLockTitle(lockId);

  if (!heading) {
    return (
      <Screen>
        <EmptyState
          icon="lock-closed-outline"
          title="Choose a lock"
          message="Its access, logs and settings appear here."
        />
      </Screen>
    );
  }
  return (
    <Screen
      key={lockId}
      flush
      {...heading}
      actions={<RenameLockButton onPress={onRename} />}
      toolbar={<SegmentedControl label="Show" options={PARTS} value={part} onChange={setPart} />}
    >
      {part === "access" && <LockAccessTab lockId={lockId} />}
      {part === "logs" && <LockLogs lockId={lockId} />}
      {part === "settings" && <LockSettingsTab lockId={lockId} />}
    </Screen>
  );
}
