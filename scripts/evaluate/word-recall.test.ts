import { expect, test } from "vitest";

import { getWordRecall } from "./word-recall";

test.each([
  ["ignores case, order and punctuation", "Exit, gate 4", "GATE 4 (exit)", "en", 1],
  ["requires a whole word", "nut oil", "peanut oil", "en", 0.5],
  ["requires the accents", "blé dur", "ble dur", "fr", 0.5],
  ["requires the decimal separator", "2.5 ml", "2 5 ml", "en", 0.5],
  ["requires a repeated word each time", "tea tea", "tea", "en", 0.5],
  ["matches substrings in Japanese", "出口 改札", "東出 口です", "ja", 0.5],
])("%s", (_title, expectedText, actualText, lang, recall) => {
  expect(getWordRecall(expectedText, actualText, lang)).toBe(recall);
});
