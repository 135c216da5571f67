import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

export async function setScreenCaptureAllowed(allowed: boolean): Promise<void> {
  await (allowed
    ? ScreenCapture.allowScreenCaptureAsync()
    : ScreenCapture.preventScreenCaptureAsync());
  // On Android the calls above also blank the app switcher's picture.
  if (Platform.OS !== "ios") return;
  await (allowed
    ? ScreenCapture.disableAppSwitcherProtectionAsync()
    : ScreenCapture.enableAppSwitcherProtectionAsync(1));
}
