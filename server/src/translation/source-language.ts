import {
  DETECT,
  getBaseTag,
  getLanguage,
  getRomanisedTag,
  type TranslateRequest,
} from "@lehja/contract";

import {
  MAX_CANDIDATE_COUNT,
  MIN_DETECTION_CONFIDENCE,
  MIN_NON_LATIN_SHARE,
  type LanguageDetector,
} from "../detection/language-detector";
import { isInScript, splitWords } from "../detection/scripts";
import { ApiError } from "../http/api-error";
import { UNDETERMINED, type TranslationReply } from "./translation-reply";

type SourceLanguage = { tag: string; confidence: number };

/** The detector's candidates for a text whose language the model must identify. */
type UnknownLanguage = { tag: null; candidates: string[] };

const LETTER = /\p{L}/u;

const wordSegmenter = new Intl.Segmenter("und", { granularity: "word" });

function hasSeveralWords(text: string): boolean {
  let wordCount = 0;
  for (const { segment } of wordSegmenter.segment(text)) {
    if (LETTER.test(segment) && ++wordCount > 1) {
      return true;
    }
  }
  return false;
}

/** Returns the romanised form of `tag` if `text` is typed in Latin letters, and its base form if not. */
function matchTagToScript(tag: string, text: string): string {
  const { script, isIndian } = getLanguage(tag);
  if (script === "Latn") {
    return tag;
  }
  const words = splitWords(text);
  const nonLatinCount = words.filter((word) => !isInScript(word, "Latn")).length;
  // Romanised Indian text may have a word in its own script: "mujhe yeh दवा jaldi chahiye".
  const isLatinText = isIndian
    ? nonLatinCount < MIN_NON_LATIN_SHARE * words.length
    : nonLatinCount === 0 && words.length > 0;
  return isLatinText ? getRomanisedTag(tag) : getBaseTag(tag);
}

function createUncertainError(candidates: string[]): ApiError {
  return new ApiError(
    "language_uncertain",
    `detection confidence is below ${MIN_DETECTION_CONFIDENCE}; set sourceLang`,
    { candidates: [...new Set(candidates)].slice(0, MAX_CANDIDATE_COUNT) },
  );
}

function assertDifferentLanguages(sourceLang: string, targetLang: string): void {
  if (sourceLang === targetLang) {
    throw new ApiError("same_language", `the text is already in targetLang ${targetLang}`, {
      detectedLang: sourceLang,
    });
  }
}

function acceptLanguage(
  request: TranslateRequest,
  tag: string,
  confidence: number,
): SourceLanguage {
  const sourceLang = matchTagToScript(tag, request.text);
  assertDifferentLanguages(sourceLang, request.targetLang);
  return { tag: sourceLang, confidence };
}

/**
 * Returns the language that the caller chose or the detector is sure of. Throws `same_language` or
 * `language_uncertain` where no model call could help.
 */
export function resolveSourceLanguage(
  detector: LanguageDetector,
  request: TranslateRequest,
): SourceLanguage | UnknownLanguage {
  if (request.sourceLang !== DETECT) {
    return acceptLanguage(request, request.sourceLang, 1);
  }
  const { tag, confidence, candidates } = detector.detectLanguage(request.text, request.homeLang);
  if (tag !== null && confidence >= MIN_DETECTION_CONFIDENCE) {
    return acceptLanguage(request, tag, confidence);
  }
  // A model is confident even about a word such as "pain", which is both English and French.
  if (!hasSeveralWords(request.text)) {
    throw createUncertainError(candidates);
  }
  return { tag: null, candidates };
}

/** Returns the language that the model identified, or throws `language_uncertain` or `same_language`. */
export function resolveModelLanguage(
  request: TranslateRequest,
  { detectedLang, confidence }: TranslationReply,
  { candidates }: UnknownLanguage,
): SourceLanguage {
  if (detectedLang === UNDETERMINED) {
    throw createUncertainError(candidates);
  }
  if (confidence < MIN_DETECTION_CONFIDENCE) {
    throw createUncertainError([matchTagToScript(detectedLang, request.text), ...candidates]);
  }
  return acceptLanguage(request, detectedLang, confidence);
}

/** Throws `same_language` if the detector is sure that the text is in the target language. */
export function assertNotInTargetLanguage(
  detector: LanguageDetector,
  { text, homeLang, targetLang }: TranslateRequest,
): void {
  const { tag, confidence } = detector.detectLanguage(text, homeLang);
  if (tag !== null && confidence >= MIN_DETECTION_CONFIDENCE) {
    assertDifferentLanguages(tag, targetLang);
  }
}
