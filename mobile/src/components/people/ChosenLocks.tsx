import type { ReactElement } from "react";
import { Card, Column, IconBadge, Row, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { nameLocks } from "./peopleWords";

interface Props {
  lockIds: string[];
  onPress: () => void;
}

export function ChosenLocks({ lockIds, onPress }: Props): ReactElement {
  const locks = useClientState((state) => state.locks);
  const count = countOf(lockIds.length, "lock");
  return (
    <Card label={`Change locks: ${count} chosen`} onPress={onPress}>
      <Row gap="md">
        <IconBadge icon="lock-closed" size={40} />
        <Column grow gap="none">
          <Text variant="strong">{count}</Text>
          <Text variant="small" tone="secondary">
            {nameLocks(lockIds, locks)}
          </Text>
        </Column>
        <Text variant="label" tone="accent">
          Change
        </Text>
      </Row>
    </Card>
  );
}
