import type { ReactElement } from "react";
import { StyleSheet, type AccessibilityProps } from "react-native";

import { TONES, type Tone } from "@/src/lib/theme";

import { AppText } from "./app-text";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = AccessibilityProps & {
  label: string;
  /** Without a tone, the chip is a plain surface. */
  tone?: Tone;
  icon?: IconName;
  isDropdown?: boolean;
  onPress: () => void;
};

const PLAIN_COLORS = { foreground: "text", background: "surface" } as const;

/** A compact pill inside a full-size touch target. */
export function Chip({
  label,
  tone,
  icon,
  isDropdown,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const { foreground, background } = tone ? TONES[tone] : PLAIN_COLORS;

  return (
    <Touchable
      aria-label={label}
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Card color={background} style={[styles.pill, isDropdown && styles.dropdownPill]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <AppText variant="smallStrong" color={foreground} style={styles.label}>
          {label}
        </AppText>
        {isDropdown && <Icon name="menu-down" size={22} color={foreground} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: "center", paddingVertical: 4, borderRadius: 18 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 18,
  },
  dropdownPill: { paddingRight: 6 },
  label: { flexShrink: 1 },
});
