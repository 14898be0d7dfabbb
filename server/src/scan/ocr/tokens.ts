import { getMean } from "../../statistics";

/** A character or word that a recognizer read. A line is a list of tokens in logical order. */
export type Token = {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** True if the other recognizer contradicts the token's digits. Its number is then masked. */
  isDisputed?: boolean;
  /** The probability that a space precedes the token. */
  spaceProbability: number;
  /** The token's extent along the line's color image, in pixels. */
  left: number;
  right: number;
};

/** PaddleOCR was trained mostly on Chinese, and gives a real space a low probability. */
const MIN_SPACE_PROBABILITY = 0.08;
/** In pixels. A wide letter such as m reaches beyond its estimated extent. */
const MAX_LETTER_GAP = 12;
/** A recognizer mostly stays below this on a glyph that it does not know. */
const MIN_TOKEN_CONFIDENCE = 0.6;
/** The share of a Tesseract word that must lie within a PaddleOCR word for both to be the same text. */
const MIN_OVERLAP_SHARE = 0.6;

export function hasLowConfidence({ confidence }: Token): boolean {
  return confidence < MIN_TOKEN_CONFIDENCE;
}

export function isWithin(word: Token, outer: Token): boolean {
  const overlap = Math.min(word.right, outer.right) - Math.max(word.left, outer.left);
  return overlap >= MIN_OVERLAP_SHARE * (word.right - word.left);
}

function hasSpaceBefore({ spaceProbability }: Token): boolean {
  return spaceProbability >= MIN_SPACE_PROBABILITY;
}

export function joinTokens(tokens: Token[]): string {
  const parts = tokens.map((token) => (hasSpaceBefore(token) ? ` ${token.text}` : token.text));
  return parts.join("").trim();
}

export function splitIntoCharacters(tokens: Token[]): Token[] {
  return tokens.flatMap((token) =>
    Array.from(token.text, (text, index) => ({
      ...token,
      text,
      spaceProbability: index === 0 ? token.spaceProbability : 0,
    })),
  );
}

/** Converts `textIndex` in a result of `joinTokens` to an index in that of `splitIntoCharacters`. */
export function getCharacterIndex(text: string, textIndex: number): number {
  return Array.from(text.slice(0, textIndex).replaceAll(" ", "")).length;
}

/** Returns the mean confidence of the characters of `tokens`, or 0 if there are none. */
export function getConfidence(tokens: Token[]): number {
  return getMean(splitIntoCharacters(tokens).map(({ confidence }) => confidence));
}

/** Merges each run of `characters` that has no space or gap in it into one token. */
export function groupIntoWords(characters: Token[]): Token[] {
  const words: Token[] = [];
  for (const character of characters) {
    const word = words.at(-1);
    if (!word || hasSpaceBefore(character) || character.left > word.right + MAX_LETTER_GAP) {
      words.push({ ...character });
    } else {
      word.confidence = getConfidence([word, character]);
      word.text += character.text;
      word.right = character.right;
    }
  }
  return words;
}
