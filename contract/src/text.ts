import { z } from "zod";

/** Returns the number of Unicode code points in `text` after trimming. Every length limit uses it. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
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
