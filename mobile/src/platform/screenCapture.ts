import * as ScreenCapture from "expo-screen-capture";
import pLimit from "p-limit";
import { Platform } from "react-native";

const inTurn = pLimit(1);

async function setOnIos(allowed: boolean): Promise<void> {
  if (allowed) {
    await ScreenCapture.allowScreenCaptureAsync();
    await ScreenCapture.disableAppSwitcherProtectionAsync();
  } else {
    // Always the same key: a second one would wrap the window twice, which cannot be undone.
    await ScreenCapture.preventScreenCaptureAsync();
    await ScreenCapture.enableAppSwitcherProtectionAsync(1);
  }
}

let androidKeys = { held: "one", spare: "other" };

/** One flag on the activity blocks screenshots and blanks the app switcher's picture. */
async function setOnAndroid(allowed: boolean): Promise<void> {
  const { held, spare } = androidKeys;
  androidKeys = { held: spare, spare: held };
  try {
    // A recreated activity has lost the flag, yet the library ignores a key that it already holds.
    if (!allowed) await ScreenCapture.preventScreenCaptureAsync(spare);
  } finally {
    await ScreenCapture.allowScreenCaptureAsync(held);
  }
}

/** Call it at every mount of the app, which is once for each activity on Android. */
export function setScreenCaptureAllowed(allowed: boolean): Promise<void> {
  return inTurn(Platform.OS === "ios" ? setOnIos : setOnAndroid, allowed);
}
