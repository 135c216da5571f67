import type { ReactElement } from "react";
import { LocksByGroup } from "@/components/lists/LocksByGroup";
import { Card, Column, IconBadge, Row, Text } from "@/components/ui";
import { countOf } from "@/utils/countOf";

interface Props {
  lockIds: string[];
  onPress: () => void;
}

export function ChosenLocks({ lockIds, onPress }: Props): ReactElement {
  const count = countOf(lockIds.length, "lock");
  return (
    <Card label={`Change locks: ${count} chosen`} onPress={onPress}>
      <Row gap="md">
        <IconBadge icon="lock-closed" size={40} />
        <Column grow gap="none">
          <Text variant="strong">{count}</Text>
          <LocksByGroup lockIds={lockIds} />
        </Column>
        <Text variant="label" tone="accent">
          Change
        </Text>
      </Row>
    </Card>
  );
}
