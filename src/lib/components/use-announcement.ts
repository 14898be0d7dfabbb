import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read `text` when it appears or changes. Live regions work only on Android. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === "ios" && text !== undefined) {
      // Queued, so that a translation does not interrupt the warning before it.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
