import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useTheme, type Theme } from "@/themes";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text, type Ink } from "./Text";
import { Touchable } from "./Touchable";

export function rowStyle({ space, size }: Theme): ViewStyle {
  return {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.xs,
  };
}

export interface RowTextProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Ink;
}

export function RowText({ label, detail, icon, tone }: RowTextProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} tone={tone ?? "accent"} size={22} />}
      <Column grow gap="none">
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

interface Props extends RowTextProps {
  /** Shown at the right, such as a setting's present choice. */
  value?: string;
  onPress?: () => void;
  disabled?: boolean;
  /** Buttons or a badge at the right, outside the pressable area. */
  trailing?: ReactNode;
}

/** A line inside a Card, Expander or Dialog. */
export function ListRow({ value, onPress, disabled, trailing, ...text }: Props): ReactElement {
  const theme = useTheme();
  const style = [rowStyle(theme), { flex: 1 }];
  const content = (
    <>
      <RowText {...text} />
      {value ? (
        <Text tone="secondary" style={{ maxWidth: "55%", textAlign: "right" }}>
          {value}
        </Text>
      ) : null}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={style}>
          {content}
          {!trailing && <Icon name="chevron-forward" tone="muted" size={18} />}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {trailing ? <Row gap="none">{trailing}</Row> : null}
    </Row>
  );
}
