import { getScript, isRomanised } from "@lehja/contract";

import { foldText } from "./fold-text";
import { getDecimalSeparator, listLocaleTerms } from "./locale-terms";
import { NUMERAL_PATTERN } from "./numerals";
import type { Term } from "./terms";
import { hasVocabularyFile, readVocabularyFile, type Grammar } from "./vocabulary-file";

export type Vocabulary = Grammar & {
  /** False for a language without a data file, whose spelled numbers cannot be read. */
  hasNumberWords: boolean;
  decimalSeparator: string;
  termsBySpelling: Map<string, Term>;
  /** Matches a numeral or a word. Its groups are a compound's prefix, a whole term and a stem. */
  tokenPattern: RegExp;
};

/** The kinds of term that can start a compound such as "zweihundertfünfzig". */
const PREFIX_KINDS: Term["kind"][] = ["number", "scale", "offset", "connector"];
const MAX_PREFIX_TERM_COUNT = 8;
const NUKTA_PATTERN = /\u093c|\u09bc|\u0a3c|\u0b3c/g;

function listSpellings(text: string): string[] {
  return [text.normalize("NFC"), text.normalize("NFD")]
    .flatMap((spelling) => [spelling, spelling.replace(NUKTA_PATTERN, "")])
    .map(foldText);
}

/** A spelling keeps its first meaning, except that it can stand for several units. */
function indexTerms(terms: Term[]): Map<string, Term> {
  const index = new Map<string, Term>();
  for (const term of terms) {
    for (const spelling of listSpellings(term.text)) {
      const first = index.get(spelling) ?? term;
      const units = first.kind === "unit" ? [...first.units, ...term.units] : first.units;
      index.set(spelling, { ...first, text: spelling, units: [...new Set(units)] });
    }
  }
  return index;
}

function createAlternation(terms: Term[]): string {
  return terms
    .map(({ text }) => text.replace("*", ""))
    .sort((a, b) => b.length - a.length)
    .map((text) => text.replaceAll(".", "\\."))
    .join("|");
}

function createTokenPattern(terms: Term[], spacing: Grammar["spacing"]): RegExp {
  const wholeTerms = terms.filter(({ text }) => !text.endsWith("*"));
  const words = createAlternation(wholeTerms);
  const stems = createAlternation(terms.filter(({ text }) => text.endsWith("*")));
  const parts = createAlternation(wholeTerms.filter(({ kind }) => PREFIX_KINDS.includes(kind)));
  const prefix = spacing === "compounds" ? `(?:${parts}){0,${MAX_PREFIX_TERM_COUNT}}?` : "";
  // In a script without spaces, only a Latin term such as "mg" has boundaries.
  const letter = spacing === "none" ? "[a-z]" : "[\\p{L}\\p{M}]";
  // A suffix in another script does not continue a Latin term: "500mg을".
  const nextLetter = `(?<=[a-z])\\p{sc=Latn}|(?<![a-z])${letter}`;
  const term = `(?<!${letter})(${prefix})(?:(${words})(?!${nextLetter})|(${stems})${letter}*)`;
  return new RegExp(`${term}|${NUMERAL_PATTERN}`, "gu");
}

function createVocabulary(lang: string): Vocabulary {
  const fileName = ["Hans", "Hant"].includes(getScript(lang)) ? "zh" : lang;
  const { terms, ...grammar } = readVocabularyFile(fileName);
  const hasNumberWords = hasVocabularyFile(fileName);
  // Romanised text borrows English numbers and units.
  const locale = isRomanised(lang) ? "en" : lang;
  const termsBySpelling = indexTerms([
    ...terms,
    ...(isRomanised(lang) ? readVocabularyFile("en").terms : []),
    ...readVocabularyFile("common").terms,
    ...listLocaleTerms(locale, !hasNumberWords),
  ]);
  return {
    ...grammar,
    hasNumberWords,
    decimalSeparator: getDecimalSeparator(locale),
    termsBySpelling,
    tokenPattern: createTokenPattern([...termsBySpelling.values()], grammar.spacing),
  };
}

const vocabularies = new Map<string, Vocabulary>();

/** Returns the vocabulary of `lang`, which is built on first use. */
export function getVocabulary(lang: string): Vocabulary {
  const vocabulary = vocabularies.get(lang) ?? createVocabulary(lang);
  vocabularies.set(lang, vocabulary);
  return vocabulary;
}
