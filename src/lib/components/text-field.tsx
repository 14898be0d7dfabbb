import type { ReactElement } from "react";
import { StyleSheet, View, type TextInputProps } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme";
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from "@/src/lib/theme";

import { AppText } from "./app-text";
import { AppTextInput } from "./app-text-input";
import { useAnnouncement } from "./use-announcement";

type Props = TextInputProps & { label: string; error?: string };

/** A form field with its label above it and its error below it. */
export function TextField({ label, error, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  const borderColor = error === undefined ? palette.textSecondary : palette.danger;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="smallStrong" color="textSecondary">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        {...props}
        style={[styles.input, { backgroundColor: palette.surface, borderColor }, style]}
      />
      {error !== undefined && (
        <AppText role="alert" accessibilityLiveRegion="polite" variant="small" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    fontSize: 18,
  },
});
