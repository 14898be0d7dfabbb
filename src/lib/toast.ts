import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export type ToastAction = { label: string; onPress: () => void };

const DEFAULT_DURATION_MS = 3000;

/** Shows a short notice above the tab bar, in place of the previous one. */
export function showToast(
  message: string,
  { action, durationMs = DEFAULT_DURATION_MS }: { action?: ToastAction; durationMs?: number } = {},
): void {
  Toast.show({ type: "notice", text1: message, visibilityTime: durationMs, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
