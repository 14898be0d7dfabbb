import { countCharacters, getScript, type Script, type TranslateRequest } from "@lehja/contract";

import { isInScript, splitWords } from "../detection/scripts";
import { findNumberMismatches } from "../safety/number-check";
import { isInTargetScript } from "../safety/script-check";
import type { TextPair } from "../safety/text-pair";
import { getTextSize } from "./text-size";
import type { TranslationReply } from "./translation-reply";

const MAX_PRONOUNCED_LENGTH = 200;

/** The most source letters that one character of a translation commonly stands for. */
const LETTERS_PER_CHARACTER: Partial<Record<Script, number>> = {
  Hans: 3,
  Hant: 3,
  Jpan: 2.5,
  Kore: 2,
  Ethi: 2,
};
const DEFAULT_LETTERS_PER_CHARACTER = 1.2;

/** Returns true if the user cannot read the target's script, and the result may be short enough. */
export function needsPronunciation({ text, targetLang, homeLang }: TranslateRequest): boolean {
  const script = getScript(targetLang);
  if (script === "Latn" || script === getScript(homeLang)) {
    return false;
  }
  const lettersPerCharacter = LETTERS_PER_CHARACTER[script] ?? DEFAULT_LETTERS_PER_CHARACTER;
  return getTextSize(text) <= MAX_PRONOUNCED_LENGTH * lettersPerCharacter;
}

/** Codes and names may stay in Latin letters, but no word may be in a script that the user cannot read. */
function isReadable(pair: TextPair): boolean {
  const script = getScript(pair.targetLang);
  const words = splitWords(pair.targetText);
  return (
    isInTargetScript(pair) &&
    words.every((word) => isInScript(word, script) || isInScript(word, "Latn"))
  );
}

/** Only digits are compared. The number check cannot read a number that is spelled as it sounds. */
function hasChangedNumber(pair: TextPair): boolean {
  return /\p{Nd}/u.test(pair.targetText) && findNumberMismatches(pair).length > 0;
}

/** Returns the reply's pronunciation if it passes the checks. An invalid one is dropped, not retried. */
export function selectPronunciation(
  request: TranslateRequest,
  { targetText, pronunciation }: Pick<TranslationReply, "targetText" | "pronunciation">,
): string | undefined {
  if (
    pronunciation === "" ||
    pronunciation === targetText ||
    countCharacters(targetText) > MAX_PRONOUNCED_LENGTH ||
    !needsPronunciation(request)
  ) {
    return undefined;
  }
  // The checks treat the pronunciation as a translation of the result into the home language.
  const pair = {
    sourceText: targetText,
    sourceLang: request.targetLang,
    targetText: pronunciation,
    targetLang: request.homeLang,
  };
  return isReadable(pair) && !hasChangedNumber(pair) ? pronunciation : undefined;
}
