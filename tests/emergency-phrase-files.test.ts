import { readdirSync, readFileSync } from "node:fs";

import { ALLERGENS, getScript, hasLexicon } from "@lehja/contract";
import { describe, expect, test } from "vitest";

import { countHanVariants } from "../server/src/detection/han-variants";
import { isInScript } from "../server/src/detection/scripts";
import { findTerms } from "../server/src/safety/lexicon/find-terms";
import { PHRASE_FILES, type PhraseFile } from "../src/lib/data/emergency/phrases";
import englishFile from "../src/lib/data/emergency/phrases/en.json";

const PHRASE_DIRECTORY = "src/lib/data/emergency/phrases";
/** Letters and marks, except those that Unicode assigns to no single script, such as ー. */
const LETTER_PATTERN = /(?![\p{sc=Common}\p{sc=Inherited}])[\p{L}\p{M}]/gu;

const entries = Object.entries(PHRASE_FILES);

function getTexts({ phrases, allergyCard, allergens }: PhraseFile) {
  const statement = allergyCard.statement.replace("{{allergens}}", "");
  return [...Object.values(phrases), ...Object.values(allergens), statement, allergyCard.request];
}

test("registers every file under its own language tag", () => {
  const filesOnDisk = readdirSync(PHRASE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => [
      fileName.replace(".json", ""),
      JSON.parse(readFileSync(`${PHRASE_DIRECTORY}/${fileName}`, "utf8")) as unknown,
    ]);

  expect(PHRASE_FILES).toEqual(Object.fromEntries(filesOnDisk));
});

describe.each(entries)("%s", (tag, file) => {
  const texts = getTexts(file);

  test("has every phrase", () => {
    expect(Object.keys(file.phrases)).toEqual(Object.keys(englishFile.phrases));
  });

  test("names the 14 allergens", () => {
    expect(Object.keys(file.allergens)).toEqual(ALLERGENS);
  });

  test("has the allergens placeholder in its allergy statement", () => {
    expect(file.allergyCard.statement).toContain("{{allergens}}");
  });

  test("has no blank or duplicate text", () => {
    expect(texts.filter((text, index) => !text.trim() || texts.indexOf(text) < index)).toEqual([]);
  });

  test("uses only its own script", () => {
    const letters = texts.join("").match(LETTER_PATTERN) ?? [];

    expect(letters.filter((letter) => !isInScript(letter, getScript(tag)))).toEqual([]);
  });

  test("has no allergen name inside the card's fixed text, where it would be highlighted", () => {
    const fixedText = file.allergyCard.statement + file.allergyCard.request;

    expect(Object.values(file.allergens).filter((name) => fixedText.includes(name))).toEqual([]);
  });
});

test.each([
  ["zh-Hans", "Hant"],
  ["zh-Hant", "Hans"],
] as const)("%s has no %s character", (tag, otherScript) => {
  expect(countHanVariants(JSON.stringify(PHRASE_FILES[tag]))[otherScript]).toBe(0);
});

test.each(entries.filter(([tag]) => hasLexicon(tag)))(
  "the safety lexicon reads each allergen name in %s as that allergen",
  (tag, { allergens }) => {
    const unmatchedAllergens = ALLERGENS.filter(
      (allergen) => !findTerms(allergens[allergen], tag).some((term) => term.category === allergen),
    );

    expect(unmatchedAllergens).toEqual([]);
  },
);
