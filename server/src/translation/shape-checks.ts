import { getScript, type Script } from "@lehja/contract";

import { hasQuestionMark, splitSentences } from "../safety/sentences";
import type { TextPair } from "../safety/text-pair";
import { getTextSize } from "./text-size";

// A short text may change size a lot, so each limit has an allowance on top of the ratio.
const MAX_SIZE_RATIO = 3;
const SHRINK_ALLOWANCE = 15;
const GROWTH_ALLOWANCE = 30;
/** Sentences may be merged, but then the text keeps at least this share of its size. */
const MIN_MERGED_SIZE_RATIO = 0.7;
/** A shorter fragment is an abbreviation or an interjection. */
const MIN_SENTENCE_SIZE = 8;

/** Letters repeated for emphasis ("sooooo", "hahaha"), which a translation need not repeat. */
const REPEATED_LETTERS = /(\p{L}{1,2}?)\1{2,}/gu;
/** Scripts that mark a question with a particle, or with a sign of their own. */
// prettier-ignore
const SCRIPTS_WITHOUT_QUESTION_MARK: readonly Script[] = [
  "Armn", "Ethi", "Grek", "Jpan", "Khmr", "Laoo", "Mtei", "Mymr", "Thai", "Tibt",
];

/** Returns the number of lines in `text` that are not blank. */
export function countLines(text: string): number {
  return text.split("\n").filter((line) => line.trim() !== "").length;
}

function countSentences(text: string): number {
  return splitSentences(text).filter((part) => getTextSize(part) >= MIN_SENTENCE_SIZE).length;
}

/** Returns true if the translation is too short or too long to say what the source says. */
export function hasImplausibleSize({ sourceText, targetText }: TextPair): boolean {
  const minSourceSize = getTextSize(sourceText.replace(REPEATED_LETTERS, "$1"));
  const targetSize = getTextSize(targetText);
  return (
    minSourceSize > MAX_SIZE_RATIO * targetSize + SHRINK_ALLOWANCE ||
    targetSize > MAX_SIZE_RATIO * getTextSize(sourceText) + GROWTH_ALLOWANCE
  );
}

export function hasMissingSentence({ sourceText, targetText }: TextPair): boolean {
  const sourceCount = countSentences(sourceText);
  return (
    sourceCount > 1 &&
    countSentences(targetText) < sourceCount &&
    getTextSize(targetText) < MIN_MERGED_SIZE_RATIO * getTextSize(sourceText)
  );
}

export function hasMissingQuestion({ sourceText, targetText, targetLang }: TextPair): boolean {
  return (
    hasQuestionMark(sourceText) &&
    !hasQuestionMark(targetText) &&
    !SCRIPTS_WITHOUT_QUESTION_MARK.includes(getScript(targetLang))
  );
}
