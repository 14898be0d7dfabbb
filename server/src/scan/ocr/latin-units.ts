import { getCharacterIndex, getConfidence, isWithin, joinTokens, type Token } from "./tokens";

const QUANTITIES = /(\d+(?:[.,]\d+)*) ?(?:mcg|ml|[km]?g|kcal|iu)/gi;
const DIGIT = /\d/;
const LETTER = /\p{L}/u;

type Quantity = { token: Token; number: string };

/** Returns each number with a Latin unit as one token, with the confidence of the number alone. */
function findQuantities(paddleCharacters: Token[]): Quantity[] {
  const paddleText = joinTokens(paddleCharacters);
  return Array.from(paddleText.matchAll(QUANTITIES), ({ 0: text, 1: number = "", index }) => {
    const characters = paddleCharacters.slice(
      getCharacterIndex(paddleText, index),
      getCharacterIndex(paddleText, index + text.length),
    );
    const token = {
      text,
      confidence: getConfidence(characters.slice(0, number.length)),
      spaceProbability: 0,
      left: Math.min(...characters.map(({ left }) => left)),
      right: Math.max(...characters.map(({ right }) => right)),
    };
    return { token, number };
  });
}

/** PaddleOCR reads parts of other scripts' letters as digits, such as 60 for the Tamil ரை. */
function isLookalikeDigit({ text, left, right }: Token, tesseractWords: Token[]): boolean {
  const center = (left + right) / 2;
  return (
    DIGIT.test(text) &&
    tesseractWords.some(
      (word) => word.left <= center && center <= word.right && !DIGIT.test(word.text),
    )
  );
}

/** Tesseract writes at most one digit for each letter of the unit, and two for m. */
function isSameQuantity(tesseractText: string, { token, number }: Quantity): boolean {
  const maxLength = token.text.replace(" ", "").replace("m", "mm").length;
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
    confidence: isSameQuantity(text, quantity)
      ? Math.max(token.confidence, getConfidence(words))
      : 0,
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
    (character) => !isLookalikeDigit(character, tesseractWords),
  );
  return findQuantities(characters).reduce(restoreUnit, tesseractWords);
}
