import { getBaseTag } from "./languages";

/** The languages that the server has a safety lexicon for. */
export const LEXICON_LANGUAGES: readonly string[] = ["en", "hi"];

export function hasLexicon(tag: string): boolean {
  return LEXICON_LANGUAGES.includes(getBaseTag(tag));
}
