import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { MIN_TOUCH_SIZE, SCREEN_PADDING } from "@/src/lib/theme";
import { hideToast, type ToastAction } from "@/src/lib/toast";

import { AppText } from "./app-text";
import { Card } from "./card";
import { Touchable } from "./touchable";

/** Clears the tab bar and the search field above it. */
const BOTTOM_OFFSET = 132;

function renderNotice({
  text1,
  isVisible,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement {
  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Card color="text" aria-hidden={!isVisible} style={styles.toast}>
      <AppText color="surface" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={handleActionPress} style={styles.action}>
          <AppText variant="bodyStrong" color="accentSurface">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const TOAST_CONFIG = { notice: renderNotice };

/** Draws the notices of `showToast`. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SCREEN_PADDING,
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 10 },
  action: { justifyContent: "center", paddingHorizontal: 16 },
});
