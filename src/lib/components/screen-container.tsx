import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaView, useSafeAreaInsets, type Edge } from "react-native-safe-area-context";

import { usePalette } from "@/src/lib/contexts/theme";

const TAB_EDGES: Edge[] = ["top", "left", "right"];

type Props = PropsWithChildren<{
  /** A tab leaves the bottom inset to the tab bar. */
  isTab?: boolean;
}>;

/** The root of every screen. It keeps the content clear of the system bars and the keyboard. */
export function ScreenContainer({ isTab = false, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise remain as a gap above it.
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
