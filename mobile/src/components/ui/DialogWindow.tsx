import type { PropsWithChildren, ReactElement } from "react";
import { Modal, Platform } from "react-native";
import { useOverlays } from "@/stores/overlayStore";

export interface DialogWindowProps extends PropsWithChildren {
  title: string;
  /** Another dialog lies over this one. */
  covered?: boolean;
  onClose: () => void;
}

/** Lifts a dialog over the whole app. */
export function DialogWindow(props: DialogWindowProps): ReactElement {
  const { title, covered, onClose, children } = props;
  const concealed = useOverlays((overlays) => overlays.concealed);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!concealed}
      aria-label={title}
      aria-hidden={Platform.OS === "web" && covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
