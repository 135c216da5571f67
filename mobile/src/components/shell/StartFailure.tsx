import { Refusal } from "@smartlock/domain";
import type { ReactElement } from "react";
import { EmptyState, Screen } from "@/components/ui";

const UNREADABLE =
  "What is saved on this device could not be read. It has been left as it is, and your locks " +
  "keep working. Free some space or restart the device, then try again.";

interface Props {
  error?: unknown;
  onRetry: () => void;
}

export function StartFailure({ error, onRetry }: Props): ReactElement {
  return (
    <Screen scroll>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="The app cannot start"
        message={error instanceof Refusal ? error.message : UNREADABLE}
        action={{ label: "Try again", onPress: onRetry }}
      />
    </Screen>
  );
}
