import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme, type Tone } from "@/themes";
import { inkColor, type Ink } from "./Text";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

export function Icon({ name, size = 20, tone = "secondary" }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Ionicons name={name} size={size} color={inkColor(theme, tone)} />
    </View>
  );
}

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = "accent", size }: IconBadgeProps): ReactElement {
  const theme = useTheme();
  const side = size ?? theme.size.iconBadge;
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: theme.radius.round,
        backgroundColor: theme.tones[tone].tint,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={icon} tone={tone} size={side / 2} />
    </View>
  );
}
