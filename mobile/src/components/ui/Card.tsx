import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "@/themes";
import { Row } from "./Layout";
import { Touchable } from "./Touchable";

interface Props extends PropsWithChildren {
  onPress?: () => void;
  onLongPress?: () => void;
  /** The spoken name of a pressable card. Without it, its text is read. */
  label?: string;
  /** Set (true or false) while cards are being picked: the card then acts as a checkbox. */
  selected?: boolean;
  /** Drawn as chosen, without being a checkbox: the open row of a two-pane layout. */
  highlighted?: boolean;
  /** Buttons at the right. They sit beside the pressable area, never inside it. */
  trailing?: ReactNode;
  /** Less room above and below, for a list of hundreds. */
  dense?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  onPress,
  onLongPress,
  label,
  selected,
  highlighted,
  trailing,
  dense,
  style,
  children,
}: Props): ReactElement {
  const { colors, tones, radius, space } = useTheme();
  const marked = selected || highlighted;
  const body = {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: dense ? space.sm : space.lg,
    gap: space.md,
    borderRadius: radius.card,
  };
  const besideTrailing = trailing ? { paddingRight: space.xs } : null;
  return (
    <View
      style={[
        {
          flexDirection: "row",
          borderRadius: radius.card,
          borderWidth: 1,
          borderColor: marked ? colors.accent : colors.border,
          backgroundColor: marked ? tones.accent.tint : colors.card,
        },
        style,
      ]}
    >
      {onPress ? (
        <Touchable
          role={selected === undefined ? "button" : "checkbox"}
          aria-checked={selected}
          aria-label={label}
          onPress={onPress}
          onLongPress={onLongPress}
          style={[body, besideTrailing]}
        >
          {children}
        </Touchable>
      ) : (
        <View style={[body, besideTrailing]}>{children}</View>
      )}
      {trailing ? (
        <Row gap="none" style={{ paddingRight: space.sm }}>
          {trailing}
        </Row>
      ) : null}
    </View>
  );
}
