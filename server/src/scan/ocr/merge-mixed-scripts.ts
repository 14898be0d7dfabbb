import { getConfidence, groupIntoWords, hasLowConfidence, joinTokens, type Token } from "./tokens";
import { restoreZeros } from "./zeros";

const MIN_PADDLE_CONFIDENCE = 0.8;
const MIN_TESSERACT_CONFIDENCE = 0.7;
/** The share of a Tesseract word that must lie within a PaddleOCR word for both to be the same text. */
const MIN_OVERLAP_SHARE = 0.6;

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

function isWithin(word: Token, outer: Token): boolean {
  const overlap = Math.min(word.right, outer.right) - Math.max(word.left, outer.left);
  return overlap >= MIN_OVERLAP_SHARE * (word.right - word.left);
}

/** PaddleOCR is confident of lookalikes too: "3" for Bengali ও, and "PECTOPAH" for РЕСТОРАН. */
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

/** Gives a low-confidence `word` PaddleOCR's confidence, if PaddleOCR read the same digits there. */
function confirmDigits(word: Token, paddleCharacters: Token[]): Token {
  const paddleDigits = paddleCharacters.filter(
    ({ text, left, right }) => /\d/.test(text) && left < word.right && right > word.left,
  );
  const isConfirmed =
    paddleDigits.map(({ text }) => text).join("") === word.text.replace(/\P{Nd}/gu, "");
  return hasLowConfidence(word) && isConfirmed
    ? { ...word, confidence: Math.max(word.confidence, getConfidence(paddleDigits)) }
    : word;
}

/**
 * Merges two readings of a line in a script that PaddleOCR lacks. Tesseract's model for that script
 * garbles Latin words such as "mg", and some numbers, so those are taken from PaddleOCR.
 */
export function mergeMixedScripts(paddleCharacters: Token[], tesseractWords: Token[]): Token[] {
  const replacements = new Map<Token, Token[]>();
  for (const paddleWord of groupIntoWords(restoreZeros(paddleCharacters, tesseractWords))) {
    const words = tesseractWords.filter(
      (word) => isWithin(word, paddleWord) && !replacements.has(word),
    );
    if (paddleWord.confidence >= MIN_PADDLE_CONFIDENCE && isPaddleBetter(paddleWord, words)) {
      words.forEach((word, index) => {
        const replacement = { ...paddleWord, spaceProbability: word.spaceProbability };
        replacements.set(word, index === 0 ? [replacement] : []);
      });
    }
  }
  return tesseractWords.flatMap(
    (word) => replacements.get(word) ?? confirmDigits(word, paddleCharacters),
  );
}
