import type { ReactElement } from "react";
import { useTheme } from "@/themes";
import { Icon, type IconName } from "./Icon";
import type { Ink } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Ink;
  /** A bordered square, as in headers. */
  outlined?: boolean;
  disabled?: boolean;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  outlined,
  tone = outlined ? "text" : "secondary",
  disabled,
  size,
}: Props): ReactElement {
  const { colors, radius } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        { width: size, height: size, borderRadius: radius.control },
        { alignItems: "center", justifyContent: "center" },
        outlined && { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
      ]}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}
