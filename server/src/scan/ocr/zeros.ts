import { NUMBERS_WITH_LETTER_O } from "./number-patterns";
import { getCharacterIndex, joinTokens, type Token } from "./tokens";

const LETTERS_O = /o/gi;

export function hasNumberWithLetterO(tokens: Token[]): boolean {
  return joinTokens(tokens).match(NUMBERS_WITH_LETTER_O) !== null;
}

/**
 * Replaces the letter O with 0 in each number that Tesseract read with zeros. Without that
 * confirmation, "1o2" may be the Spanish "1 o 2".
 */
export function restoreZeros(paddleCharacters: Token[], tesseractWords: Token[]): Token[] {
  const paddleText = joinTokens(paddleCharacters);
  const zeroIndexes = new Set<number>();
  for (const match of paddleText.matchAll(NUMBERS_WITH_LETTER_O)) {
    const [number] = match;
    if (joinTokens(tesseractWords).includes(number.replace(LETTERS_O, "0"))) {
      for (const letter of number.matchAll(LETTERS_O)) {
        zeroIndexes.add(getCharacterIndex(paddleText, match.index + letter.index));
      }
    }
  }
  return paddleCharacters.map((character, index) =>
    zeroIndexes.has(index) ? { ...character, text: "0" } : character,
  );
}
