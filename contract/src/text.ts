import { z } from "zod";

/** Returns the number of Unicode code points in `text` after trimming. Every length limit uses it. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;

/** Unicode encodes each set of digits as ten consecutive code points, from zero. Sets may adjoin. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingCount = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - precedingCount - 1))) {
    precedingCount++;
  }
  return precedingCount % 10;
}

/** Replaces the digits of every script in `text` with 0 to 9. */
export function toAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGITS, (digit) => String(getDigitValue(digit)));
}

// With the `u` flag, the surrogate range matches unpaired surrogates only.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000\uD800-\uDFFF]/gu;

/** Trims `text`, unifies line endings, and removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text
    .replace(UNSTORABLE_CHARACTERS, "")
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n")
    .trim();
}

/** Any text from a user. It may be empty. */
export const textSchema = z.string().overwrite(sanitizeText);

export const nonEmptyTextSchema = textSchema.min(1);
