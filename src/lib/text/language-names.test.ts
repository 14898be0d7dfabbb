import { LANGUAGES } from "@lehja/contract";
import { expect, test } from "vitest";

import { getLanguageName, searchLanguages } from "./language-names";

test("names a romanised language as the language itself", () => {
  expect(getLanguageName("hi-Latn", "en")).toBe("Hindi");
});

test.each([
  ["its English name", " TAMIL ", "en", "ta"],
  ["its native name", "தமி", "en", "ta"],
  ["its name in the app language", "तमिल", "hi", "ta"],
  ["its native name without accents", "espanol", "en", "es"],
  ["a prefix, ahead of names that contain it", "ar", "en", "ar"],
])("finds a language by %s", (_name, query, appLang, expectedTag) => {
  expect(searchLanguages(LANGUAGES, query, appLang)[0]?.tag).toBe(expectedTag);
});
