import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ScreenErrorBoundary } from "@/src/lib/components/screen-error-boundary";
import { SheetHost } from "@/src/lib/components/sheet-host";
import { ThemeProvider } from "@/src/lib/components/theme-provider";
import { ToastHost } from "@/src/lib/components/toast-host";
import { useDeviceState } from "@/src/lib/hooks/use-device-state";
import { useAppSelector } from "@/src/lib/hooks/use-store";

export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };

export default function RootLayout(): ReactElement {
  const theme = useAppSelector((state) => state.settings.theme);
  const isOnboarded = useAppSelector((state) => state.settings.isOnboarded);
  useDeviceState();

  // Routes outside both guards, such as the paywall and the emergency phrases, are always reachable.
  return (
    <ThemeProvider setting={theme}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <SheetHost>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={isOnboarded} redirectTo="onboarding/language">
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="settings" />
                <Stack.Screen name="account" />
              </Stack.Protected>
              <Stack.Protected guard={!isOnboarded} redirectTo="(tabs)">
                <Stack.Screen name="onboarding/language" />
                <Stack.Screen name="onboarding/mode" />
              </Stack.Protected>
              <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
              <Stack.Screen name="full-screen" options={{ animation: "fade" }} />
            </Stack>
          </SheetHost>
          <ToastHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
