import { UNIT_PATTERN } from "./number-patterns";
import { getCharacterIndex, getConfidence, isWithin, joinTokens, type Token } from "./tokens";
import { hasAsciiDigit } from "./uncertain-numbers";

const QUANTITIES = new RegExp(String.raw`(\d+(?:[.,]\d+)*) ?(${UNIT_PATTERN})`, "gi");
const LETTER = /\p{L}/u;

type Quantity = { token: Token; number: string; unit: string };

/** Returns each number with a Latin unit as one token, with the confidence of the number alone. */
function findQuantities(paddleCharacters: Token[]): Quantity[] {
  const paddleText = joinTokens(paddleCharacters);
  return Array.from(paddleText.matchAll(QUANTITIES), (match) => {
    const [text, number = "", unit = ""] = match;
    const characters = paddleCharacters.slice(
      getCharacterIndex(paddleText, match.index),
      getCharacterIndex(paddleText, match.index + text.length),
    );
    const token = {
      text,
      confidence: getConfidence(characters.slice(0, number.length)),
      spaceProbability: 0,
      left: Math.min(...characters.map(({ left }) => left)),
      right: Math.max(...characters.map(({ right }) => right)),
    };
    return { token, number, unit };
  });
}

/** PaddleOCR reads parts of other scripts' letters as digits, such as 60 for the Tamil ரை. */
function isHomoglyphDigit(character: Token, tesseractWords: Token[]): boolean {
  const center = (character.left + character.right) / 2;
  return (
    hasAsciiDigit(character) &&
    tesseractWords.some(
      (word) => word.left <= center && center <= word.right && !hasAsciiDigit(word),
    )
  );
}

/** Tesseract writes at most one digit for each letter of `unit`, and two for m. */
function isSameQuantity(tesseractText: string, { number, unit }: Quantity): boolean {
  const maxLength = number.length + unit.length + (unit.includes("m") ? 1 : 0);
  return tesseractText.startsWith(number) && tesseractText.replaceAll(" ", "").length <= maxLength;
}

function restoreUnit(tesseractWords: Token[], quantity: Quantity): Token[] {
  const { token } = quantity;
  const words = tesseractWords.filter((word) => isWithin(word, token));
  const [firstWord] = words;
  const text = joinTokens(words);
  if (!firstWord || LETTER.test(text)) {
    return tesseractWords;
  }
  const replacement = {
    ...token,
    confidence: Math.max(token.confidence, getConfidence(words)),
    isDisputed: !isSameQuantity(text, quantity),
    spaceProbability: firstWord.spaceProbability,
  };
  return tesseractWords.toSpliced(tesseractWords.indexOf(firstWord), words.length, replacement);
}

/**
 * Takes each number with a Latin unit from PaddleOCR, where Tesseract read no letter. A model
 * without Latin letters writes digits for them, and so reads 650mg as 650079.
 */
export function restoreLatinUnits(paddleCharacters: Token[], tesseractWords: Token[]): Token[] {
  const characters = paddleCharacters.filter(
    (character) => !isHomoglyphDigit(character, tesseractWords),
  );
  return findQuantities(characters).reduce(restoreUnit, tesseractWords);
}
