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

export const flagCategorySchema = z.enum([
  "number_mismatch",
  "term_missing",
  "dosage",
  "allergy",
  "danger",
  "urgency",
  ...ALLERGENS,
]);
export type FlagCategory = z.infer<typeof flagCategorySchema>;

export const flagSchema = z.object({
  kind: z.enum(["critical", "warning", "allergen", "dish"]),
  /** The flagged words, exactly as they stand in the source or the translation. */
  span: textSchema,
  message: textSchema,
  category: flagCategorySchema.optional(),
});
export type Flag = z.infer<typeof flagSchema>;

export function isAllergen(category: string | undefined): category is Allergen {
  return ALLERGENS.some((allergen) => allergen === category);
}

/** Returns true if `flag` reports that the translation changed a number or lost an allergy. */
export function isMismatchFlag(flag: Flag): boolean {
  return flag.category === "number_mismatch" || flag.category === "term_missing";
}
