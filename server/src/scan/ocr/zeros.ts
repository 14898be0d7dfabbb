import { getCharacterIndex, joinTokens, type Token } from "./tokens";

/** PaddleOCR may drop the space after a word. One or two letters start a formula, such as H2O. */
const NUMBER_START = String.raw`(?:(?<![\p{sc=Latin}\d])|(?<=\p{sc=Latin}{3})(?=\d))`;
const DIGITS_WITH_O = String.raw`(?:\d[\d.,]*o|o[.,]\d)(?:[.,]?[\do])*`;
/** Only a unit may follow, which excludes 5oz and 1OD. */
const NUMBER_END = String.raw`(?=(?:[km]?g|mcg|ml)?(?![\p{sc=Latin}\d]))`;

/** Matches 5o0 and O.5. */
export const NUMBERS_WITH_LETTER_O = new RegExp(NUMBER_START + DIGITS_WITH_O + NUMBER_END, "giu");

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
