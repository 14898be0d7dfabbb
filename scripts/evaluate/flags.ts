import { findLanguage, flagCategorySchema } from "@lehja/contract";
import { z } from "zod";

import { findMissingTerms } from "../../server/src/safety/missing-terms";
import { findTermFlags } from "../../server/src/safety/term-flags";
import { readRows } from "./read-rows";
import { measureShare, type Figure } from "./report";

const flagPairSchema = z.object({
  sourceLang: z.string(),
  targetLang: z.string(),
  sourceText: z.string(),
  targetText: z.string(),
  flags: z.array(flagCategorySchema),
});

/** Measures Medical mode's flags on the translation alone, and `term_missing` on the whole pair. */
export async function evaluateFlags(dataDirectory: string): Promise<Figure[]> {
  const rows = await readRows(dataDirectory, "flag-pairs.jsonl", flagPairSchema);
  const pairs = rows
    .filter((row) => findLanguage(row.targetLang))
    .map((row) => {
      const targetFlags = findTermFlags({ ...row, sourceText: "" }, "medical");
      return { ...row, flagged: targetFlags.map((flag) => flag.category) };
    });

  return [
    measureShare(
      "Flag recall",
      pairs.flatMap((pair) => pair.flags.map((category) => ({ pair, category }))),
      ({ pair, category }) => pair.flagged.includes(category),
    ),
    measureShare(
      "Flag false-positive rate",
      pairs.filter((pair) => pair.flags.length === 0),
      (pair) => pair.flagged.length > 0,
    ),
    measureShare(
      "term_missing false-positive rate, on allergy sentences",
      pairs.filter((pair) => pair.flags.includes("allergy")),
      (pair) => findMissingTerms(pair, "medical").length > 0,
    ),
  ];
}
