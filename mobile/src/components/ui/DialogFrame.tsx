import { BlurView } from "expo-blur";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/themes";
import { DialogWindow } from "./DialogWindow";
import { Entrance } from "./Entrance";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

export interface DialogFrameProps extends PropsWithChildren {
  title: string;
  /** Called by the close button, Escape and Android's back button. */
  onClose: () => void;
  message?: string;
  /** Buttons, pinned under the content. Give each `grow`. Without them there is a close button. */
  actions?: ReactNode;
  /** Turn off when the content is a list that scrolls itself. */
  scroll?: boolean;
}

export function DialogFrame({
  title,
  onClose,
  message,
  actions,
  scroll = true,
  above,
  covered,
  children,
}: DialogFrameProps & { above?: ReactNode; covered?: boolean }): ReactElement {
  const { colors, dark, radius, shadow, size, space } = useTheme();
  const insets = useSafeAreaInsets();
  const inner = { paddingHorizontal: space.gutter, paddingVertical: space.xs, gap: space.md };
  const content = (
    <>
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
    </>
  );

  return (
    <DialogWindow title={title} covered={covered} onClose={onClose}>
      <BlurView intensity={24} tint={dark ? "dark" : "default"} style={StyleSheet.absoluteFill} />
      <View
        // A stray tap outside never discards a form: only dialogs without buttons close this way.
        onStartShouldSetResponder={() => !actions}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <Entrance
          style={{
            flexShrink: 1,
            width: "90%",
            maxWidth: size.dialog,
            marginTop: insets.top + space.xl,
            marginBottom: insets.bottom + space.xl,
            paddingVertical: space.gutter,
            gap: space.sm,
            borderRadius: radius.dialog,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
            boxShadow: shadow.raised,
          }}
        >
          <Row justify="space-between" style={{ paddingHorizontal: space.gutter }}>
            <Text variant="subheading" role="heading" aria-level={2}>
              {title}
            </Text>
            {!actions && (
              <View style={{ margin: -space.sm }}>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            )}
          </Row>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={inner}>
              {content}
            </ScrollView>
          ) : (
            <View style={[inner, { flexShrink: 1 }]}>{content}</View>
          )}
          {actions ? (
            <Row wrap style={{ paddingHorizontal: space.gutter, paddingTop: space.sm }}>
              {actions}
            </Row>
          ) : null}
        </Entrance>
      </KeyboardAvoidingView>
      {above}
    </DialogWindow>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
});
