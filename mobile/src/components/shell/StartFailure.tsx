import { Refusal } from "@smartlock/domain";
import type { ReactElement } from "react";
import { EmptyState, Screen } from "@/components/ui";

const UNREADABLE = "What is saved on this device could not be read.";
const KEPT = "Nothing has been overwritten, and your locks keep working.";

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
      />
    </Screen>
  );
}
