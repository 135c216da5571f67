import type { ReactElement } from "react";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { EmptyState } from "@/components/ui";

export function NoLocks({
  searching,
  filtering,
}: Record<"searching" | "filtering", boolean>): ReactElement {
  if (filtering)
    return (
      <EmptyState
        icon="funnel-outline"
        title="No locks match"
        message="Tap “Show all” to see the rest."
      />
    );
  if (searching) {
    return (
      <EmptyState
        icon="search"
        title="No locks match"
        message="Search by a lock’s name, its group, its hardware ID or a person who has access."
      />
    );
  }
  return (
    <OnceLoaded what="your locks">
      <EmptyState
        icon="lock-closed-outline"
        title="No locks yet. Add your first lock."
        message="Stand next to the lock and tap +."
      />
    </OnceLoaded>
  );
}
