import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { OverlayHost } from "@/components/ui";
import { ThemeProvider } from "@/context/ThemeProvider";

export default function RootLayout(): ReactElement | null {
  const [loaded] = useFonts({ Inter_400Regular, Inter_700Bold });
  if (!loaded) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider>
        <Stack screenOptions={{ headerShown: false, animation: "slide_from_right" }} />
        <OverlayHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
