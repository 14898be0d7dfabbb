import { expect, test } from "vitest";

import { LANGUAGES } from "./language-table";
import {
  findLanguage,
  getLanguage,
  getRomanisedTag,
  getScript,
  homeLanguageSchema,
  isRightToLeft,
  languageTagSchema,
  sourceLanguageSchema,
} from "./languages";

// prettier-ignore
const SCHEDULED_LANGUAGES = [
  "as", "bn", "brx", "doi", "gu", "hi", "kn", "ks", "kok", "mai", "ml",
  "mni", "mr", "ne", "or", "pa", "sa", "sat", "sd", "ta", "te", "ur",
];

const tags = LANGUAGES.map(({ tag }) => tag);

test("lists at least 130 languages", () => {
  expect(tags.length).toBeGreaterThanOrEqual(130);
});

test("every tag is unique and canonical BCP-47", () => {
  expect(Intl.getCanonicalLocales(tags)).toEqual(tags);
});

test("lists the 22 scheduled languages as Indian", () => {
  expect(SCHEDULED_LANGUAGES.filter((tag) => findLanguage(tag)?.isIndian)).toHaveLength(22);
});

test("a romanised tag names its base language", () => {
  expect(getLanguage("hi-Latn").englishName).toBe("Hindi");
});

test.each(["hi", "hi-Latn"])("the romanised tag of %s is hi-Latn", (tag) => {
  expect(getRomanisedTag(tag)).toBe("hi-Latn");
});

test("getLanguage names an unknown tag", () => {
  expect(() => getLanguage("tlh")).toThrow('language tag "tlh" is not in LANGUAGES');
});

test.each([
  ["pa", "Guru"],
  ["pa-Latn", "Latn"],
  ["zh-Hans", "Hans"],
  ["zh-Hant", "Hant"],
])("%s is written in %s", (tag, expected) => {
  expect(getScript(tag)).toBe(expected);
});

test.each([
  ["ur", true],
  ["he", true],
  ["dv", true],
  ["ur-Latn", false],
  ["hi", false],
])("%s is right to left: %s", (tag, expected) => {
  expect(isRightToLeft(tag)).toBe(expected);
});

test.each(["detect", "hi-Latn"])("%s is a source but not a target", (tag) => {
  expect(sourceLanguageSchema.safeParse(tag).success).toBe(true);
  expect(languageTagSchema.safeParse(tag).success).toBe(false);
});

test("a language in Latin script has no romanised tag", () => {
  expect(sourceLanguageSchema.safeParse("en-Latn").success).toBe(false);
});

test("the home language defaults to English", () => {
  expect(homeLanguageSchema.parse(undefined)).toBe("en");
});
