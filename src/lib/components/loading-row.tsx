import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme";

import { AppText } from "./app-text";

export function LoadingRow({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={label} aria-live="polite" style={styles.row}>
      <ActivityIndicator aria-hidden color={palette.accent} />
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    padding: 24,
  },
  label: { flexShrink: 1 },
});
