import { restoreLatinUnits } from "./latin-units";
import {
  getConfidence,
  groupIntoWords,
  hasLowConfidence,
  isWithin,
  joinTokens,
  type Token,
} from "./tokens";
import { hasAsciiDigit } from "./uncertain-numbers";
import { restoreZeros } from "./zeros";

const MIN_PADDLE_CONFIDENCE = 0.8;
const MIN_TESSERACT_CONFIDENCE = 0.7;

export const LATIN_WORD = /[A-Za-z]{2}/;
export const ASCII_TEXT = /^\p{ASCII}+$/u;
const CYRILLIC = /\p{sc=Cyrillic}/u;
/** Latin letters that PaddleOCR seldom writes in place of a Cyrillic one. */
const DISTINCTLY_LATIN_LETTER = /[DFGIJLQSVZdfgijlqsvz]/;
/** PaddleOCR reads some lower-case Cyrillic letters as capitals: "LeHa" for Цена. */
const CYRILLIC_CASE_PATTERN = /[a-z][BHIKMT]/;
/** PaddleOCR reads it as 8. */
const BENGALI_FOUR = "৪";

/** Returns true if PaddleOCR's reading `text` cannot be of Cyrillic letters. */
export function isDistinctlyLatin(text: string): boolean {
  return DISTINCTLY_LATIN_LETTER.test(text) && !CYRILLIC_CASE_PATTERN.test(text);
}

/** PaddleOCR is confident of homoglyphs too: "3" for Bengali ও, and "PECTOPAH" for РЕСТОРАН. */
function isPaddleBetter(paddleWord: Token, tesseractWords: Token[]): boolean {
  const text = joinTokens(tesseractWords);
  if (!ASCII_TEXT.test(paddleWord.text) || text.includes(paddleWord.text)) {
    return false;
  }
  if (ASCII_TEXT.test(text)) {
    return LATIN_WORD.test(paddleWord.text) || paddleWord.text.length >= text.length;
  }
  if (CYRILLIC.test(text)) {
    return isDistinctlyLatin(paddleWord.text);
  }
  return (
    LATIN_WORD.test(paddleWord.text) ||
    (getConfidence(tesseractWords) < MIN_TESSERACT_CONFIDENCE && !text.includes(BENGALI_FOUR))
  );
}

/** Returns the characters of `word`, whose mean confidence would hide an uncertain digit. */
function getCharacters(word: Token, paddleCharacters: Token[]): Token[] {
  return paddleCharacters
    .filter(({ left, right }) => left >= word.left && right <= word.right)
    .map((character, index) => ({
      ...character,
      spaceProbability: index === 0 ? word.spaceProbability : 0,
    }));
}

/** Raises the confidence of `word` if PaddleOCR read its digits too, or else marks it as disputed. */
function compareDigits(word: Token, paddleCharacters: Token[]): Token {
  const digits = word.text.replace(/\P{Nd}/gu, "");
  const characters = paddleCharacters.filter(
    ({ left, right }) => left < word.right && right > word.left,
  );
  if (!ASCII_TEXT.test(digits) || characters.length === 0) {
    return word;
  }
  const paddleDigits = characters.filter(hasAsciiDigit);
  const paddleText = paddleDigits.map(({ text }) => text).join("");
  if (paddleText === digits && hasLowConfidence(word)) {
    return { ...word, confidence: Math.max(word.confidence, getConfidence(paddleDigits)) };
  }
  // `characters` may reach into the neighboring words.
  return paddleText.includes(digits) ? word : { ...word, isDisputed: true };
}

/**
 * Merges two readings of a line in a script that PaddleOCR lacks. Tesseract's model for that script
 * garbles Latin words such as "mg", and some numbers, so those are taken from PaddleOCR.
 */
export function mergeMixedScripts(paddleReading: Token[], tesseractReading: Token[]): Token[] {
  const paddleCharacters = restoreZeros(paddleReading, tesseractReading);
  const tesseractWords = restoreLatinUnits(paddleCharacters, tesseractReading);
  const replacements = new Map<Token, Token[]>();
  for (const paddleWord of groupIntoWords(paddleCharacters)) {
    const words = tesseractWords.filter(
      (word) => isWithin(word, paddleWord) && !replacements.has(word),
    );
    if (paddleWord.confidence >= MIN_PADDLE_CONFIDENCE && isPaddleBetter(paddleWord, words)) {
      words.forEach((word, index) => {
        const replacement = { ...paddleWord, spaceProbability: word.spaceProbability };
        replacements.set(word, index === 0 ? getCharacters(replacement, paddleCharacters) : []);
      });
    }
  }
  return tesseractWords.flatMap(
    (word) => replacements.get(word) ?? compareDigits(word, paddleCharacters),
  );
}
