import { translateRequestSchema } from "@lehja/contract";
import { expect, test } from "vitest";

import { needsPronunciation, selectPronunciation } from "./pronunciation";

function createRequest(targetLang: string, homeLang: string, text = "Thank you") {
  return translateRequestSchema.parse({
    text,
    sourceLang: "en",
    targetLang,
    homeLang,
    mode: "casual",
  });
}

test.each([
  ["ta", "hi", true],
  ["ja", "en", true],
  ["fr", "hi", false],
  ["mr", "hi", false],
])("target %s and home language %s need a pronunciation: %s", (targetLang, homeLang, expected) => {
  expect(needsPronunciation(createRequest(targetLang, homeLang))).toBe(expected);
});

test.each([
  ["ta", false],
  ["zh-Hans", true],
])("a 500-character source into %s needs a pronunciation: %s", (targetLang, expected) => {
  expect(needsPronunciation(createRequest(targetLang, "en", "word ".repeat(100)))).toBe(expected);
});

test.each([
  ["in the user's script", "நன்றி", "नन्ड्रि"],
  ["with a code in Latin letters", "ATM எங்கே?", "ATM एंगे?"],
  ["with a number spelled as it sounds", "500 ரூபாய்", "ऐनूरु रूबाय"],
  ["of a 200-character result", "அ".repeat(200), "अ"],
])("keeps a pronunciation %s", (_, targetText, pronunciation) => {
  const request = createRequest("ta", "hi");

  expect(selectPronunciation(request, { targetText, pronunciation })).toBe(pronunciation);
});

test.each([
  ["that is empty", "நன்றி", ""],
  ["in Latin letters, for a Hindi reader", "நன்றி", "nandri"],
  ["partly in the target's script", "மிக்க நன்றி நண்பா", "मिक्क नन्ड्रि நண்பா"],
  ["with a changed number", "500 ரூபாய்", "50 रूबाय"],
  ["of a 201-character result", "அ".repeat(201), "अ"],
])("drops a pronunciation %s", (_, targetText, pronunciation) => {
  const request = createRequest("ta", "hi");

  expect(selectPronunciation(request, { targetText, pronunciation })).toBeUndefined();
});
