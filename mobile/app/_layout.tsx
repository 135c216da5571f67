import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationTheme,
} from "@react-navigation/native";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { PeopleDialogs } from "@/components/people/PeopleDialogs";
import { NewRecoveryKey } from "@/components/settings/NewRecoveryKey";
import { CrashBoundary } from "@/components/shell/CrashBoundary";
import { DemoBar } from "@/components/shell/DemoBar";
import { DeviceGate } from "@/components/shell/DeviceGate";
import { PageSurfaces } from "@/components/shell/PageSurfaces";
import { OverlayHost } from "@/components/ui";
import { OPEN_ROUTES, SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from "@/constants/routes";
import { AppLockGate } from "@/context/AppLockGate";
import { DataProvider } from "@/context/DataProvider";
import { ThemeProvider } from "@/context/ThemeProvider";
import { useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";

export default function RootLayout(): ReactElement {
  return (
    <CrashBoundary>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeProvider>
          <DeviceGate>
            <AppLockGate>
              <DataProvider>
                <DemoBar>
                  <Routes />
                </DemoBar>
                <PageSurfaces />
                <PeopleDialogs />
                <NewRecoveryKey />
              </DataProvider>
              <OverlayHost />
            </AppLockGate>
          </DeviceGate>
        </ThemeProvider>
      </GestureHandlerRootView>
    </CrashBoundary>
  );
}

function Routes(): ReactElement {
  const { dark, colors } = useTheme();
  const signedIn = useClientState((state) => state.phase === "ready");
  const animation = useReducedMotion() ? "none" : "slide_from_right";
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationTheme value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Protected guard={signedIn}>
          {SIGNED_IN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          {SIGNED_OUT_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        {OPEN_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack>
    </NavigationTheme>
  );
}
