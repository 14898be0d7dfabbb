import { TRANSCRIPTION_LANGUAGES } from "@lehja/contract";
import { expect, test } from "vitest";

import { findLanguageTag, findWhisperCode } from "./whisper-languages";

test.each([
  ["hi", "hi"],
  ["yue", "yue"],
  ["zh-Hans", "zh"],
  ["zh-Hant", "zh"],
  ["fil", "tl"],
  ["nb", "no"],
  ["jv", "jw"],
])("maps tag %s to code %s", (tag, expectedCode) => {
  expect(findWhisperCode(tag)).toBe(expectedCode);
});

test.each(["or", "kok", "mai", "mni"])("has no code for %s, which Whisper lacks", (tag) => {
  expect(findWhisperCode(tag)).toBeUndefined();
});

test.each([
  ["hindi", "hi"],
  ["haitian creole", "ht"],
  ["chinese", "zh-Hans"],
  ["tagalog", "fil"],
  ["norwegian", "nb"],
  ["nynorsk", "nb"],
  ["javanese", "jv"],
  ["myanmar", "my"],
  ["maori", "mi"],
])("maps name %s to tag %s", (name, expectedTag) => {
  expect(findLanguageTag(name)).toBe(expectedTag);
});

test("maps every code back to its tag, except the one that both Chinese scripts share", () => {
  const changedTags = TRANSCRIPTION_LANGUAGES.filter(
    (tag) => findLanguageTag(findWhisperCode(tag) ?? "") !== tag,
  );

  expect(changedTags).toEqual(["zh-Hant"]);
});
