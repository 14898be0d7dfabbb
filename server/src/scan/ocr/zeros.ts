import { getCharacterIndex, joinTokens, type Token } from "./tokens";

/** A number with the letter O in it, such as 5o0 or O.5. It does not match 5oz, 1OD or H2O. */
export const NUMBERS_WITH_LETTER_O =
  /(?<![\p{sc=Latin}\d])(?:\d[\d.,]*o|o[.,]\d)(?:[.,]?[\do])*(?=(?:[km]?g|mcg|ml)?(?![\p{sc=Latin}\d]))/giu;

export function hasNumberWithLetterO(tokens: Token[]): boolean {
  return joinTokens(tokens).match(NUMBERS_WITH_LETTER_O) !== null;
}

/**
 * Replaces the letter O with 0 in each number that Tesseract read with zeros. Without that
 * confirmation, "1o2" may be the Spanish "1 o 2".
 */
export function restoreZeros(paddleCharacters: Token[], tesseractWords: Token[]): Token[] {
  const paddleText = joinTokens(paddleCharacters);
  const texts = paddleCharacters.map(({ text }) => text);
  for (const { 0: match, index } of paddleText.matchAll(NUMBERS_WITH_LETTER_O)) {
    const number = match.replace(/o/gi, "0");
    if (joinTokens(tesseractWords).includes(number)) {
      texts.splice(getCharacterIndex(paddleText, index), number.length, ...Array.from(number));
    }
  }
  return paddleCharacters.map((character, index) => ({ ...character, text: texts[index] ?? "" }));
}
