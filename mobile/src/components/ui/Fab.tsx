import type { ReactElement } from "react";
import { useTheme } from "@/themes";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** Goes in a Screen's `floating` slot. */
export function Fab({ label, onPress, icon = "add" }: Props): ReactElement {
  const { colors, size, radius, shadow } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={{
        width: size.fab,
        height: size.fab,
        borderRadius: radius.card,
        backgroundColor: colors.accent,
        boxShadow: shadow.raised,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={icon} tone="onAccent" size={28} />
    </Touchable>
  );
}
