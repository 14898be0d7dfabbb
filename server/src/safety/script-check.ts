import { getScript, type Script } from "@lehja/contract";

import { countHanVariants } from "../detection/han-variants";
import { isInScript, splitWords } from "../detection/scripts";
import type { TextPair } from "./text-pair";

/** Text that reads the same in every script. */
const CODE_PATTERNS = [
  // A name before a number: "PNR 4521", "Dolo 650", "Rs. 40". The first word needs no capital.
  /(?:\b[A-Z]|^[a-z])[A-Za-z]*[ .:#-]{0,3}(?=\d)/g,
  // A unit or suffix after a number: "500 mg", "12A".
  /(?<=\d) ?[µμ]?[A-Za-z]{1,3}\b|(?<=\d)[A-Z]+|°[CF]/g,
  // A brand with an inner capital: "iPhone", "WhatsApp".
  /\b[A-Z]?[a-z]+-?[A-Z][A-Za-z]*/g,
  // An abbreviation on its own: "ATM".
  /^\W*[A-Z]{1,3}\W*$/g,
];

/** One character proves nothing: Hong Kong writes a few, such as 着, in their simplified form. */
const MIN_WRONG_VARIANT_COUNT = 2;

function hasOnlyCodes(text: string): boolean {
  const remainder = CODE_PATTERNS.reduce((result, pattern) => result.replace(pattern, " "), text);
  return splitWords(remainder).length === 0;
}

function isWrongHanVariant(text: string, script: Script): boolean {
  if (script !== "Hans" && script !== "Hant") {
    return false;
  }
  const counts = countHanVariants(text);
  const wrongCount = script === "Hans" ? counts.Hant : counts.Hans;
  return wrongCount >= MIN_WRONG_VARIANT_COUNT && wrongCount > counts[script];
}

/** Returns how many letters of the target script it takes to offset the Latin `word`. */
function getLatinWordWeight(word: string, isInSource: boolean): number {
  const isName = word !== word.toLowerCase();
  if (isName) {
    return 0;
  }
  return isInSource ? 1 : word.length;
}

/**
 * Returns true if the translation is written in its language's script. Brand and drug names may stay
 * in Latin letters, and a source of nothing but codes may come back unchanged.
 */
export function isInTargetScript({ sourceText, targetText, targetLang }: TextPair): boolean {
  const script = getScript(targetLang);
  const sourceWords = new Set(splitWords(sourceText.toLowerCase()));
  let expectedWeight = 0;
  let foreignWeight = 0;
  for (const word of splitWords(targetText)) {
    const isInSource = sourceWords.has(word.toLowerCase());
    if (isInScript(word, script)) {
      // A name that the source already had in Latin letters is no sign of a translation.
      expectedWeight += script === "Latn" && isInSource ? 0 : word.length;
    } else {
      foreignWeight += isInScript(word, "Latn")
        ? getLatinWordWeight(word, isInSource)
        : word.length;
    }
  }

  if (expectedWeight === 0 && script !== "Latn") {
    return hasOnlyCodes(sourceText) && hasOnlyCodes(targetText);
  }
  return expectedWeight >= foreignWeight && !isWrongHanVariant(targetText, script);
}
