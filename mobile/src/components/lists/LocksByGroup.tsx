import { describeByGroup } from "@smartlock/client";
import type { ReactElement } from "react";
import { Column, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";

interface Props {
  lockIds: readonly string[];
  /** For a place that does not scroll. */
  mostGroups?: number;
}

/** The locks that an action is about to change. */
export function LocksByGroup({ lockIds, mostGroups = Infinity }: Props): ReactElement {
  const lines = useClientState((state) => describeByGroup(state, lockIds));
  const hidden = lines.length - mostGroups;
  const shown =
    hidden > 1 ? [...lines.slice(0, mostGroups), `and ${countOf(hidden, "more group")}`] : lines;
  return (
    <Column gap="none">
      {shown.map((line) => (
        <Text key={line} variant="small" tone="secondary">
          {line}
        </Text>
      ))}
    </Column>
  );
}
