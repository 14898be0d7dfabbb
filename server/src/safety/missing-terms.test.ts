import type { Mode } from "@lehja/contract";
import { expect, test } from "vitest";

import { findMissingTerms } from "./missing-terms";
import type { TextPair } from "./text-pair";

/** "I like peanuts" as the translation of a peanut allergy. */
const LOST_ALLERGY = {
  sourceText: "I am allergic to peanuts",
  sourceLang: "en",
  targetText: "मुझे मूँगफली पसंद है",
  targetLang: "hi",
};

function findMissingSpans(overrides: Partial<TextPair>, mode: Mode = "medical") {
  return findMissingTerms({ ...LOST_ALLERGY, ...overrides }, mode).map((flag) => flag.span);
}

test.each(["medical", "emergency", "restaurant"] as const)("flags a lost allergy in %s", (mode) => {
  expect(findMissingTerms(LOST_ALLERGY, mode)).toMatchObject([
    { kind: "critical", category: "term_missing", span: "allergic" },
  ]);
});

test("checks nothing in other modes", () => {
  expect(findMissingSpans({}, "casual")).toEqual([]);
});

test("flags an allergen that became another", () => {
  expect(findMissingSpans({ targetText: "मुझे बादाम से एलर्जी है" })).toEqual(["peanuts"]);
});

test("flags an allergen dropped from a list", () => {
  const sourceText = "I am allergic to milk, sesame and eggs";
  const targetText = "मुझे दूध और अंडे से एलर्जी है";

  expect(findMissingSpans({ sourceText, targetText })).toEqual(["sesame"]);
});

test("flags a lost drug", () => {
  const sourceText = "I am allergic to penicillin";
  const targetText = "मुझे दवा से एलर्जी है";

  expect(findMissingSpans({ sourceText, targetText })).toEqual(["penicillin"]);
});

test("flags a lost allergen that another sentence names", () => {
  const sourceText = "Does this have prawns? I am allergic.";
  const targetText = "इसमें क्या है? मुझे एलर्जी है।";

  expect(findMissingSpans({ sourceText, targetText })).toEqual(["prawns"]);
});

test.each([
  ["hi", "मुझे मूँगफली से एलर्जी नहीं है"],
  ["ta", "எனக்கு வேர்க்கடலை ஒவ்வாமை இல்லை"],
  ["de", "Ich habe keine Erdnussallergie"],
  ["ja", "ピーナッツアレルギーはありません。"],
  ["th", "ฉันไม่แพ้ถั่วลิสง"],
])("flags an allergy that the translation into %s denies", (targetLang, targetText) => {
  expect(findMissingSpans({ targetText, targetLang })).toEqual(["allergic"]);
});

test.each(["I am not allergic", "dont have allergies", "No asthma, diabetes or allergies"])(
  "accepts a denial as the translation of %s",
  (sourceText) => {
    expect(findMissingSpans({ sourceText, targetText: "मुझे एलर्जी नहीं है" })).toEqual([]);
  },
);

test("accepts a question that is translated in the negative", () => {
  const sourceText = "you have allergies";

  expect(findMissingSpans({ sourceText, targetText: "आपको एलर्जी नहीं है?" })).toEqual([]);
});

test("checks a romanised source", () => {
  const source = { sourceText: "mujhe doodh se allergy hai", sourceLang: "hi-Latn" };

  expect(
    findMissingSpans({ ...source, targetText: "I have an allergy", targetLang: "en" }),
  ).toEqual(["doodh"]);
});

test.each([
  ["hi", "मुझे मूंगफली से एलर्जी है"],
  ["bn", "আমার চিনাবাদামে অ্যালার্জি আছে"],
  ["mr", "मला शेंगदाण्यांची ऍलर्जी आहे"],
  ["te", "నాకు వేరుశెనగలంటే అలెర్జీ"],
  ["ta", "எனக்கு வேர்க்கடலை ஒவ்வாமை உள்ளது"],
  ["gu", "મને મગફળીની એલર્જી છે"],
  ["ur", "مجھے مونگ پھلی سے الرجی ہے"],
  ["kn", "ನನಗೆ ಕಡಲೆಕಾಯಿಯಿಂದ ಅಲರ್ಜಿಯಿದೆ"],
  ["or", "ମୋର ଚିନାବାଦାମରେ ଆଲର୍ଜି ଅଛି"],
  ["ml", "എനിക്ക് നിലക്കടലയോട് അലർജിയുണ്ട്"],
  ["pa", "ਮੈਨੂੰ ਮੂੰਗਫਲੀ ਤੋਂ ਐਲਰਜੀ ਹੈ"],
  ["de", "Ich habe eine Erdnussallergie"],
  ["ar", "لديّ حساسيّة من الفول السوداني"],
  ["ja", "ピーナッツアレルギーがあります"],
  ["th", "ฉันแพ้ถั่วลิสง"],
])("accepts a correct translation into %s", (targetLang, targetText) => {
  expect(findMissingSpans({ targetText, targetLang })).toEqual([]);
});

test("flags a compound whose allergen is lost although its allergy is kept", () => {
  const source = { sourceText: "Ich habe eine Erdnussallergie", sourceLang: "de" };

  expect(findMissingSpans({ ...source, targetText: "मुझे एलर्जी है" })).toEqual(["Erdnussallergie"]);
});

test("accepts either meaning of a word for several allergens", () => {
  const target = { targetText: "Je suis allergique aux crustacés", targetLang: "fr" };

  expect(findMissingSpans({ sourceText: "I am allergic to shellfish", ...target })).toEqual([]);
});

test("does not require fish for the Bengali word for prawn", () => {
  const source = { sourceText: "আমার চিংড়ি মাছে অ্যালার্জি", sourceLang: "bn" };

  expect(findMissingSpans({ ...source, targetText: "मुझे झींगे से एलर्जी है" })).toEqual([]);
});

test("does not require a dish that only implies an allergen", () => {
  const sourceText = "I am allergic to peanuts, so I will have the tiramisu";
  const targetText = "मुझे मूँगफली से एलर्जी है, इसलिए मैं तिरामिसू लूँगी";

  expect(findMissingSpans({ sourceText, targetText })).toEqual([]);
});

test("does not require a food outside the sentence that states the allergy", () => {
  const sourceText = "I am allergic to peanuts. I will have the halibut.";
  const targetText = "मुझे मूँगफली से एलर्जी है। मैं हैलिबट लूँगी।";

  expect(findMissingSpans({ sourceText, targetText })).toEqual([]);
});

test("checks nothing when the source states no allergy", () => {
  expect(findMissingSpans({ sourceText: "I like eggs" })).toEqual([]);
});

test("checks nothing when the target language has no lexicon", () => {
  expect(findMissingSpans({ targetText: "Nina mzio wa karanga", targetLang: "sw" })).toEqual([]);
});
