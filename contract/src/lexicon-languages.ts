/** The languages that the server has a safety lexicon for. */
// prettier-ignore
export const LEXICON_LANGUAGES: readonly string[] = [
  "en", "hi", "hi-Latn", "bn", "mr", "te", "ta", "gu", "ur", "kn", "or", "ml", "pa", "as", "ne",
  "ar", "bg", "ca", "cs", "da", "de", "el", "es", "et", "fa", "fi", "fr", "he", "hr", "hu", "id",
  "it", "ja", "ko", "lt", "ms", "nb", "nl", "pl", "pt", "ro", "ru", "sk", "sl", "sr", "sv", "th",
  "tr", "uk", "vi", "zh-Hans", "zh-Hant",
];

/** Romanised text needs a lexicon of its own: `hi-Latn` has one, and `ta-Latn` does not. */
export function hasLexicon(tag: string): boolean {
  return LEXICON_LANGUAGES.includes(tag);
}
