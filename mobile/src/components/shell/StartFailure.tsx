import { Refusal } from "@smartlock/domain";
import type { ReactElement } from "react";
import { EmptyState, Screen, Text } from "@/components/ui";

const UNREADABLE = "What is saved on this device could not be read.";
const KEPT = "Nothing has been overwritten, and your locks keep working.";
const LAST_RESORT =
  "If this goes on, sign in on another device. Clearing this app’s data also lets it start, but loses any change or new lock that has not reached the server.";

interface Props {
  error?: unknown;
  /** The client's own words for what is wrong with the storage. */
  storageProblem?: string | null;
  onRetry: () => void;
}

export function StartFailure({ error, storageProblem, onRetry }: Props): ReactElement {
  return (
    <Screen scroll>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="The app cannot start"
        message={
          error instanceof Refusal ? error.message : `${storageProblem ?? UNREADABLE} ${KEPT}`
        }
        action={{ label: "Try again", onPress: onRetry }}
      >
        {!(error instanceof Refusal) && (
          <Text variant="small" tone="muted" centered>
            {LAST_RESORT}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}
