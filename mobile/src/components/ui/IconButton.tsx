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
  /** Set, true or false, on a button that switches something on and off. */
  checked?: boolean;
  disabled?: boolean;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  outlined,
  tone = outlined ? "text" : "secondary",
  checked,
  disabled,
  size,
}: Props): ReactElement {
  const { colors, radius } = useTheme();
  return (
    <Touchable
      role={checked === undefined ? "button" : "checkbox"}
      aria-checked={checked}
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
