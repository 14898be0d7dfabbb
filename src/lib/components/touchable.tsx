import type { ReactElement } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { usePalette } from "@/src/lib/contexts/theme";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, a 48-point target, and a ripple or a fade when pressed. */
export function Touchable({ style, ...props }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: palette.ripple, foreground: true }}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && Platform.OS !== "android" && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, overflow: "hidden" },
  pressed: { opacity: 0.6 },
});
