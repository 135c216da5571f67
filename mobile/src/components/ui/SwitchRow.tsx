import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "@/themes";
import { rowStyle, RowText, type RowTextProps } from "./ListRow";
import { Touchable } from "./Touchable";

interface Props extends RowTextProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The switch is drawn, so that the whole row is one control with one name. */
export function SwitchRow({ value, onChange, disabled, ...text }: Props): ReactElement {
  const theme = useTheme();
  const { colors, radius } = theme;
  const knob = value ? 22 : 16;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={text.label}
      accessibilityHint={text.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyle(theme)}
    >
      <RowText {...text} />
      <View
        style={{
          width: 50,
          height: 30,
          paddingHorizontal: (26 - knob) / 2,
          justifyContent: "center",
          alignItems: value ? "flex-end" : "flex-start",
          borderRadius: radius.round,
          borderWidth: 2,
          borderColor: value ? colors.accent : colors.muted,
          backgroundColor: value ? colors.accent : "transparent",
        }}
      >
        <View
          style={{
            width: knob,
            height: knob,
            borderRadius: radius.round,
            backgroundColor: value ? colors.card : colors.muted,
          }}
        />
      </View>
    </Touchable>
  );
}
