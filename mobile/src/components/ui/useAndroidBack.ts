import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import { useOverlays } from "@/stores/overlayStore";

/** While the screen is on top, Android's Back calls `onBack`. With null it leaves the screen. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        if (useOverlays.getState().concealed) return false;
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack])
  );
}
