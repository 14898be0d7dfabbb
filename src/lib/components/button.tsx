import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme";
import { CORNER_RADIUS, type ColorName } from "@/src/lib/theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Variant = "primary" | "secondary" | "danger" | "text" | "dangerText";

const COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: "onAccent", background: "accent" },
  secondary: { foreground: "accent", background: "accentSurface" },
  danger: { foreground: "onAccent", background: "danger" },
  text: { foreground: "accent" },
  dangerText: { foreground: "danger" },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { foreground, background } = COLORS[variant];
  const color = disabled ? "textSecondary" : foreground;
  const backgroundColor = background && palette[disabled ? "border" : background];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} size={22} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
