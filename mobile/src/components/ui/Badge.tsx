import type { ReactElement } from "react";
import { useTheme, type Tone } from "@/themes";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = "neutral" }: Props): ReactElement {
  const { tones, radius, space, type } = useTheme();
  return (
    <Row
      gap="xs"
      style={{
        alignSelf: "flex-start",
        maxWidth: "100%",
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.small,
        backgroundColor: tones[tone].tint,
      }}
    >
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} style={{ fontFamily: type.label.fontFamily }}>
        {label}
      </Text>
    </Row>
  );
}
