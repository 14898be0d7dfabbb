import type { Script } from "@lehja/contract";
import type { Page, Word } from "tesseract.js";

import { INK_OFFSET, LINE_HEIGHT } from "./line-image";
import { normalizeSpelling } from "./tesseract-spelling";
import type { Token } from "./tokens";

/** In these scripts Tesseract's "words" are syllables, and only the page's text shows the spaces. */
export const SYLLABLE_SCRIPTS: readonly Script[] = ["Hant", "Jpan", "Kore", "Thai"];

/** Returns true if a left-to-right reading steps back, and so reads a part of the line twice. */
function hasRepeatedPart(words: Word[]): boolean {
  return words.some(({ bbox }, index) => bbox.x0 < (words[index - 1]?.bbox.x0 ?? 0) - LINE_HEIGHT);
}

/** Returns a token for each word of `page`, or none if Tesseract's layout analysis failed. */
export function toTokens({ blocks, text }: Page, script: Script): Token[] {
  const lines = (blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
  const words = lines.flatMap((line) => line.words);
  if (script !== "Arab" && hasRepeatedPart(words)) {
    return [];
  }
  // A word scores as its worst letter. Thai "words" are single letters, so even noise scores well.
  const confidenceExponent = script === "Thai" ? 2 : 1;
  let previousEndIndex = 0;
  return words
    .map((word) => {
      const startIndex = text.indexOf(word.text, previousEndIndex);
      const hasSpaceBefore = !SYLLABLE_SCRIPTS.includes(script) || startIndex !== previousEndIndex;
      previousEndIndex = Math.max(startIndex, previousEndIndex) + word.text.length;
      return {
        text: normalizeSpelling(word.text),
        confidence: (word.confidence / 100) ** confidenceExponent,
        spaceProbability: hasSpaceBefore ? 1 : 0,
        left: word.bbox.x0 - INK_OFFSET,
        right: word.bbox.x1 - INK_OFFSET,
      };
    })
    .filter((token) => token.text !== "");
}
