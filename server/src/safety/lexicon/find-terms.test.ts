import { LEXICON_LANGUAGES } from "@lehja/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { findTerms } from "./find-terms";

function listTerms(text: string, lang: string) {
  return [...new Set(findTerms(text, lang).map(({ category, span }) => `${category}: ${span}`))];
}

describe("word forms", () => {
  test.each([
    ["ru", "Суп с креветками", "crustaceans: креветками"],
    ["pl", "ślady orzeszków ziemnych", "peanuts: orzeszków ziemnych"],
    ["mr", "शेंगदाण्याची चटणी", "peanuts: शेंगदाण्याची"],
    ["ta", "முட்டையுடன் தோசை", "eggs: முட்டையுடன்"],
    ["ko", "땅콩이 들어 있나요?", "peanuts: 땅콩이"],
    ["ar", "شاي بالحليب", "milk: بالحليب"],
  ])("spans the whole inflected word in %s", (lang, text, expected) => {
    expect(listTerms(text, lang)).toEqual([expected]);
  });

  test("finds each allergen in a compound", () => {
    expect(listTerms("Haselnussmilchschokolade", "de")).toEqual([
      "nuts: Haselnussmilchschokolade",
      "milk: Haselnussmilchschokolade",
    ]);
  });

  test.each([
    ["zh-Hans", "这道菜有花生吗", "peanuts: 花生"],
    ["ja", "これにエビは入っていますか", "crustaceans: エビ"],
    ["th", "ไม่ใส่ถั่วลิสงครับ", "peanuts: ถั่วลิสง"],
  ])("finds a term in %s, which has no spaces", (lang, text, expected) => {
    expect(listTerms(text, lang)).toEqual([expected]);
  });

  test.each([
    ["upper case", "de", "ERDNÜSSE", "peanuts"],
    ["missing accents", "fr", "cacahuetes", "peanuts"],
    ["decomposed accents", "fr", "ble\u0301", "gluten"],
    ["a spelt-out ligature", "fr", "oeufs", "eggs"],
    ["anusvara for candrabindu", "hi", "मूंगफली", "peanuts"],
    ["a precomposed nukta", "hi", "\u095Bहर", "danger"],
    ["a chillu written with a joiner", "ml", "പാല്\u200D", "milk"],
    ["half-width katakana", "ja", "ｴﾋﾞ", "crustaceans"],
  ])("matches a spelling with %s", (_, lang, text, category) => {
    expect(listTerms(text, lang)).toEqual([`${category}: ${text}`]);
  });

  test("tells Vietnamese words apart by their tones", () => {
    expect(listTerms("cà phê và cá", "vi")).toEqual(["fish: cá"]);
  });
});

describe("exceptions", () => {
  test.each([
    ["en", "eggplant"],
    ["en", "nutmeg"],
    ["en", "coconut milk"],
    ["en", "cocoa butter"],
    ["en", "buckwheat"],
    ["en", "butternut squash"],
    ["de", "Kakaobutter"],
    ["de", "Hülsenfrüchte"],
    ["fr", "lait de noix de coco"],
    ["es", "Soy de Madrid"],
    ["hi", "नारियल का दूध"],
    ["ja", "ココナッツミルク"],
    ["th", "ขนมหวาน"],
  ])("finds nothing in %s: %s", (lang, text) => {
    expect(listTerms(text, lang)).toEqual([]);
  });

  test("prefers the longer of two nested terms", () => {
    expect(listTerms("peanut butter", "en")).toEqual(["peanuts: peanut butter"]);
  });

  test.each(["coconut, milk", "coconut - milk", "coconut\nmilk"])(
    "applies no exception across the list items of %j",
    (text) => {
      expect(listTerms(text, "en")).toEqual(["milk: milk"]);
    },
  );

  test("applies no exception across Thai list items, which spaces separate", () => {
    expect(listTerms("ปู นม", "th")).toEqual(["crustaceans: ปู", "milk: นม"]);
  });

  test("finds a phrase that wraps onto the next line", () => {
    expect(listTerms("sulphur\ndioxide", "en")).toEqual(["sulphites: sulphur\ndioxide"]);
  });
});

describe("mixed languages", () => {
  test.each([
    ["maida", "gluten"],
    ["paneer", "milk"],
    ["ghee", "milk"],
    ["kaju", "nuts"],
    ["til", "sesame"],
    ["groundnut", "peanuts"],
    ["INS 223", "sulphites"],
    ["1-0-1", "dosage"],
    ["BD", "dosage"],
    ["SOS", "dosage"],
  ])("knows the Indian English term %s", (text, category) => {
    expect(listTerms(text, "en")).toEqual([`${category}: ${text}`]);
  });

  test("reads romanised Hindi", () => {
    expect(listTerms("mujhe mungfali se elarji hai", "hi-Latn")).toEqual([
      "peanuts: mungfali",
      "allergy: elarji",
    ]);
  });

  test("finds an English word in a Hindi sentence", () => {
    expect(listTerms("इसमें peanuts हैं", "hi")).toEqual(["peanuts: peanuts"]);
  });

  test("finds a word in another script", () => {
    expect(listTerms("Tea with दूध", "en")).toEqual(["milk: दूध"]);
  });

  test("uses the lexicons of its script for a language that has none", () => {
    expect(listTerms("हमरा एलर्जी अछि", "mai")).toEqual(["allergy: एलर्जी"]);
  });

  test("finds a long allergen name from another language", () => {
    expect(listTerms("Sugar / cacahuètes", "en")).toEqual(["peanuts: cacahuètes"]);
  });

  test("ignores a short allergen name from another language", () => {
    expect(listTerms("Ei kiitos", "fi")).toEqual([]);
  });

  test("finds short names too on a label tagged with the wrong language", () => {
    expect(listTerms("noisettes, lait, œufs", "en")).toEqual([
      "nuts: noisettes",
      "milk: lait",
      "eggs: œufs",
    ]);
  });
});

describe("doses", () => {
  test.each([
    ["en", "Take 500mg now", "500mg"],
    ["en", "Give 2.5 ml now", "2.5 ml"],
    ["en", "Give .5 ml now", ".5 ml"],
    ["en", "Take 1-2 tablets", "1-2 tablets"],
    ["en", "Take 1 1/2 tablets", "1 1/2 tablets"],
    ["fr", "Prenez 1 000 mg", "1 000 mg"],
    ["hi", "२.५ मिली दें", "२.५ मिली"],
    ["zh-Hans", "吃二十五毫克", "二十五毫克"],
    ["ko", "500mg을 드세요", "500mg"],
  ])("spans the whole number with its unit in %s: %s", (lang, text, expected) => {
    expect(new Set(findTerms(text, lang).map(({ span }) => span))).toEqual(new Set([expected]));
  });

  test.each(["MG Road", "2021-1-1", "Call 1-800-1-0-1", "Sugar is 120 mg/dL"])(
    "finds no dose in %s",
    (text) => {
      expect(listTerms(text, "en")).toEqual([]);
    },
  );
});

test("returns spans that occur at their offsets in any text", () => {
  const term = fc.constantFrom(" milk ", "500 mg", "花生", "Erdnüsse", "मूँगफली", "İ", "😀", "\n");
  const texts = fc.array(fc.oneof(term, fc.string({ unit: "binary", maxLength: 3 })));

  fc.assert(
    fc.property(texts, fc.constantFrom(...LEXICON_LANGUAGES), (parts, lang) => {
      const text = parts.join("");
      for (const { span, start } of findTerms(text, lang)) {
        expect(span).not.toBe("");
        expect(text.slice(start, start + span.length)).toBe(span);
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});
