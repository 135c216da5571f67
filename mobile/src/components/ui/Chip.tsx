import type { ReactElement } from "react";
import { useTheme } from "@/themes";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Opens a picker, where a plain chip switches itself on and off. */
  menu?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  menu,
  disabled,
  spokenLabel,
}: Props): ReactElement {
  const { colors, size, space } = useTheme();
  const toggles = !menu && selected !== undefined;
  const ink = selected ? "onAccent" : "secondary";
  return (
    <Touchable
      role={toggles ? "checkbox" : "button"}
      aria-checked={toggles ? selected : undefined}
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled}
      style={{
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: menu ? space.xs : space.xs + 2,
        paddingLeft: space.md,
        paddingRight: menu ? space.sm : space.md,
        paddingVertical: space.xs,
        borderRadius: size.target / 2,
        borderWidth: 1,
        borderColor: selected ? colors.accent : colors.border,
        backgroundColor: selected ? colors.accent : colors.card,
      }}
    >
      {icon && <Icon name={icon} tone={ink} size={16} />}
      <Text variant="label" tone={ink}>
        {label}
      </Text>
      {menu && <Icon name="chevron-down" tone={ink} size={14} />}
    </Touchable>
  );
}
