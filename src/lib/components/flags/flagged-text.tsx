import type { Flag } from "@lehja/contract";
import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { AppText, markParagraphs, type TextVariant } from "@/src/lib/components/app-text";
import { usePalette } from "@/src/lib/contexts/theme";
import { splitFlaggedText } from "@/src/lib/text/flag-segments";
import { TONES } from "@/src/lib/theme";

import { FLAG_TONES } from "./flag-style";

type Props = TextProps & { text: string; language: string; flags: Flag[]; variant?: TextVariant };

/** Keeps a number and its unit on one line. */
function attachUnits(text: string): string {
  return text.replace(/(\d) /g, "$1\u00A0");
}

/** Shows `text` with the spans of `flags` coloured and underlined. */
export function FlaggedText({ text, language, flags, ...props }: Props): ReactElement {
  const palette = usePalette();
  return (
    <AppText language={language} {...props}>
      {splitFlaggedText(markParagraphs(text, language), flags).map(
        ({ text: segmentText, kind }, index) =>
          kind ? (
            <Text
              key={index}
              style={[styles.flagged, { color: palette[TONES[FLAG_TONES[kind]].foreground] }]}
            >
              {attachUnits(segmentText)}
            </Text>
          ) : (
            segmentText
          ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ flagged: { textDecorationLine: "underline" } });
