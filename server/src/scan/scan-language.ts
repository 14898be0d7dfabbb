import { DETECT, getScript, type ScanQuery } from "@lehja/contract";

import { MIN_DETECTION_CONFIDENCE, type LanguageDetector } from "../detection/language-detector";
import { isInScript, splitWords } from "../detection/scripts";
import { ApiError } from "../http/api-error";
import { UNDETERMINED } from "../translation/translation-reply";

export type ScanLanguage = {
  /** The language of the text that needs translating, or null if the model must identify it. */
  tag: string | null;
  /** Applies if the model cannot identify it either. It is always a language of the request. */
  fallbackTag: string | undefined;
  /** The detector's ranking, best first. */
  candidates: string[];
  /** True if no block needs translating. */
  isSameLanguage: boolean;
};

/** Units and codes such as "mg" are written in Latin letters in every language. */
const LATIN_ABBREVIATION = /^[A-Za-z]{1,3}$/;

function hasScriptOf(text: string, tag: string): boolean {
  return isInScript(text, getScript(tag));
}

/** Returns true if `text` evidently has words in a language other than `targetLang`. */
export function isForeignText(
  detector: LanguageDetector,
  text: string,
  targetLang: string,
): boolean {
  const words = splitWords(text).filter((word) => !LATIN_ABBREVIATION.test(word));
  if (words.length === 0) {
    return false;
  }
  if (words.some((word) => !hasScriptOf(word, targetLang))) {
    return true;
  }
  const { tag, confidence } = detector.detectLanguage(text, targetLang);
  return tag !== targetLang && confidence >= MIN_DETECTION_CONFIDENCE;
}

/** Decides the source language of a scan from the text of its blocks. */
export function resolveScanLanguage(
  detector: LanguageDetector,
  texts: string[],
  { sourceLang, targetLang, homeLang, hintLang }: ScanQuery,
): ScanLanguage {
  // On a bilingual sign, the source is the language that is not the target.
  const foreignTexts = texts.filter((text) => isForeignText(detector, text, targetLang));
  const hasForeignText = foreignTexts.length > 0;
  const wholeText = texts.join("\n");
  const sourceText = hasForeignText ? foreignTexts.join("\n") : wholeText;

  // The Camera tab keeps its languages between scans, so `sourceLang` may be left from another one.
  const isSourceLangPlausible =
    sourceLang !== DETECT &&
    hasScriptOf(wholeText, sourceLang) &&
    !(sourceLang === targetLang && hasForeignText);
  const likelyLang = hintLang && !hasScriptOf(sourceText, homeLang) ? hintLang : homeLang;
  const { tag, confidence, candidates } = isSourceLangPlausible
    ? { tag: sourceLang, confidence: 1, candidates: [] }
    : detector.detectLanguage(sourceText, likelyLang);

  // Short blocks are easily misjudged, so the model decides where the whole text contradicts them.
  const isContradicted =
    !isSourceLangPlausible &&
    hasForeignText &&
    hasScriptOf(sourceText, targetLang) &&
    detector.detectLanguage(wholeText, homeLang).tag === targetLang;
  const isCertain = confidence >= MIN_DETECTION_CONFIDENCE && !isContradicted;

  const likeliestTag = isContradicted ? targetLang : tag;
  const matchingUserLang = [homeLang, hintLang, targetLang].find((lang) => lang === likeliestTag);
  return {
    tag: isCertain ? tag : null,
    fallbackTag: matchingUserLang ?? (sourceLang === DETECT ? undefined : sourceLang),
    candidates,
    isSameLanguage: isCertain && tag === targetLang && !hasForeignText,
  };
}

/** Returns the language to report, given the model's `detectedLang`, or throws `language_uncertain`. */
export function selectSourceLanguage(
  { tag, fallbackTag, candidates }: ScanLanguage,
  detectedLang: string,
): string {
  const sourceLang = tag ?? (detectedLang === UNDETERMINED ? fallbackTag : detectedLang);
  if (sourceLang === undefined) {
    const message = "neither the detector nor the model identified the language; set sourceLang";
    throw new ApiError("language_uncertain", message, { candidates });
  }
  return sourceLang;
}
