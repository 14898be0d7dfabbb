import { expect, test } from "vitest";

import { countCharacters, nonEmptyTextSchema, sanitizeText } from "./text";

test.each([
  ["  tea \n", 3],
  ["a b\nc", 5],
  ["🍵", 1],
  ["नमस्ते", 6],
  [" ", 0],
])("%j has %i characters", (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test.each([
  ["trims", " tea\n", "tea"],
  ["unifies line endings", "a\r\n\r\nb\rc", "a\n\nb\nc"],
  ["removes NUL", "te\u0000a", "tea"],
  ["removes unpaired surrogates", "\uDC00tea\uD83C", "tea"],
  ["keeps emoji", "🍵", "🍵"],
  ["keeps the joiners that Indic spelling needs", "र्\u200Dया", "र्\u200Dया"],
])("sanitizeText %s", (_, text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});

test.each(["", " \n", "\u0000 "])("%j counts as empty", (text) => {
  expect(nonEmptyTextSchema.safeParse(text).success).toBe(false);
});
