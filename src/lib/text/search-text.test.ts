import { expect, test } from "vitest";

import { toSearchText } from "./search-text";

test.each([
  ["case and Latin accents", "Café", "cafe"],
  ["Cyrillic case", "Где", "где"],
  ["a precomposed nukta", "\u095Bरूर", "जरूर"],
  ["a combining nukta", "ज\u093Cरूर", "जरूर"],
  ["a candrabindu, which people type as an anusvara", "कहाँ", "कहां"],
  ["typographic apostrophes", "don’t", "don't"],
  ["runs of whitespace", "  two\n teas ", "two teas"],
])("folds %s", (_name, text, expected) => {
  expect(toSearchText(text)).toBe(expected);
});

test.each(["दिल", "काम", "ビール", "мой"])("keeps the marks that distinguish %s", (text) => {
  expect(toSearchText(text)).toBe(text);
});
