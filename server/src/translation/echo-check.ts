import { splitWords } from "../detection/scripts";
import type { Problem } from "../inference/reply-review";
import type { TextPair } from "../safety/text-pair";

const NON_LETTERS = /[^\p{L}\p{M}\p{N}]+/gu;
const NUMBERS_WITH_UNIT = /\d ?[a-z]{1,3}\b/gi;
/** A capital after the first letter marks a code or a brand: PNR, iPhone. */
const CODE = /.\p{Lu}/u;
const CAPITALIZED = /^\p{Lu}/u;
const MIN_SENTENCE_WORD_COUNT = 3;

const REPEATED_SENTENCE: Problem = {
  code: "untranslated",
  severity: "fatal",
  correction: "The source came back unchanged. Translate it into targetLanguage.",
};
/** Two languages can share a name or a short phrase: "Rahul Sharma", "por favor". */
const REPEATED_PHRASE: Problem = {
  code: "untranslated",
  severity: "minor",
  correction:
    "The source came back unchanged. Keep it only if targetLanguage writes it the same way.",
};

function normalizeText(text: string): string {
  return text.normalize("NFKC").replace(NON_LETTERS, "").toLowerCase();
}

/** Returns a problem if the translation repeats a source that has words to translate. */
export function findEchoProblems({ sourceText, targetText }: TextPair): Problem[] {
  if (normalizeText(sourceText) !== normalizeText(targetText)) {
    return [];
  }
  const allWords = splitWords(sourceText.replace(NUMBERS_WITH_UNIT, " "));
  const words = allWords.filter((word) => !CODE.test(word));
  if (words.length === 0) {
    // Several codes in a row are more likely a sentence that was typed in capitals.
    return allWords.length >= MIN_SENTENCE_WORD_COUNT ? [REPEATED_PHRASE] : [];
  }
  const commonWords = words.filter((word) => !CAPITALIZED.test(word));
  const isSentence = words.length >= MIN_SENTENCE_WORD_COUNT && commonWords.length >= 2;
  return [isSentence ? REPEATED_SENTENCE : REPEATED_PHRASE];
}
