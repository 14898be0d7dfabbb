import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme } from "react-native";

import { ColorSchemeContext } from "@/src/lib/contexts/theme";
import { runInBackground } from "@/src/lib/log";
import type { Settings } from "@/src/lib/store/settings";
import { PALETTES } from "@/src/lib/theme";

type Props = PropsWithChildren<{ setting: Settings["theme"] }>;

export function ThemeProvider({ setting, children }: Props): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = setting === "system" ? systemScheme : setting;

  useEffect(() => {
    // The window shows behind screen transitions and the keyboard.
    runInBackground(
      "set window color",
      SystemUI.setBackgroundColorAsync(PALETTES[scheme].background),
    );
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {/* The navigators paint their theme's background behind each screen. */}
      <NavigationThemeProvider value={scheme === "dark" ? DarkTheme : DefaultTheme}>
        {children}
      </NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
