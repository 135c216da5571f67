import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View, type FlexStyle, type ViewProps } from "react-native";
import { useTheme, type Space } from "@/themes";
import { Text } from "./Text";

interface FlowProps extends ViewProps {
  gap?: Space | "none";
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
}

export function Column({
  gap = "md",
  grow,
  align,
  justify,
  style,
  ...rest
}: FlowProps): ReactElement {
  const { space } = useTheme();
  return (
    <View
      {...rest}
      style={[
        { gap: gap === "none" ? 0 : space[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...rest }: FlowProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      {...rest}
      style={[{ flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" }, style]}
    />
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

type SectionProps = PropsWithChildren<{ title: string; action?: ReactNode }>;

export function Section({ title, action, children }: SectionProps): ReactElement {
  const { space } = useTheme();
  return (
    <Column style={{ marginTop: space.sm }}>
      <Row justify="space-between">
        <Text variant="overline" tone="muted" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
