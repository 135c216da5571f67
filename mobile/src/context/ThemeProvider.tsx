import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { usePreferences } from "@/stores/preferences";
import { ThemeContext, themes } from "@/themes/theme";

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const look = usePreferences((preferences) => preferences.look);
  const systemLook = useColorScheme() === "dark" ? "dark" : "light";
  const theme = themes[look === "system" ? systemLook : look];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
