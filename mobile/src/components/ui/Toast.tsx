import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOverlays, type ToastNote } from "@/stores/overlayStore";
import { useTheme } from "@/themes";
import { TONE_ICONS } from "./Banner";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

const SHORTEST_MS = 3000;
const READING_MS_PER_CHARACTER = 60;

function dismiss(): void {
  useOverlays.setState({ toast: null });
}

export function Toast({ note }: { note: ToastNote }): ReactElement {
  const { colors, radius, shadow, size, space, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { message, tone, action } = note;

  useEffect(() => {
    const toRead = SHORTEST_MS + note.message.length * READING_MS_PER_CHARACTER;
    const timer = setTimeout(dismiss, note.action || note.tone === "danger" ? toRead * 2 : toRead);
    return () => clearTimeout(timer);
  }, [note]);

  return (
    <View style={[styles.anchor, { bottom: insets.bottom + size.fabClearance - space.sm }]}>
      <Row
        role={tone === "danger" ? "alert" : "status"}
        style={[
          !action && styles.untouchable,
          {
            maxWidth: size.dialog,
            minHeight: size.control,
            flexShrink: 1,
            marginHorizontal: space.gutter,
            paddingLeft: space.lg,
            paddingRight: action ? space.xs : space.lg,
            borderRadius: radius.control,
            borderWidth: 1,
            borderColor: tones[tone].edge,
            backgroundColor: colors.card,
            boxShadow: shadow.raised,
          },
        ]}
      >
        <Icon name={TONE_ICONS[tone]} tone={tone} />
        <Text variant="label" style={{ paddingVertical: space.md }}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="quiet"
            compact
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  untouchable: { pointerEvents: "none" },
});
