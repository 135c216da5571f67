import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { AppState, BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { EmptyState, Screen } from "@/components/ui";
import { APP_NAME } from "@/constants/app";
import { reportError } from "@/platform/crashReports";
import { canCheckOwner, checkOwner, isCheckingOwner } from "@/platform/ownerCheck";
import { setScreenCaptureAllowed } from "@/platform/screenCapture";
import { useOverlays } from "@/stores/overlayStore";
import { usePreferences } from "@/stores/preferences";

async function mayOpen(): Promise<boolean> {
  // Removing the device's screen lock takes its passcode, and must not shut the owner out for good.
  return !(await canCheckOwner()) || checkOwner(`Open ${APP_NAME}`);
}

/** Covers the app without unmounting it, so that a half-filled form is still there afterwards. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const [locked, setLocked] = useState(() => usePreferences.getState().appLock);
  const screenshotsPermitted = usePreferences((preferences) => preferences.screenshotsPermitted);

  useEffect(() => {
    setScreenCaptureAllowed(screenshotsPermitted).catch(reportError);
  }, [screenshotsPermitted]);

  useEffect(() => {
    let leftAt: number | null = null;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background" && !isCheckingOwner()) leftAt ??= Date.now();
      if (state !== "active" || leftAt === null) return;
      const { appLock, appLockAfterSeconds } = usePreferences.getState();
      const awayMs = Date.now() - leftAt;
      leftAt = null;
      // A clock that was set back must not get round the lock.
      if (appLock && (awayMs < 0 || awayMs >= appLockAfterSeconds * 1000)) setLocked(true);
    });
    return () => subscription.remove();
  }, []);

  function askToOpen(): void {
    mayOpen().then((allowed) => allowed && setLocked(false), reportError);
  }

  useEffect(() => {
    useOverlays.setState({ concealed: locked });
    if (!locked) return;
    Keyboard.dismiss();
    askToOpen();
    // Android's Back must not work the screens under the lock.
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, [locked]);

  return (
    <>
      <View aria-hidden={locked} style={{ flex: 1, opacity: locked ? 0 : 1 }}>
        {children}
      </View>
      {locked && (
        <View style={StyleSheet.absoluteFill}>
          <Screen scroll>
            <EmptyState
              icon="finger-print"
              tone="accent"
              title={`${APP_NAME} is locked`}
              message="Use your fingerprint, face or passcode to go on."
              action={{ label: "Open the app", onPress: askToOpen }}
            />
          </Screen>
        </View>
      )}
    </>
  );
}
