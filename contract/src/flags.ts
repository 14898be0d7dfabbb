import { z } from "zod";

import { textSchema } from "./text";

export const ALLERGENS = [
  "gluten",
  "crustaceans",
  "eggs",
  "fish",
  "peanuts",
  "soybeans",
  "milk",
  "nuts",
  "celery",
  "mustard",
  "sesame",
  "sulphites",
  "lupin",
  "molluscs",
] as const;

export const allergenSchema = z.enum(ALLERGENS);
export type Allergen = z.infer<typeof allergenSchema>;

const MISMATCH_CATEGORIES = ["number_mismatch", "term_missing", "sentence_missing"] as const;
type MismatchCategory = (typeof MISMATCH_CATEGORIES)[number];

export const flagCategorySchema = z.enum([
  ...MISMATCH_CATEGORIES,
  "dosage",
  "allergy",
  "danger",
  "urgency",
  ...ALLERGENS,
]);
export type FlagCategory = z.infer<typeof flagCategorySchema>;

export const flagSchema = z.object({
  kind: z.enum(["critical", "warning", "allergen", "dish"]),
  /** The flagged words, exactly as they occur in the source or the translation. */
  span: textSchema,
  message: textSchema,
  category: flagCategorySchema.optional(),
});
export type Flag = z.infer<typeof flagSchema>;

export function isAllergen(category: string | undefined): category is Allergen {
  return ALLERGENS.some((allergen) => allergen === category);
}

/** Returns true if `flag` reports that the translation changed a number, or lost an allergy or a sentence. */
export function isMismatchFlag(flag: Flag): flag is Flag & { category: MismatchCategory } {
  return MISMATCH_CATEGORIES.some((category) => category === flag.category);
}

/** Keeps the first of the flags that share a kind, a category and a span. */
export function dropDuplicateFlags(flags: Flag[]): Flag[] {
  const flagsByKey = new Map<string, Flag>();
  for (const flag of flags) {
    const key = `${flag.kind} ${flag.category} ${flag.span}`;
    if (!flagsByKey.has(key)) {
      flagsByKey.set(key, flag);
    }
  }
  return [...flagsByKey.values()];
}
