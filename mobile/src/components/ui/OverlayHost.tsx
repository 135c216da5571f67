import type { ReactElement } from "react";
import { Button } from "./Button";
import { DialogFrame } from "./DialogFrame";
import { useOverlays } from "./overlayStore";
import { Toast } from "./Toast";

/**
 * Draws the toast and the pending question. There is a host at the root and one in each dialog,
 * and only the topmost draws: a dialog hides what is under it, and iOS stacks only nested dialogs.
 */
export function OverlayHost({ layer }: { layer?: string }): ReactElement | null {
  const { toast, question, layers, concealed } = useOverlays();
  if (concealed || layers.at(-1) !== layer) return null;
  return (
    <>
      {toast && <Toast note={toast} />}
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
