import type { ReactElement, ReactNode } from "react";
import { Card, Column, IconBadge, Row, Text } from "@/components/ui";
import { useTightLayout } from "@/hooks/useLayout";
import { countOf } from "@/utils/countOf";

interface Props {
  name: string;
  lockCount: number;
  /** None for "Ungrouped", which cannot be changed. */
  actions?: ReactNode;
}

export function GroupCard({ name, lockCount, actions }: Props): ReactElement {
  const tight = useTightLayout();
  return (
    <Card trailing={actions}>
      <Row gap="md">
        {!tight && (
          <IconBadge
            icon={actions ? "folder" : "file-tray"}
            tone={actions ? "accent" : "neutral"}
          />
        )}
        <Column grow gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {countOf(lockCount, "lock")}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
