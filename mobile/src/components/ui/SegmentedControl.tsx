import type { ReactElement } from "react";
import { useTheme } from "@/themes";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Value> {
  /** The group's spoken name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors, radius, space } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      style={{
        padding: space.xs - 1,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
      }}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={{
              flexGrow: 1,
              flexShrink: 1,
              justifyContent: "center",
              padding: space.xs,
              borderRadius: radius.small,
              backgroundColor: chosen ? colors.accent : "transparent",
            }}
          >
            <Text variant="label" tone={chosen ? "onAccent" : "secondary"} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
