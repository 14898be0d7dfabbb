import { allergenSchema, findLanguage, isAllergen } from "@lehja/contract";
import { z } from "zod";

import { findScanFlags } from "../../server/src/safety/term-flags";
import { readRows } from "./read-rows";
import { measureShare, type Figure } from "./report";

const labelSchema = z.object({
  lang: z.string(),
  text: z.string(),
  allergens: z.array(allergenSchema),
  traces: z.array(allergenSchema),
});

/** Measures a scan's allergen flags on food labels. A sample is one allergen on one label. */
export async function evaluateAllergens(dataDirectory: string): Promise<Figure[]> {
  const rows = await readRows(dataDirectory, "allergen-labels.jsonl", labelSchema);
  const labels = rows
    .filter((row) => findLanguage(row.lang))
    .map((row) => {
      const categories = findScanFlags(row.text, row.lang).map((flag) => flag.category);
      return { ...row, flagged: [...new Set(categories.filter(isAllergen))] };
    });

  return [
    measureShare(
      "Allergen recall",
      labels.flatMap((label) => label.allergens.map((allergen) => ({ label, allergen }))),
      ({ label, allergen }) => label.flagged.includes(allergen),
    ),
    measureShare(
      "Allergen precision",
      labels.flatMap((label) => label.flagged.map((allergen) => ({ label, allergen }))),
      ({ label, allergen }) =>
        label.allergens.includes(allergen) || label.traces.includes(allergen),
    ),
  ];
}
