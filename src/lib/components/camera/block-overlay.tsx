import type { ScanBlock } from "@lehja/contract";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { FLAG_TONES } from "@/src/lib/components/flags/flag-style";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme";
import type { Rect, Size } from "@/src/lib/text/overlay-geometry";
import { fitText } from "@/src/lib/text/overlay-text";
import { TONES, type Tone } from "@/src/lib/theme";

/** Smaller text is laid out at this size and scaled down, so that it is sharp when zoomed. */
const MIN_LAYOUT_FONT_SIZE = 16;
const MAX_OUTLINE_WIDTH = 2;
/** A fraction of the shorter side, so that an outline does not hide the small print around it. */
const OUTLINE_RATIO = 0.1;
const MARKED_TONES: Tone[] = ["danger", "allergen"];

type FittedTextProps = Size & { text: string; language: string };

const FittedText = memo(function FittedText({
  text,
  language,
  width,
  height,
}: FittedTextProps): ReactElement {
  const { fontSize, isRotated } = fitText(text, { width, height });
  const scale = Math.min(1, fontSize / MIN_LAYOUT_FONT_SIZE);
  const layout = {
    width: (isRotated ? height : width) / scale,
    height: (isRotated ? width : height) / scale,
    transform: [{ scale }, { rotate: isRotated ? "90deg" : "0deg" }],
  };

  return (
    <View style={[styles.textBox, layout]}>
      <AppText
        language={language}
        allowFontScaling={false}
        // The platform shrinks the text further if its font is larger than `fitText` estimates.
        adjustsFontSizeToFit
        style={[styles.text, isRotated && styles.rotatedText, { fontSize: fontSize / scale }]}
      >
        {text}
      </AppText>
    </View>
  );
});

type Props = {
  block: ScanBlock;
  rect: Rect;
  targetLang: string;
  isOriginalShown: boolean;
  isHighlighted: boolean;
  onPress: () => void;
};

/** Covers one block of the photo with its translation. Screen readers use the list of blocks instead. */
export function BlockOverlay({
  block,
  rect,
  targetLang,
  isOriginalShown,
  isHighlighted,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const tone = MARKED_TONES.find((name) =>
    block.flags.some(({ kind }) => FLAG_TONES[kind] === name),
  );
  const { foreground, background } = TONES[tone ?? "accent"];
  // Where nothing was translated, the photo is more reliable than its OCR text.
  const isCovered = !isOriginalShown && block.targetText !== block.text;
  const isOutlined = isOriginalShown ? isHighlighted : tone !== undefined;
  const outlineWidth = Math.min(
    MAX_OUTLINE_WIDTH,
    OUTLINE_RATIO * Math.min(rect.width, rect.height),
  );
  const borderRadius = 2 * outlineWidth;

  return (
    <Touchable
      testID="block-overlay"
      onPress={() => onPress()}
      style={[
        styles.block,
        rect,
        { borderRadius },
        isCovered && { backgroundColor: palette[tone ? background : "surface"] },
        isOutlined && { outlineWidth, outlineStyle: "solid", outlineColor: palette[foreground] },
      ]}
    >
      {isCovered && (
        <FittedText
          text={block.targetText}
          language={targetLang}
          width={rect.width - 2 * borderRadius}
          height={rect.height}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    minWidth: 0,
    minHeight: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "visible",
  },
  textBox: { justifyContent: "center", pointerEvents: "none" },
  text: { maxHeight: "100%", includeFontPadding: false },
  rotatedText: { textAlign: "center" },
});
