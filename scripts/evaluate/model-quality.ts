import type { Mode } from "@lehja/contract";
import { z } from "zod";

import { computeChrf, type ScoredPair } from "./chrf";
import { labelFormality, measureFormality, type FormalityResult } from "./formality-labels";
import { createModelTranslator } from "./model-translator";
import { readRows } from "./read-rows";
import { measureShare, type Figure } from "./report";
import { isListedLanguage, readTextPairs } from "./text-pairs";

/** Bounds the number of model calls in a run. */
const MAX_CHRF_ROWS_PER_LANGUAGE = 25;

const CHRF_SETS: { name: string; fileName: string; mode: Mode }[] = [
  { name: "medical", fileName: "medical-pairs.jsonl", mode: "medical" },
  { name: "news", fileName: "number-pairs.jsonl", mode: "business" },
];

const FORMALITY_MODES = [
  { mode: "business", expected: "formal" },
  { mode: "casual", expected: "informal" },
] as const;

const formalityRowSchema = z.object({
  sourceText: z.string(),
  targetLang: z.string(),
  formal: z.string(),
  informal: z.string(),
});

function groupByLanguage<Row extends { targetLang: string }>(rows: Row[]): [string, Row[]][] {
  const tags = [...new Set(rows.map(({ targetLang }) => targetLang))].filter(isListedLanguage);
  return tags.map((tag) => [tag, rows.filter(({ targetLang }) => targetLang === tag)]);
}

/** A failed translation is scored as an empty one. */
export async function evaluateChrf(dataDirectory: string): Promise<Figure[]> {
  const translateSentence = await createModelTranslator(process.env);
  const figures: Figure[] = [];
  const allPairs: ScoredPair[] = [];
  for (const { name, fileName, mode } of CHRF_SETS) {
    for (const [tag, rows] of groupByLanguage(await readTextPairs(dataDirectory, fileName))) {
      const pairs: ScoredPair[] = [];
      for (const { sourceText, targetText } of rows.slice(0, MAX_CHRF_ROWS_PER_LANGUAGE)) {
        pairs.push({
          output: await translateSentence(sourceText, tag, mode),
          reference: targetText,
        });
      }
      const value = computeChrf(pairs);
      figures.push({ name: `chrF++, ${name}, en to ${tag}`, value, sampleCount: pairs.length });
      allPairs.push(...pairs);
    }
  }
  return [...figures, measureShare("Failed translations", allPairs, ({ output }) => output === "")];
}

export async function evaluateFormality(dataDirectory: string): Promise<Figure[]> {
  const translateSentence = await createModelTranslator(process.env);
  const allRows = await readRows(dataDirectory, "formality.jsonl", formalityRowSchema);
  const figures: Figure[] = [];
  for (const [tag, rows] of groupByLanguage(allRows)) {
    for (const { mode, expected } of FORMALITY_MODES) {
      const results: FormalityResult[] = [];
      for (const row of rows) {
        const output = await translateSentence(row.sourceText, tag, mode);
        results.push({ expected, actual: labelFormality(output, row) });
      }
      figures.push(...measureFormality(`${tag}, ${expected} in ${mode} mode`, results));
    }
  }
  return figures;
}
