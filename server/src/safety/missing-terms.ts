import {
  ALLERGENS,
  dropDuplicateFlags,
  getBaseTag,
  hasLexicon,
  type Flag,
  type Mode,
} from "@lehja/contract";

import { hasAllergyDenial, isAffirmative } from "./allergy-denial";
import { findTerms, type TermMatch } from "./lexicon/find-terms";
import { MEDICAL_ALLERGENS, getBaseCategory } from "./lexicon/lexicon-file";
import { getSentenceIndexes, splitSentences } from "./sentences";
import { getFlaggedCategories } from "./term-flags";
import type { TextPair } from "./text-pair";

const STATEMENT_CATEGORIES = new Set<string>(["allergy", ...ALLERGENS, ...MEDICAL_ALLERGENS]);

function isAllergyWord(match: TermMatch): boolean {
  return match.category === "allergy";
}

/** Returns the words that state an allergy in `text`, and the allergens that they refer to. */
function findAllergyStatement(text: string, allMatches: TermMatch[]): TermMatch[] {
  const matches = allMatches.filter(
    (match) => !match.isRelated && STATEMENT_CATEGORIES.has(match.category),
  );
  if (!matches.some(isAllergyWord)) {
    return [];
  }
  const offsets = matches.map((match) => match.start);
  const sentenceIndexes = getSentenceIndexes(text, offsets);
  const allergySentenceIndexes = new Set(
    matches.flatMap((match, index) => (isAllergyWord(match) ? sentenceIndexes[index] : [])),
  );
  const sameSentenceMatches = matches.filter((_, index) =>
    allergySentenceIndexes.has(sentenceIndexes[index]),
  );
  // "Does this have peanuts? I am allergic." names its allergen in another sentence.
  return sameSentenceMatches.every(isAllergyWord) ? matches : sameSentenceMatches;
}

/** Returns true if the translation says "not allergic", and the source affirms all its allergies. */
function isAllergyReversed(pair: TextPair, sourceMatches: TermMatch[]): boolean {
  if (!hasAllergyDenial(pair.targetText, pair.targetLang)) {
    return false;
  }
  const sentences = splitSentences(pair.sourceText);
  const offsets = sourceMatches.filter(isAllergyWord).map((match) => match.start);
  return getSentenceIndexes(pair.sourceText, offsets).every((index) =>
    isAffirmative(sentences[index] ?? "", pair.sourceLang),
  );
}

/** Returns the terms of `statement` that have no equivalent among `targetCategories`. */
function findUntranslatedTerms(statement: TermMatch[], targetCategories: Set<string>): TermMatch[] {
  const isTranslated = (match: TermMatch): boolean => targetCategories.has(match.category);
  // A word for several allergens, such as "shellfish", is translated if any of them is.
  const translatedAllergens = new Set(
    statement
      .filter((match) => !isAllergyWord(match) && isTranslated(match))
      .map(({ span }) => span),
  );
  return statement.filter((match) =>
    isAllergyWord(match) ? !isTranslated(match) : !translatedAllergens.has(match.span),
  );
}

/** Flags each word of an allergy stated in the source that the translation has no equivalent for. */
export function findMissingTerms(pair: TextPair, mode: Mode): Flag[] {
  const hasLexicons = hasLexicon(getBaseTag(pair.sourceLang)) && hasLexicon(pair.targetLang);
  if (!hasLexicons || !getFlaggedCategories(mode).includes("allergy")) {
    return [];
  }
  const sourceMatches = findTerms(pair.sourceText, pair.sourceLang);
  const statement = findAllergyStatement(pair.sourceText, sourceMatches);
  if (statement.length === 0) {
    return [];
  }
  const targetCategories = new Set(
    findTerms(pair.targetText, pair.targetLang).map((match) => getBaseCategory(match.category)),
  );
  if (isAllergyReversed(pair, sourceMatches)) {
    targetCategories.delete("allergy");
  }
  const flags = findUntranslatedTerms(statement, targetCategories).map<Flag>(({ span }) => ({
    kind: "critical",
    category: "term_missing",
    span,
    message: "The source states an allergy, and the translation may have lost this part of it.",
  }));
  return dropDuplicateFlags(flags);
}
