import { findTerms } from "./lexicon/find-terms";
import { getSentenceIndexes } from "./sentences";
import { isCriticalTerm } from "./term-flags";

/** Returns true if `text` has critical terms, and none of them is in its first sentence. */
export function hasLateCriticalTerms(text: string, lang: string): boolean {
  const offsets = findTerms(text, lang)
    .filter(isCriticalTerm)
    .map((match) => match.start);
  return offsets.length > 0 && !getSentenceIndexes(text, offsets).includes(0);
}
