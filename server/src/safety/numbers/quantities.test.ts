import { expect, test } from "vitest";

import { readQuantities } from "./quantities";
import { readTokens } from "./tokens";
import { getVocabulary } from "./vocabulary";

function readValues(lang: string, text: string) {
  const vocabulary = getVocabulary(lang);
  const tokens = readTokens(text, vocabulary);
  const quantities = readQuantities(text, tokens, {
    vocabulary,
    isSource: true,
    isScaleOptional: false,
  });
  return quantities.map(({ values }) => values[0]);
}

test.each([
  ["en", "two hundred and fifty thousand", 250_000],
  ["en", "half a million", 500_000],
  ["en", "three quarters", 0.75],
  ["hi", "एक लाख पच्चीस हज़ार", 125_000],
  ["hi", "सवा लाख", 125_000],
  ["hi", "पौने दो", 1.75],
  ["hi-Latn", "paanch sau", 500],
  ["mr", "साडेतीनशे", 350],
  ["bn", "পাঁচশো", 500],
  ["bn", "সো\u09dfা দুই", 2.25],
  ["ta", "இருபத்தெட்டு", 28],
  ["kn", "ನಲವತ್ತೈದು", 45],
  ["de", "zweihundertfünfundzwanzig", 225],
  ["fr", "quatre-vingt-dix-sept", 97],
  ["it", "centottantacinque", 185],
  ["ar", "خمسة وعشرون", 25],
  ["th", "ยี่สิบเอ็ด", 21],
  ["zh-Hant", "三萬五千", 35_000],
  ["ko", "1억 4천 2백만", 142_000_000],
])("reads %s %s as one number", (lang, text, expected) => {
  expect(readValues(lang, text)).toEqual([expected]);
});

test.each([
  ["en", "two 500 mg tablets", [2, 500]],
  ["en", "5 lakh two years ago", [500_000, 2]],
  ["en", "2 lakh-3 lakh", [200_000, 300_000]],
  ["en", "between two and a hundred", [2, 100]],
  ["en", "in 2019 half of them", [2019, 0.5]],
  ["hi", "दो-तीन", [2, 3]],
])("reads %s %s as two numbers", (lang, text, expected) => {
  expect(readValues(lang, text)).toEqual(expected);
});

test.each(["पाँच हज\u093cार", "पांच ह\u095bार", "पांच हजार"])("reads the spelling %s", (text) => {
  expect(readValues("hi", text)).toEqual([5000]);
});

test("finds no number inside another word", () => {
  expect(readValues("en", "someone often lost weight")).toEqual([]);
});
