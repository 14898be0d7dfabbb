import { isRightToLeft } from "@lehja/contract";
import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme";
import type { ColorName } from "@/src/lib/theme";

// Android takes a paragraph's direction from its first strong character, so each one starts with a mark.
const RIGHT_TO_LEFT_MARK = "\u200F";

export type TextVariant = keyof typeof variants;

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** The text's language tag, for its direction and for screen readers. Omit it for the app's own strings. */
  language?: string;
};

/** Starts each paragraph after the first in the direction of `language`. */
export function markParagraphs(text: string, language: string): string {
  return isRightToLeft(language) ? text.replaceAll("\n", `\n${RIGHT_TO_LEFT_MARK}`) : text;
}

export function AppText({
  variant = "body",
  color = "text",
  language,
  style,
  children,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  const isRtl = language !== undefined && isRightToLeft(language);

  return (
    <Text
      {...props}
      accessibilityLanguage={language}
      style={[variants[variant], { color: palette[color] }, isRtl && styles.rightToLeft, style]}
    >
      {isRtl && RIGHT_TO_LEFT_MARK}
      {isRtl && typeof children === "string" ? markParagraphs(children, language) : children}
    </Text>
  );
}

// No variant sets a line height, which would clip Indic vowel signs.
const variants = StyleSheet.create({
  headline: { fontSize: 28, fontWeight: "500" },
  translation: { fontSize: 23 },
  title: { fontSize: 21 },
  large: { fontSize: 18 },
  body: { fontSize: 16 },
  bodyStrong: { fontSize: 16, fontWeight: "500" },
  small: { fontSize: 14 },
  smallStrong: { fontSize: 14, fontWeight: "500" },
  caption: { fontSize: 12 },
});

const styles = StyleSheet.create({
  rightToLeft: { writingDirection: "rtl", textAlign: "right" },
});
