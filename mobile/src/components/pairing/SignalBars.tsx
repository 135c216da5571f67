import type { ReactElement } from "react";
import { View } from "react-native";
import { Row, Text } from "@/components/ui";
import { useTheme } from "@/themes";

/** The weakest signal, in dBm, that earns each bar after the first. */
const BAR_FLOORS = [-85, -72, -60];
const STRENGTHS = ["Very weak", "Weak", "Good", "Strong"];

/** From 0 to 3. Readings jitter by several dBm, so anything finer would flicker. */
export function signalLevel(rssi: number): number {
  return BAR_FLOORS.filter((floor) => rssi >= floor).length;
}

export function SignalBars({ rssi }: { rssi: number }): ReactElement {
  const { colors } = useTheme();
  const level = signalLevel(rssi);
  return (
    <Row>
      <Row aria-hidden gap="none" align="flex-end" style={{ gap: 2 }}>
        {STRENGTHS.map((strength, bar) => (
          <View
            key={strength}
            style={{
              width: 3,
              height: 5 + bar * 3,
              borderRadius: 1,
              backgroundColor: bar <= level ? colors.accent : colors.border,
            }}
          />
        ))}
      </Row>
      <Text variant="small" tone="secondary">{`${STRENGTHS[level]} signal`}</Text>
    </Row>
  );
}
