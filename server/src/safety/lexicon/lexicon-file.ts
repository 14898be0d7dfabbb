import { readFileSync } from "node:fs";

import { ALLERGENS } from "@lehja/contract";
import { z } from "zod";

import { compilePattern, expandGroups } from "./term-pattern";

/** Allergens outside the 14. They raise no flag of their own, but a translation must keep them. */
export const MEDICAL_ALLERGENS = [
  "penicillin",
  "aspirin",
  "ibuprofen",
  "sulfonamides",
  "latex",
] as const;

const termCategorySchema = z.enum([
  "allergy",
  "dosage",
  "doseUnit",
  "weightUnit",
  "danger",
  "urgency",
  ...ALLERGENS,
  "glutenFree",
  ...MEDICAL_ALLERGENS,
  "exception",
]);
export type TermCategory = z.infer<typeof termCategorySchema>;

/** Categories with rules of their own that otherwise count as a broader one. */
const BASE_CATEGORIES: Partial<Record<TermCategory, TermCategory>> = {
  doseUnit: "dosage",
  weightUnit: "dosage",
  glutenFree: "gluten",
};

export function getBaseCategory(category: TermCategory): TermCategory {
  return BASE_CATEGORIES[category] ?? category;
}

const patternListsSchema = z.partialRecord(termCategorySchema, z.array(z.string().min(1)));

/** The format is described in docs/safety.md. */
const lexiconFileSchema = z.strictObject({
  prefixes: z.array(z.string()).default([]),
  terms: patternListsSchema,
  relatedTerms: patternListsSchema,
});

/** One spelling of one pattern in a lexicon file. */
export type Term = {
  lang: string;
  category: TermCategory;
  /** True if the term implies its category without naming it, as "pasta" implies gluten. */
  isRelated: boolean;
  spelling: string;
  parts: string[];
};

/** Reads the lexicon of `lang`, which must be in `LEXICON_LANGUAGES`. */
export function readLexicon(lang: string): Term[] {
  const json = readFileSync(new URL(`data/${lang}.json`, import.meta.url), "utf8");
  const { prefixes, terms, relatedTerms } = lexiconFileSchema.parse(JSON.parse(json));

  function createTerms(category: TermCategory, isRelated: boolean): Term[] {
    const patterns = (isRelated ? relatedTerms : terms)[category] ?? [];
    return patterns
      .flatMap(expandGroups)
      .flatMap((spelling) => [spelling, ...prefixes.map((prefix) => prefix + spelling)])
      .map((spelling) => ({
        lang,
        category,
        isRelated,
        spelling,
        parts: compilePattern(spelling, lang),
      }));
  }

  return termCategorySchema.options.flatMap((category) => [
    ...createTerms(category, false),
    ...createTerms(category, true),
  ]);
}
