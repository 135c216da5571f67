import type { ReactElement } from "react";
import { Icon, Row, Text } from "@/components/ui";
import type { Reading } from "./wording";

/** A small icon with its word, for a line of several. */
export function Fact({ icon, label, tone }: Reading): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
