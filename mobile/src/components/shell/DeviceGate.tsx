import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { EmptyState, Screen } from "@/components/ui";
import { reportError } from "@/platform/crashReports";
import { claimStorage } from "@/platform/storage";
import { loadPreferences } from "@/stores/preferences";
import { FONTS } from "@/themes/theme";
import { StartFailure } from "./StartFailure";

type Progress = "starting" | "open_elsewhere" | "ready" | { error: unknown };

/** Holds the splash screen until the fonts and this device's settings are in hand. */
export function DeviceGate({ children }: PropsWithChildren): ReactNode {
  const [progress, setProgress] = useState<Progress>("starting");
  const [attempt, setAttempt] = useState(0);
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.bold]: Inter_700Bold,
    ...Ionicons.font,
  });
  const visible = progress !== "starting" && (fontsLoaded || fontError !== null);

  useEffect(() => {
    claimStorage(() => setProgress("open_elsewhere"))
      .then(loadPreferences)
      .then(
        () => setProgress("ready"),
        (error: unknown) => {
          reportError(error);
          setProgress({ error });
        }
      );
  }, [attempt]);

  useEffect(() => {
    if (visible) hideSplash();
  }, [visible]);

  if (!visible) return null;
  if (progress === "ready") return children;
  if (progress !== "open_elsewhere") {
    return <StartFailure error={progress.error} onRetry={() => setAttempt(attempt + 1)} />;
  }
  return (
    <Screen scroll>
      <EmptyState
        icon="browsers-outline"
        title="Already open in another tab"
        message="Go on there, or close that tab and this one takes over."
      />
    </Screen>
  );
}
