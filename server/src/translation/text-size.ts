const LETTERS = /[\p{L}\p{M}\p{N}]+/gu;
const HAN_CHARACTERS = /\p{sc=Han}+/gu;
/** Hiragana is left out: it mostly spells endings and politeness, which other languages lack. */
const SYLLABLE_CHARACTERS = /[\p{sc=Katakana}\p{sc=Hangul}\p{sc=Ethiopic}]+/gu;

function countMatchedCharacters(text: string, pattern: RegExp): number {
  return text.length - text.replace(pattern, "").length;
}

/**
 * Returns the size of `text` in letters of an alphabet, so that a text and its translation are
 * comparable across scripts. A Han character counts as three letters, and a syllable sign as two.
 */
export function getTextSize(text: string): number {
  return (
    countMatchedCharacters(text, LETTERS) +
    countMatchedCharacters(text, SYLLABLE_CHARACTERS) +
    2 * countMatchedCharacters(text, HAN_CHARACTERS)
  );
}
