import { LEXICON_LANGUAGES } from "@lehja/contract";

import { readLexicon, type TermCategory } from "./lexicon-file";
import { createTermIndex, searchTermIndex, type Occurrence } from "./term-index";
import { selectOccurrences } from "./term-scope";
import { NUMBER_TOKEN, joinTokens, tokenizeText, type Token } from "./tokens";

/** A lexicon term in a text. `span` begins at offset `start` of the original text. */
export type TermMatch = { category: TermCategory; isRelated: boolean; span: string; start: number };

/** A text, and the token at each offset of its joined tokens. */
type IndexedText = { text: string; tokensByOffset: Token[] };

/** Notations whose digits matter, which patterns cannot express. They apply to every language. */
const NOTATIONS: [TermCategory, RegExp][] = [
  // A prescription's morning, noon and night doses: 1-0-1.
  ["dosage", /(?<![\d०-९০-৯.–-])[012½०१२০১২](?: ?[+–-] ?[012½०१२০১২]){2,3}(?![–-]?[\d०-९০-৯])/g],
  // Additives 220 to 228: E223, INS 223, or "preservative (223)" on Indian labels.
  [
    "sulphites",
    /\b(?:(?:e|ins)[ -]?22[0-8]\b|(?:preservative|conditioner|agent)s? ?\(22[0-8]\))/gi,
  ],
];

const termIndex = createTermIndex(LEXICON_LANGUAGES.flatMap(readLexicon));

function indexText(text: string, tokens: Token[]): IndexedText {
  const tokensByOffset: Token[] = [];
  for (const token of tokens) {
    // The space before a token maps to it too.
    for (let count = 0; count <= token.folded.length; count++) {
      tokensByOffset.push(token);
    }
  }
  return { text, tokensByOffset };
}

/** Returns the original text of the whole tokens between two offsets of the joined tokens. */
function getSpan({ text, tokensByOffset }: IndexedText, start: number, end: number): string {
  return text.slice(tokensByOffset[start]?.start, tokensByOffset[end - 1]?.end);
}

function isException({ term }: Occurrence): boolean {
  return term.category === "exception";
}

/** Returns true for a phrase split by a line break, or by a space that its spelling lacks. */
function mayBeSeparateItems({ term, start, end }: Occurrence, indexedText: IndexedText): boolean {
  const separator = term.spelling.includes(" ") ? /\n/ : /\s/;
  return separator.test(getSpan(indexedText, start, end));
}

/** Drops each occurrence inside a longer one or an exception, such as "butter" in "peanut butter". */
function dropNestedOccurrences(occurrences: Occurrence[], indexedText: IndexedText): Occurrence[] {
  const outermostFirst = occurrences.toSorted(
    (a, b) => a.start - b.start || b.end - a.end || Number(isException(b)) - Number(isException(a)),
  );
  const remaining: Occurrence[] = [];
  let outer: Occurrence | undefined;
  for (const occurrence of outermostFirst) {
    const { start, end } = occurrence;
    if (!outer || end > outer.end) {
      remaining.push(occurrence);
      if (!mayBeSeparateItems(occurrence, indexedText)) {
        outer = occurrence;
      }
    } else if (start === outer.start && end === outer.end && !isException(outer)) {
      remaining.push(occurrence);
    }
  }
  return remaining.filter((occurrence) => !isException(occurrence));
}

/** Locates `occurrence` in the original text. A dose includes its number, and a unit needs one. */
function createMatch(occurrence: Occurrence, indexedText: IndexedText): TermMatch | undefined {
  const { category, isRelated } = occurrence.term;
  const previousTokenOffset = occurrence.start - ` ${NUMBER_TOKEN}`.length;
  const followsNumber = indexedText.tokensByOffset[previousTokenOffset]?.folded === NUMBER_TOKEN;
  const isUnit = category === "doseUnit" || category === "weightUnit";
  if (isUnit && !followsNumber) {
    return undefined;
  }
  const includesNumber = followsNumber && (isUnit || category === "dosage");
  const start = includesNumber ? previousTokenOffset : occurrence.start;
  return {
    category,
    isRelated,
    span: getSpan(indexedText, start, occurrence.end),
    start: indexedText.tokensByOffset[start]?.start ?? 0,
  };
}

function findNotations(text: string): TermMatch[] {
  return NOTATIONS.flatMap(([category, pattern]) =>
    Array.from(text.matchAll(pattern), (match) => ({
      category,
      isRelated: false,
      span: match[0],
      start: match.index,
    })),
  );
}

/** Returns the lexicon terms in `text`, in text order. A word that several patterns match repeats. */
export function findTerms(text: string, lang: string): TermMatch[] {
  const tokens = tokenizeText(text, lang);
  const indexedText = indexText(text, tokens);
  const occurrences = selectOccurrences(searchTermIndex(termIndex, joinTokens(tokens)), lang);
  const matches = dropNestedOccurrences(occurrences, indexedText).flatMap(
    (occurrence) => createMatch(occurrence, indexedText) ?? [],
  );
  return [...matches, ...findNotations(text)].sort((a, b) => a.start - b.start);
}
