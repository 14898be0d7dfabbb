import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";

import { SCREEN_PADDING, SECTION_GAP } from "@/src/lib/theme";

/** A screen's scrolling body, with the standard padding and gap between its children. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

/** Holds a screen's main action below its scrolling body, and so above the keyboard. */
export function ScreenFooter({ children }: Pick<ViewProps, "children">): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SECTION_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING,
  },
  footer: { gap: SECTION_GAP, paddingHorizontal: SCREEN_PADDING, paddingVertical: SECTION_GAP },
});
