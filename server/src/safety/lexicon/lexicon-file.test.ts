import { readdirSync } from "node:fs";

import { ALLERGENS, LEXICON_LANGUAGES, isRomanised } from "@lehja/contract";
import { expect, test } from "vitest";

import { findTerms } from "./find-terms";
import { MEDICAL_ALLERGENS, getBaseCategory, readLexicon, type Term } from "./lexicon-file";

const REQUIRED_CATEGORIES = [
  "allergy",
  "dosage",
  "danger",
  "urgency",
  ...ALLERGENS,
  ...MEDICAL_ALLERGENS,
];

function matchesOwnSpelling({ spelling, lang, category }: Term) {
  const words = spelling.replaceAll(" * ", " 2 ").replaceAll("*", "").replaceAll("#", "2");
  return findTerms(`1 ${words}`, lang).some(
    (match) => getBaseCategory(match.category) === getBaseCategory(category),
  );
}

test("has one data file for each of LEXICON_LANGUAGES", () => {
  const fileNames = readdirSync(new URL("data", import.meta.url));

  expect(new Set(fileNames)).toEqual(new Set(LEXICON_LANGUAGES.map((lang) => `${lang}.json`)));
});

// Romanised Hindi uses the English words for the categories that it lacks.
test.each(LEXICON_LANGUAGES.filter((lang) => !isRomanised(lang)))(
  "%s names every required category",
  (lang) => {
    const terms = readLexicon(lang).filter((term) => !term.isRelated);
    const categories = new Set<string>(terms.map((term) => term.category));

    expect(REQUIRED_CATEGORIES.filter((category) => !categories.has(category))).toEqual([]);
  },
);

test.each(LEXICON_LANGUAGES)("no term of %s is hidden by another term or exception", (lang) => {
  const lexicon = readLexicon(lang);
  // A language may exempt one spelling of its own term, such as a prefixed form that is also a name.
  const exceptions = lexicon.filter((term) => term.category === "exception");
  const exceptionPatterns = new Set(exceptions.map((term) => term.parts.join()));
  const terms = lexicon.filter((term) => !exceptionPatterns.has(term.parts.join()));

  expect(terms.filter((term) => !matchesOwnSpelling(term)).map((term) => term.spelling)).toEqual(
    [],
  );
});
