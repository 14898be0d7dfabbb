import { LINE_HEIGHT } from "./line-image";
import {
  findUnreadColumns,
  scorePaddleReading,
  type Line,
  type ReadingContext,
} from "./line-reading";
import { DEVANAGARI_MODEL } from "./tesseract-models";
import { groupIntoWords, hasLowConfidence, joinTokens, type Token } from "./tokens";

/** In pixels. Less unread ink is punctuation, or the edge of a letter. */
const MIN_SIGN_WIDTH = 4;
const LEADING_DIGITS = /^\d+/;
/** The digits after a rupee sign, or after a letter that the Devanagari model writes in its place. */
const RUPEE_AMOUNTS = /(?<=(?:^| )[₹रइ]+्? ?)\d+/gu;

/** Returns the numbers in `line` that directly follow ink that PaddleOCR did not read with confidence. */
function findPossiblePrices({ image, tokens }: Line): Token[] {
  const characters = tokens.filter((token) => !hasLowConfidence(token));
  const unreadColumns = findUnreadColumns(image, characters);
  return groupIntoWords(characters).filter(({ text, left }) => {
    const signLeft = Math.max(0, left - LINE_HEIGHT);
    const signWidth = unreadColumns.filter((x) => signLeft <= x && x < left).length;
    return LEADING_DIGITS.test(text) && signWidth >= MIN_SIGN_WIDTH;
  });
}

/** Inserts ₹ before `price`, in place of any low-confidence character there. */
function insertRupeeSign(characters: Token[], { left }: Token): Token[] {
  const sign = {
    text: "₹",
    confidence: 1,
    spaceProbability: 1,
    left: left - LINE_HEIGHT,
    right: left,
  };
  return characters.flatMap((character, index) => {
    if (character.left === left) {
      return [sign, { ...character, spaceProbability: 0 }];
    }
    return hasLowConfidence(character) && characters[index + 1]?.left === left ? [] : character;
  });
}

/**
 * PaddleOCR and the Latin models lack ₹, and read it as F, ¥ or a digit. This takes it from the
 * Devanagari model, for each line that only PaddleOCR has read.
 */
export function restoreRupeeSigns(context: ReadingContext, lines: Line[]): Promise<Line[]> {
  return context.tesseractPool.mapItems(lines, async (line, recognize) => {
    context.throwIfCancelled();
    const possiblePrices = line.model ? [] : findPossiblePrices(line);
    if (possiblePrices.length === 0) {
      return line;
    }
    const words = await recognize(line.image, DEVANAGARI_MODEL, { canRetry: false });
    const amounts = joinTokens(words).match(RUPEE_AMOUNTS);
    const tokens = possiblePrices
      .filter(({ text }) => amounts?.some((amount) => amount === LEADING_DIGITS.exec(text)?.[0]))
      .reduce(insertRupeeSign, line.tokens);
    return { ...line, tokens, score: scorePaddleReading(line.image, tokens) };
  });
}
