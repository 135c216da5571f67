import type { ReactElement } from "react";
import { LocksByGroup } from "@/components/lists/LocksByGroup";
import { Card, Column, Row, Text } from "@/components/ui";
import { countOf } from "@/utils/countOf";

interface Props {
  lockIds: string[];
  onPress: () => void;
}

export function ChosenLocks({ lockIds, onPress }: Props): ReactElement {
  const count = countOf(lockIds.length, "lock");
  return (
    <Card label={`Change locks: ${count} chosen`} onPress={onPress}>
      <Column gap="none">
        <Row justify="space-between">
          <Text variant="strong">{count}</Text>
          <Text variant="label" tone="accent">
            Change
          </Text>
        </Row>
        <LocksByGroup lockIds={lockIds} />
      </Column>
    </Card>
  );
}
