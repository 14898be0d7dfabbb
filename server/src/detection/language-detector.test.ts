import { textLanguageSchema } from "@lehja/contract";
import fc from "fast-check";
import { expect, test } from "vitest";

import { loadLanguageDetector, MIN_DETECTION_CONFIDENCE } from "./language-detector";

const { detectLanguage } = await loadLanguageDetector();

function detectTag(text: string, homeLang = "en") {
  const { tag, confidence } = detectLanguage(text, homeLang);
  return confidence >= MIN_DETECTION_CONFIDENCE ? tag : "unsure";
}

test.each([
  "hello friend",
  "bring the bill",
  "thanks",
  "chest pain",
  "Two teas, please",
  "WHERE IS THE STATION",
  "I’m allergic to peanuts",
  "Take paracetamol 500 mg twice daily",
  "Rice\nLentils\n\nPay at the counter",
  "one chai please",
  "thank you bhai",
  "The committee postponed the announcement of the quarterly dividend",
])("detects %j as English", (text) => {
  expect(detectTag(text, "hi")).toBe("en");
});

test.each([
  ["ಅಂಗಡಿ ಎಲ್ಲಿದೆ?", "kn"],
  ["स्टेशन कहाँ है?", "hi"],
  ["स्टेशन कुठे आहे?", "mr"],
  ["আমার জল চাই", "bn"],
  ["মোক পানী লাগে", "as"],
  ["Wo ist der Bahnhof?", "de"],
  ["Quisiera reservar una mesa para esta noche", "es"],
  ["Где находится вокзал?", "ru"],
  ["駅はどこですか", "ja"],
  ["東京駅", "ja"],
  ["请开门", "zh-Hans"],
  ["車站在哪裡？", "zh-Hant"],
  ["車站喺邊度？", "yue"],
])("detects %s as %s", (text, expected) => {
  expect(detectTag(text)).toBe(expected);
});

test.each([
  ["bhaiya station kitni door hai", "hi-Latn"],
  ["station kahan hai", "hi-Latn"],
  ["kal milte hain", "hi-Latn"],
  ["station enga irukku", "ta-Latn"],
  ["tumi kemon acho", "bn-Latn"],
])("detects romanised %s as %s", (text, expected) => {
  expect(detectTag(text)).toBe(expected);
});

test.each([
  ["ATM کہاں ہے؟", "ur"],
  ["मुझे Dolo tablet चाहिए", "hi"],
])("ignores the Latin words in %s", (text, expected) => {
  expect(detectTag(text)).toBe(expected);
});

test("does not take mostly Latin words in a Hindi sentence for English", () => {
  expect(detectTag("blood pressure tablet चाहिए")).toBe("unsure");
});

test.each([
  ["धन्यवाद", "en", "hi"],
  ["धन्यवाद", "mr", "mr"],
  ["station kahan hai", "ur", "ur-Latn"],
  ["你好", "zh-Hant", "zh-Hant"],
])("detects %s, with home language %s, as %s", (text, homeLang, expected) => {
  expect(detectTag(text, homeLang)).toBe(expected);
});

test("is unsure of a sentence that is both Danish and Norwegian", () => {
  expect(detectTag("Jeg har en hund")).toBe("unsure");
});

test("does not let the home language override the text", () => {
  expect(detectTag("मुझे बुखार है", "mai")).toBe("hi");
});

test.each([
  ["pain", ["en", "fr"]],
  ["出口", ["ja", "zh-Hans"]],
])("is unsure of %s, and lists both of its languages first", (text, expected) => {
  expect(detectTag(text)).toBe("unsure");
  expect(detectLanguage(text, "en").candidates.slice(0, 2).sort()).toEqual(expected);
});

test.each(["12345", "🙂?!", "https://example.com"])("finds no language in %s", (text) => {
  expect(detectLanguage(text, "en")).toEqual({ tag: null, confidence: 0, candidates: [] });
});

test("names only listed languages, whatever the text", () => {
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: "grapheme" }), fc.lorem());

  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { candidates } = detectLanguage(text, "hi");
      expect(textLanguageSchema.array().safeParse(candidates).success).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
