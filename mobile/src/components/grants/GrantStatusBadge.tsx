import type { GrantStatus, GrantStatusKind } from "@smartlock/client";
import type { ReactElement } from "react";
import { Badge, type IconName } from "@/components/ui";
import type { Tone } from "@/themes";

const ICONS: Record<GrantStatusKind, IconName> = {
  active: "checkmark-circle",
  upcoming: "calendar",
  instant: "flash",
  paused: "pause-circle",
  locked_down: "shield",
  lockdown_starting: "lock-open",
  lockdown_unsure: "shield",
  expired: "hourglass",
  revoked: "remove-circle",
  removed: "remove-circle",
  waiting: "time",
  syncing: "sync",
  failed: "alert-circle",
  refused: "alert-circle",
  still_opens: "lock-open",
  unconfirmed: "help-circle",
};

export function statusTone({ tone }: GrantStatus): Tone {
  return tone === "good" ? "success" : tone;
}

export function GrantStatusBadge({ status }: { status: GrantStatus }): ReactElement {
  return <Badge label={status.label} icon={ICONS[status.kind]} tone={statusTone(status)} />;
}
