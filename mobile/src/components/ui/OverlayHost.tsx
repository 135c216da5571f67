import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOverlays } from "@/stores/overlayStore";
import { useTheme } from "@/themes";
import { Button } from "./Button";
import { DialogFrame } from "./DialogFrame";
import { Toast } from "./Toast";

/**
 * Draws the toast and the pending question. There is a host at the root and one in each dialog,
 * and only the topmost draws: a dialog hides what is under it.
 */
export function OverlayHost({ layer }: { layer?: string }): ReactElement | null {
  const { toast, question, layers, concealed, leaveSheet } = useOverlays();
  if (leaveSheet) return layer ? null : <BehindSheet onContinue={leaveSheet} />;
  if (concealed || layers.at(-1) !== layer) return null;
  return (
    <>
      {toast && !(toast.afterDialogs && (layer || question)) && <Toast note={toast} />}
      {question && (
        <DialogFrame
          title={question.title}
          message={question.message}
          onClose={() => question.answer(false)}
          actions={
            <>
              <Button
                label={question.cancelLabel ?? "Cancel"}
                variant="outline"
                grow
                onPress={() => question.answer(false)}
              />
              <Button
                label={question.confirmLabel}
                variant={question.danger ? "danger" : "primary"}
                grow
                onPress={() => question.answer(true)}
              />
            </>
          }
        />
      )}
    </>
  );
}

function BehindSheet({ onContinue }: { onContinue: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre, { backgroundColor: colors.scrim }]}>
      <Button label="Continue" onPress={onContinue} />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: "center", justifyContent: "center" } });
