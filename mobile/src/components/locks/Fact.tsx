import type { ReactElement } from "react";
import { Icon, Row, Text } from "@/components/ui";
import { useTheme } from "@/themes";
import type { Reading } from "./wording";

/** A small icon with its word, for a line of several. */
export function Fact({ icon, label, tone }: Reading): ReactElement {
  const { type } = useTheme();
  return (
    <Row gap="xs" style={{ minHeight: type.subheading.lineHeight }}>
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
