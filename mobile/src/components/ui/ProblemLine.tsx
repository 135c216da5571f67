import type { ReactElement } from "react";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export function ProblemLine({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="assertive">
      <Icon name="alert-circle" tone="danger" size={18} />
      <Text variant="small" tone="danger">
        {message}
      </Text>
    </Row>
  );
}
