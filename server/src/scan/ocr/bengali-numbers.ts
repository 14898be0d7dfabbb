import { RELIABLE_SCORE, type Line, type ReadingContext } from "./line-reading";
import { getConfidence, joinTokens } from "./tokens";

const BENGALI_DIGIT = /[০-৯]/;
/** PaddleOCR reads ৪ (4) as 8 and ৮ (8) as b. The Devanagari model reads ৭ (7) as १ (1). */
const HOMOGLYPH_DIGIT = /[8b०-९]/;
/** A possible currency sign, then no letter except those that Bengali digits are read as. */
const POSSIBLE_NUMBER = /^.?[\P{L}bqoO]+$/u;

/** In an image with Bengali digits, their model decides the script of each number without words. */
export async function rereadBengaliNumbers(
  context: ReadingContext,
  lines: Line[],
): Promise<Line[]> {
  const model = lines.find(
    ({ tokens, score }) => score >= RELIABLE_SCORE && BENGALI_DIGIT.test(joinTokens(tokens)),
  )?.model;
  if (!model) {
    return lines;
  }
  return context.tesseractPool.mapItems(lines, async (line, recognize) => {
    context.throwIfCancelled();
    const text = joinTokens(line.tokens);
    if (!POSSIBLE_NUMBER.test(text) || !HOMOGLYPH_DIGIT.test(text)) {
      return line;
    }
    const tokens = await recognize(line.image, model);
    return BENGALI_DIGIT.test(joinTokens(tokens))
      ? { ...line, tokens, score: getConfidence(tokens), model }
      : line;
  });
}
