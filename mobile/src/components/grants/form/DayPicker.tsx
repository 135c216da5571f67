import { format, setDay } from "date-fns";
import { xor } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Row, Text, Touchable } from "@/components/ui";
import { useTheme } from "@/themes";

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

interface Props {
  days: number[];
  onChange: (days: number[]) => void;
}

/** For use in a Card. It reaches into the card's padding, so that a week fits a 320-wide phone. */
export function DayPicker({ days, onChange }: Props): ReactElement {
  const { colors, radius, size, space } = useTheme();
  const side = size.target - space.xs - 2;

  function drawDay(day: number): ReactElement {
    const chosen = days.includes(day);
    const name = format(setDay(new Date(), day), "EEEE");
    return (
      <Touchable
        key={day}
        role="checkbox"
        aria-checked={chosen}
        aria-label={name}
        onPress={() => onChange(xor(days, [day]))}
        style={{ flex: 1, minWidth: side, alignItems: "center", justifyContent: "center" }}
      >
        <View
          style={{
            minWidth: side,
            minHeight: side,
            justifyContent: "center",
            borderRadius: radius.round,
            borderWidth: 1,
            borderColor: chosen ? colors.accent : colors.border,
            backgroundColor: chosen ? colors.accent : colors.card,
          }}
        >
          <Text
            variant="label"
            tone={chosen ? "onAccent" : "secondary"}
            centered
            maxFontSizeMultiplier={1.3}
          >
            {name.slice(0, 2)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Row gap="none" style={{ marginHorizontal: -space.md }}>
      {MONDAY_FIRST.map(drawDay)}
    </Row>
  );
}
