import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme";
import { useAppSelector } from "@/src/lib/hooks/use-store";

const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 32;

/** Draws the microphone's latest levels. No other component renders on each reading. */
export function LevelMeter(): ReactElement {
  const palette = usePalette();
  const levels = useAppSelector((state) => state.voice.meter.levels);

  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: level * MAX_BAR_HEIGHT, backgroundColor: palette.accent }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", alignItems: "center", gap: BAR_WIDTH, height: MAX_BAR_HEIGHT },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
