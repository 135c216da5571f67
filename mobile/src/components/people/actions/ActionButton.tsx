import type { ReactElement } from "react";
import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { useTheme, type Tone } from "@/themes";

interface Props {
  label: string;
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

/** Its icon stands over its label, so that five fit across a small phone. */
export function ActionButton(props: Props): ReactElement {
  const { label, icon, tone = "accent", disabled, onPress } = props;
  const { space } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={{ flex: 1, alignItems: "center", gap: space.xs }}
    >
      <Icon name={icon} tone={tone} size={24} />
      <Text variant="caption" tone={tone} centered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}
