import type { ReactElement } from "react";
import { Screen } from "@/components/ui";
import { EventList } from "./EventList";

export function LogsScreen(): ReactElement {
  return (
    <Screen title="Logs">
      <EventList />
    </Screen>
  );
}
