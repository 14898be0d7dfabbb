import { expect, test } from "vitest";

import {
  formatAllergyCard,
  formatAllergyStatement,
  PHRASE_LANGUAGES,
  PHRASE_SECTIONS,
} from "./phrase-catalog";
import englishFile from "./phrases/en.json";

test("bundles at least 32 languages", () => {
  expect(PHRASE_LANGUAGES.length).toBeGreaterThanOrEqual(32);
});

test("bundles at least 12 Indian languages", () => {
  expect(PHRASE_LANGUAGES.filter(({ isIndian }) => isIndian).length).toBeGreaterThanOrEqual(12);
});

test("lists every phrase in exactly one section", () => {
  const listedIds = Object.values(PHRASE_SECTIONS).flat();

  expect(listedIds.sort()).toEqual(Object.keys(englishFile.phrases).sort());
});

test.each([
  ["en", "I have a severe allergy: eggs, peanuts"],
  ["ja", "重いアレルギーがあります：卵、落花生（ピーナッツ）"],
  ["ar", "عندي حساسية شديدة من: البيض، الفول السوداني"],
])("lists allergies with the punctuation of %s", (tag, expected) => {
  expect(formatAllergyStatement(["eggs", "peanuts"], tag)).toBe(expected);
});

test("ends the allergy card with the request", () => {
  expect(formatAllergyCard(["sesame"], "en")).toBe(
    "I have a severe allergy: sesame\n\n" +
      "Please do not give me any food or medicine with these ingredients. " +
      "Even a small amount is dangerous for me.",
  );
});
