import type { ReactElement, ReactNode } from "react";
import { countLocks } from "@/components/locks/wording";
import { Card, Column, IconBadge, Row, Text } from "@/components/ui";

interface Props {
  name: string;
  lockCount: number;
  /** None for "Ungrouped", which cannot be changed. */
  actions?: ReactNode;
}

export function GroupCard({ name, lockCount, actions }: Props): ReactElement {
  return (
    <Card trailing={actions}>
      <Row gap="md">
        <IconBadge icon={actions ? "folder" : "file-tray"} tone={actions ? "accent" : "neutral"} />
        <Column grow gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {countLocks(lockCount)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
