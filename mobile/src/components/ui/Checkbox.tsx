import type { ReactElement } from "react";
import { useTheme } from "@/themes";
import { Icon } from "./Icon";
import { rowStyle, RowText, type RowTextProps } from "./ListRow";
import { Touchable } from "./Touchable";

interface Props extends RowTextProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ checked, onChange, disabled, ...text }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={text.label}
      accessibilityHint={text.detail}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={rowStyle(theme)}
    >
      <Icon
        name={checked ? "checkbox" : "square-outline"}
        tone={checked ? "accent" : "muted"}
        size={24}
      />
      <RowText {...text} />
    </Touchable>
  );
}
