import type { Script } from "@lehja/contract";

import { RELIABLE_SCORE, type Line } from "./line-reading";
import { getAspectRatio } from "./line-region";
import { getConfidence, joinTokens } from "./tokens";

/** An `uncertain` reading is too often wrong to show, but some of its words may be correct. */
type Legibility = "legible" | "uncertain" | "illegible";

const MIN_TEXT_SCORE = 0.5;
/** Any shape resembles one or two letters, so a shorter line needs RELIABLE_SCORE. */
const MIN_LONG_TEXT_LENGTH = 3;
/** Below these, most readings are wrong. The other scripts' models give correct ones a low confidence. */
const MIN_CONFIDENCE_BY_SCRIPT: Partial<Record<Script, number>> = {
  Latn: 0.75,
  Jpan: 0.65,
  Kore: 0.65,
  Thai: 0.65,
};
/** A shorter region without a reading is mostly a logo or a symbol. */
const MIN_WORD_ASPECT_RATIO = 3;
const ALPHANUMERICS = /[\p{L}\p{M}\p{N}]/gu;
const LETTER = /\p{L}/u;

function getMinConfidence({ tokens, model }: Line): number {
  // A misread number looks as plausible as the correct one.
  if (!LETTER.test(joinTokens(tokens))) {
    return RELIABLE_SCORE;
  }
  return (model && MIN_CONFIDENCE_BY_SCRIPT[model.script]) ?? MIN_TEXT_SCORE;
}

export function getLegibility(line: Line): Legibility {
  const length = joinTokens(line.tokens).match(ALPHANUMERICS)?.length ?? 0;
  const confidence = getConfidence(line.tokens);
  const isLongOrReliable = length >= MIN_LONG_TEXT_LENGTH || confidence >= RELIABLE_SCORE;
  if (length === 0 || line.score < MIN_TEXT_SCORE || !isLongOrReliable) {
    return "illegible";
  }
  return confidence >= getMinConfidence(line) ? "legible" : "uncertain";
}

/** Returns true if `line` probably holds text, but has no reading that can be shown. */
export function isUnreadText(line: Line): boolean {
  const legibility = getLegibility(line);
  return (
    legibility === "uncertain" ||
    (legibility === "illegible" && getAspectRatio(line.region) >= MIN_WORD_ASPECT_RATIO)
  );
}
