import { isInScript } from "../../detection/scripts";
import type { Line, ReadingContext } from "./line-reading";
import { ENGLISH_MODEL } from "./tesseract-models";
import { getCharacterIndex, joinTokens, splitIntoCharacters } from "./tokens";

/** No model has ½, ¼ or ¾. PaddleOCR may read their digits without the slash, with high confidence. */
const FRACTION_DIGITS = /12|14|34/g;
/** Those digits as a whole number, or after the 1 or 2 of a dose such as 1½. */
const POSSIBLE_FRACTIONS = /(?<=(?:^|[ (-])[12]?)(?:12|14|34)(?=$|[ )-])/g;

function joinFractionDigits(text: string): string | undefined {
  return text.match(FRACTION_DIGITS)?.join();
}

/** Marks each number that may be a fraction as disputed, unless Tesseract reads it too. */
export function checkFractions(context: ReadingContext, lines: Line[]): Promise<Line[]> {
  return context.tesseractPool.mapItems(lines, async (line, recognize) => {
    context.throwIfCancelled();
    const text = joinTokens(line.tokens);
    const characterIndexes = Array.from(text.matchAll(POSSIBLE_FRACTIONS), ({ index }) =>
      getCharacterIndex(text, index),
    );
    if (characterIndexes.length === 0 || isInScript(text, "Hans")) {
      return line;
    }
    const words = await recognize(line.image, line.model ?? ENGLISH_MODEL);
    if (joinFractionDigits(joinTokens(words)) === joinFractionDigits(text)) {
      return line;
    }
    const tokens = splitIntoCharacters(line.tokens).map((character, index) =>
      characterIndexes.includes(index) ? { ...character, isDisputed: true } : character,
    );
    return { ...line, tokens };
  });
}
