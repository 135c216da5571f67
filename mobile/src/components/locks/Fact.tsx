import type { ReactElement } from "react";
import { Icon, Row, Text } from "@/components/ui";
import { useTheme } from "@/themes";
import type { Reading } from "./wording";

/** A small icon with its word, for a line of several. */
export function Fact({ icon, label, tone, dense }: Reading & { dense?: boolean }): ReactElement {
  const { type } = useTheme();
  return (
    <Row gap="xs" style={{ minHeight: type[dense ? "small" : "subheading"].lineHeight }}>
      <Icon name={icon} tone={tone} size={dense ? 13 : 16} />
      <Text variant={dense ? "caption" : "small"} tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
