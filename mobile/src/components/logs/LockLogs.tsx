import type { ReactElement } from "react";
import { Screen } from "@/components/ui";
import { EventList } from "./EventList";

/** The whole Logs tab of a lock. */
export function LockLogs({ lockId }: { lockId: string }): ReactElement {
  return (
    <Screen>
      <EventList key={lockId} lockId={lockId} />
    </Screen>
  );
}
