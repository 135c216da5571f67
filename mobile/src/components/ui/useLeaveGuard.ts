import { useNavigation } from "expo-router";
import { useEffect, useRef } from "react";
import { useConfirm } from "@/stores/overlayStore";

/**
 * Asks before a screen with unsaved input is left. Returns `release`: call it after a save, just
 * before navigating away.
 */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  useEffect(() => {
    // iOS finishes its back swipe before asking us, so the swipe is off while there is input.
    navigation.setOptions({ gestureEnabled: !dirty });
    if (!dirty) return;
    released.current = false;
    return navigation.addListener("beforeRemove", (event) => {
      if (released.current) return;
      event.preventDefault();
      void confirm({
        title: "Discard your changes?",
        message: "What you entered here has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        danger: true,
      }).then((discard) => {
        if (!discard) return;
        released.current = true;
        navigation.dispatch(event.data.action);
      });
    });
  }, [confirm, dirty, navigation]);

  return () => {
    released.current = true;
  };
}
