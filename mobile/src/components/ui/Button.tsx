import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { useTheme, type Theme } from "@/themes";
import { Icon, type IconName } from "./Icon";
import { inkColor, Text, type Ink } from "./Text";
import { Touchable } from "./Touchable";

type Variant = "primary" | "tinted" | "outline" | "danger" | "quiet";

function paint({ colors, tones }: Theme, variant: Variant): [Ink, fill: string, edge: string] {
  switch (variant) {
    case "primary":
      return ["onAccent", colors.accent, colors.accent];
    case "tinted":
      return ["accent", tones.accent.tint, tones.accent.edge];
    case "outline":
      return ["text", colors.card, colors.border];
    case "danger":
      return ["danger", tones.danger.tint, tones.danger.edge];
    case "quiet":
      return ["accent", "transparent", "transparent"];
  }
}

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** 44 high instead of 52, for headers, banners and cards. */
  compact?: boolean;
  /** Shares a Row's width with its siblings. */
  grow?: boolean;
  /** A fuller name for screen readers, such as "Revoke Ann's access". */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  busy = false,
  disabled = false,
  compact,
  grow,
  spokenLabel,
}: Props): ReactElement {
  const theme = useTheme();
  const { size, space, radius } = theme;
  const [ink, backgroundColor, borderColor] = paint(theme, variant);
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel ?? label}
      style={[
        {
          minHeight: compact ? size.target : size.control,
          maxWidth: "100%",
          paddingHorizontal: compact ? space.md : space.lg,
          paddingVertical: space.sm,
          flexDirection: "row",
          alignItems: "center",
          justifyContent: "center",
          gap: space.sm,
          borderRadius: radius.control,
          borderWidth: 1,
          backgroundColor,
          borderColor,
        },
        grow && { flexGrow: 1, flexShrink: 1, minWidth: 112 },
      ]}
    >
      {busy && (
        <View aria-hidden>
          <ActivityIndicator color={inkColor(theme, ink)} />
        </View>
      )}
      {icon && !busy && <Icon name={icon} tone={ink} size={compact ? 18 : 20} />}
      <Text variant={compact ? "label" : "strong"} tone={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}
