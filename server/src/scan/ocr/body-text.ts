import { createLineImage } from "./line-image";
import { RELIABLE_SCORE, type Line, type ReadingContext } from "./line-reading";
import type { LineRegion } from "./line-region";
import type { TesseractModel } from "./tesseract-models";
import { getConfidence, type Token } from "./tokens";

const DIGIT = /\p{N}/u;

/** A number always gets both readings. */
function needsNoSecondReading({ text, confidence }: Token): boolean {
  return confidence >= RELIABLE_SCORE && !DIGIT.test(text);
}

/**
 * Reads `regions` with Tesseract alone, which is as accurate on clean print and three times as fast.
 * Returns only the lines that need no second reading.
 */
export async function readCleanLines(
  context: ReadingContext,
  regions: LineRegion[],
  model: TesseractModel,
): Promise<Line[]> {
  const lines = await context.tesseractPool.mapItems(regions, async (region, recognize) => {
    context.throwIfCancelled();
    const image = createLineImage(context.image, region);
    const tokens = await recognize(image, model);
    return { region, image, paddleCharacters: [], tokens, score: getConfidence(tokens), model };
  });
  return lines.filter(({ tokens }) => tokens.length > 0 && tokens.every(needsNoSecondReading));
}
