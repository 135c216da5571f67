import lists from "@react-native/virtualized-lists";
import {
  useLayoutEffect,
  useSyncExternalStore,
  type Context,
  type Fragment,
  type ReactElement,
} from "react";
import { AppState, Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useOverlays } from "@/stores/overlayStore";
import type { DialogWindowProps } from "./DialogWindow";

// Modal uses these two, so that a list in a dialog scrolls by itself and not with the list that the
// dialog was opened from. React Native's types leave them out.
const { VirtualizedListContextResetter: OutsideLists } = lists as unknown as {
  VirtualizedListContextResetter: typeof Fragment;
};
const { Context: ScrollContext } = ScrollView as unknown as { Context: Context<null> };

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

const isAway = (): boolean => ["inactive", "background"].includes(AppState.currentState);

/**
 * A Modal is a view controller, and iOS drops one that is presented beside another or while another
 * closes; the share sheet too. This is a plain view on the window, which no order can upset.
 */
export function DialogWindow({ covered, onClose, children }: DialogWindowProps): ReactElement {
  // Early, so that a field in the dialog can take the keyboard afterwards.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // It stays above all else: the app lock, the system's sheets, and the app switcher's blur.
  const away = useSyncExternalStore(watchAppState, isAway);
  const hidden =
    useOverlays(({ concealed, leaveSheet }) => concealed || leaveSheet !== null) || away;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!hidden && !covered}>
      <View
        collapsable={false}
        aria-hidden={hidden}
        onAccessibilityEscape={onClose}
        // Touches would otherwise bubble to a card that renders the dialog.
        onStartShouldSetResponder={() => true}
        style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
      >
        <OutsideLists>
          <ScrollContext value={null}>{children}</ScrollContext>
        </OutsideLists>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: "none" } });
