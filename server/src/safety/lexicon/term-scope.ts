import {
  LEXICON_LANGUAGES,
  getBaseTag,
  getLanguage,
  getScript,
  hasLexicon,
  isAllergen,
} from "@lehja/contract";

import type { Occurrence } from "./term-index";

/** A second lexicon for languages that borrow its words or are also written in its spelling. */
const SECOND_LEXICONS: Record<string, string> = {
  en: "hi-Latn",
  id: "ms",
  ms: "id",
  bs: "hr",
  sr: "hr",
};

/** A shorter word often means something else in another language: "Ei" is "egg", "ei" is "no". */
const MIN_DISTINCTIVE_LENGTH = 7;

/** How many more allergens another lexicon must find than the text's own, to apply in full. */
const MIN_ADDITIONAL_ALLERGEN_COUNT = 2;

function sharesScript(lang: string, otherLang: string): boolean {
  const tags = [lang, otherLang];
  const isJapaneseAndChinese = tags.includes("ja") && tags.some((tag) => tag.startsWith("zh-"));
  return isJapaneseAndChinese || getScript(lang) === getScript(otherLang);
}

/** Returns the languages whose whole lexicon applies to a text in `lang`. */
function selectLexiconLanguages(lang: string): Set<string> {
  const secondLexicon = getLanguage(lang).isIndian ? "hi-Latn" : SECOND_LEXICONS[getBaseTag(lang)];
  // Words in another script cannot be mistaken for the text's own. A language without a lexicon
  // also borrows those of its script, as Maithili does Hindi's.
  const nonLatinLexicons = LEXICON_LANGUAGES.filter(
    (tag) => getScript(tag) !== "Latn" && !(hasLexicon(lang) && sharesScript(lang, tag)),
  );
  return new Set([lang, "en", secondLexicon ?? lang, ...nonLatinLexicons]);
}

const lexiconLanguagesCache = new Map<string, Set<string>>();

function getLexiconLanguages(lang: string): Set<string> {
  const languages = lexiconLanguagesCache.get(lang) ?? selectLexiconLanguages(lang);
  lexiconLanguagesCache.set(lang, languages);
  return languages;
}

function isDistinctive({ start, end }: Occurrence): boolean {
  return end - start >= MIN_DISTINCTIVE_LENGTH;
}

function countAllergens(occurrences: Occurrence[], languages: Set<string>): number {
  const terms = occurrences.map(({ term }) => term).filter(({ lang }) => languages.has(lang));
  return new Set(terms.map(({ category }) => category)).size;
}

/** Returns the languages that the text's ingredients are evidently in, despite its tag. */
function findLabelLanguages(occurrences: Occurrence[], textLanguages: Set<string>): string[] {
  const allergenOccurrences = occurrences.filter(({ term }) => isAllergen(term.category));
  const minAllergenCount =
    countAllergens(allergenOccurrences, textLanguages) + MIN_ADDITIONAL_ALLERGEN_COUNT;
  const candidates = allergenOccurrences.filter(isDistinctive).map(({ term }) => term.lang);
  return [...new Set(candidates)].filter(
    (lang) => countAllergens(allergenOccurrences, new Set([lang])) >= minAllergenCount,
  );
}

/**
 * Selects, from the occurrences of every lexicon's terms, those that apply to a text in `lang`.
 * Food labels mix languages, so allergens and their exceptions may come from any lexicon.
 */
export function selectOccurrences(occurrences: Occurrence[], lang: string): Occurrence[] {
  const textLanguages = getLexiconLanguages(lang);
  const labelLanguages = findLabelLanguages(occurrences, textLanguages);
  return occurrences.filter((occurrence) => {
    const { term } = occurrence;
    if (textLanguages.has(term.lang)) {
      return true;
    }
    const isFoodTerm = term.category === "exception" || isAllergen(term.category);
    return isFoodTerm && (isDistinctive(occurrence) || labelLanguages.includes(term.lang));
  });
}
