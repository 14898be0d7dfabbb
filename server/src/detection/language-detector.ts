import { LANGUAGES } from "@lehja/contract";

import { loadClassifiers, type Classifiers, type Scores } from "./classifiers";
import { scoreHanText } from "./han-text";
import { findMainScript, isInScript, splitWords } from "./scripts";
import { scoreSharedScript } from "./shared-script";

export type Detection = {
  /** The most likely language, possibly romanised (`hi-Latn`). Null if the text has no letters. */
  tag: string | null;
  confidence: number;
  /** Likely languages, best first. */
  candidates: string[];
};

export type LanguageDetector = { detectLanguage: (text: string, homeLang: string) => Detection };

export const MIN_DETECTION_CONFIDENCE = 0.6;

export const MAX_CANDIDATE_COUNT = 5;
const MAX_SAMPLE_WORD_COUNT = 50;
/** Other scripts borrow Latin words ("मुझे Dolo tablet चाहिए") far more often than the reverse. */
export const MIN_NON_LATIN_SHARE = 0.3;

/** Returns lower-case words from all parts of `text`, which may open in another language. */
function sampleWords(text: string): string[] {
  // fastText is case-sensitive: it classifies "WHERE IS THE STATION" as Japanese.
  const words = splitWords(text.normalize("NFKC").toLowerCase().replaceAll("’", "'"));
  const step = Math.ceil(words.length / MAX_SAMPLE_WORD_COUNT);
  return words.filter((_word, index) => index % step === 0);
}

function scoreLanguages(allWords: string[], homeLang: string, classifiers: Classifiers): Scores {
  const nonLatinWords = allWords.filter((word) => !isInScript(word, "Latn"));
  const nonLatinShare = nonLatinWords.length / allWords.length;
  const isLatin = nonLatinShare < MIN_NON_LATIN_SHARE;
  const script = isLatin ? "Latn" : findMainScript(nonLatinWords);
  if (script === undefined) {
    return new Map();
  }
  if (script === "Hans" || script === "Hant" || script === "Jpan") {
    return scoreHanText(nonLatinWords.join(""), homeLang);
  }
  const languages = LANGUAGES.filter((language) => language.script === script);
  if (languages.length === 1) {
    return new Map(languages.map(({ tag }) => [tag, 1]));
  }
  const words = allWords.filter((word) => isInScript(word, script));
  const scores = scoreSharedScript({ words, script, homeLang }, classifiers);
  // Even one non-Latin word in four makes the language ambiguous: "blood pressure tablet चाहिए".
  const factor = isLatin ? 1 - 2 * nonLatinShare : 1;
  return new Map([...scores].map(([tag, score]) => [tag, score * factor]));
}

function detectLanguage(text: string, homeLang: string, classifiers: Classifiers): Detection {
  const words = sampleWords(text);
  if (words.length === 0) {
    return { tag: null, confidence: 0, candidates: [] };
  }
  const ranking = [...scoreLanguages(words, homeLang, classifiers)].sort(([, a], [, b]) => b - a);
  const [tag, confidence] = ranking[0] ?? [homeLang, 0];
  const candidates = ranking.slice(0, MAX_CANDIDATE_COUNT).map(([candidate]) => candidate);
  return { tag, confidence, candidates };
}

let classifiersPromise: Promise<Classifiers> | undefined;

/** Returns a detector. All detectors of a process share one copy of the models. */
export async function loadLanguageDetector(): Promise<LanguageDetector> {
  classifiersPromise ??= loadClassifiers();
  const classifiers = await classifiersPromise;
  return { detectLanguage: (text, homeLang) => detectLanguage(text, homeLang, classifiers) };
}
