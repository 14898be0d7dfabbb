import {
  ALLERGENS,
  dropDuplicateFlags,
  isAllergen,
  isSafetyMode,
  type Allergen,
  type Flag,
  type Mode,
} from "@lehja/contract";

import { findTerms, type TermMatch } from "./lexicon/find-terms";
import { getBaseCategory } from "./lexicon/lexicon-file";
import type { TextPair } from "./text-pair";

export const CRITICAL_CATEGORIES = ["dosage", "allergy", "danger", "urgency"] as const;

type CriticalCategory = (typeof CRITICAL_CATEGORIES)[number];
type TermFlagCategory = CriticalCategory | Allergen;

const SCAN_CATEGORIES: TermFlagCategory[] = ["dosage", "danger", ...ALLERGENS];

// A message reports a mention and never what a food contains: "no peanuts" is flagged as well.
const CRITICAL_MESSAGES: Record<CriticalCategory, string> = {
  dosage: "Mentions a dose or when to take it.",
  allergy: "Mentions an allergy or intolerance.",
  danger: "Mentions a danger.",
  urgency: "Mentions something urgent.",
};

/** Returns the categories that `mode` flags. */
export function getFlaggedCategories(mode: Mode): TermFlagCategory[] {
  if (isSafetyMode(mode)) {
    return [...CRITICAL_CATEGORIES, ...ALLERGENS];
  }
  return mode === "restaurant" ? ["allergy", ...ALLERGENS] : [];
}

/** Returns the one of `categories` that `match` raises, if any. */
function findFlagCategory(
  match: TermMatch,
  categories: readonly TermFlagCategory[],
): TermFlagCategory | undefined {
  const baseCategory = getBaseCategory(match.category);
  return categories.find((category) => category === baseCategory);
}

export function isCriticalTerm(match: TermMatch): boolean {
  return findFlagCategory(match, CRITICAL_CATEGORIES) !== undefined;
}

function createFlag(category: TermFlagCategory, span: string): Flag {
  return isAllergen(category)
    ? { kind: "allergen", category, span, message: `Mentions an allergen: ${category}.` }
    : { kind: "critical", category, span, message: CRITICAL_MESSAGES[category] };
}

function createFlags(matches: TermMatch[], categories: TermFlagCategory[]): Flag[] {
  const flags = matches.flatMap((match) => {
    const category = findFlagCategory(match, categories);
    return category ? createFlag(category, match.span) : [];
  });
  return dropDuplicateFlags(flags);
}

/** Returns the lexicon flags that `mode` asks for: the translation's, then the source's. */
export function findTermFlags(pair: TextPair, mode: Mode): Flag[] {
  const categories = getFlaggedCategories(mode);
  if (categories.length === 0) {
    return [];
  }
  const targetMatches = findTerms(pair.targetText, pair.targetLang);
  const sourceMatches = findTerms(pair.sourceText, pair.sourceLang);
  return createFlags([...targetMatches, ...sourceMatches], categories);
}

/** Returns true if `match` is a sentence by itself, so that no word negates or qualifies it. */
function isWholeSentence({ start, span }: TermMatch, text: string): boolean {
  const precedingText = text.slice(0, start).trimEnd();
  const followingText = text.slice(start + span.length).trimStart();
  return [precedingText.at(-1), followingText.at(0)].every((character = ".") => character === ".");
}

/** Returns the dosage (critical), danger (warning) and allergen flags of one scanned text. */
export function findScanFlags(text: string, lang: string): Flag[] {
  const matches = findTerms(text, lang);
  const hasDosageWord = matches.some((match) => match.category === "dosage");
  const scanMatches = matches
    // On a pack or a menu, grams are a weight unless the text also has a dosage word.
    .filter((match) => match.category !== "weightUnit" || hasDosageWord)
    // A pack's own "Gluten-free." lists no ingredient. "Not gluten-free" is still flagged.
    .filter((match) => match.category !== "glutenFree" || !isWholeSentence(match, text));
  return createFlags(scanMatches, SCAN_CATEGORIES).map((flag) =>
    flag.category === "danger" ? { ...flag, kind: "warning" } : flag,
  );
}
