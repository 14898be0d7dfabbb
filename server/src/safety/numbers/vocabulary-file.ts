import { existsSync, readFileSync } from "node:fs";

import { z } from "zod";

import { UNITS, type Term, type Unit } from "./terms";

/** One or more lines of spellings, separated by commas. A final `*` stands for any ending. */
const spellingsSchema = z
  .union([z.string(), z.array(z.string())])
  .transform((lines) => [lines].flat().flatMap((line) => line.split(", ")));
const tableSchema = z.record(z.string(), spellingsSchema).default({});
const unitsSchema = z.array(z.enum(UNITS));

const grammarSchema = z.strictObject({
  /** With "compounds", number words can join into one: "zweihundert". */
  spacing: z.enum(["words", "compounds", "none"]).default("words"),
  /** As in "fünfundzwanzig". */
  hasOnesBeforeTens: z.boolean().default(false),
  /** Arabic writes "1 tablet" as "tablet". */
  hasImplicitOne: z.boolean().default(false),
  /** Persian writes 2.5 as 2/5. */
  hasDecimalSlash: z.boolean().default(false),
  /** The years by which the usual calendar is ahead of the Gregorian one. */
  yearOffset: z.int().default(0),
});
export type Grammar = z.infer<typeof grammarSchema>;

/** The format is described in docs/safety.md. */
const vocabularyFileSchema = z.strictObject({
  grammar: grammarSchema.prefault({}),
  numbers: tableSchema,
  scales: tableSchema,
  optionalScales: tableSchema,
  offsets: tableSchema,
  amounts: tableSchema,
  optionalAmounts: tableSchema,
  units: tableSchema,
  periods: tableSchema,
  connectors: spellingsSchema.default([]),
  exceptions: spellingsSchema.default([]),
});

/** Parses a key that holds a value, units, or both: "2", "am pm", "2 times". */
function parseKey(key: string): { value: number; units: Unit[] } {
  const units = key.split(" ").filter((word) => Number.isNaN(Number(word)));
  return { value: Number.parseFloat(key), units: unitsSchema.parse(units) };
}

function listTerms(kind: Term["kind"], table: Record<string, string[]>): Term[] {
  return Object.entries(table).flatMap(([key, spellings]) =>
    spellings.map((text) => ({ text, kind, ...parseKey(key) })),
  );
}

function getFileUrl(name: string): URL {
  return new URL(`data/${name}.json`, import.meta.url);
}

export function hasVocabularyFile(name: string): boolean {
  return existsSync(getFileUrl(name));
}

/** Reads `data/<name>.json`. A missing file reads as an empty one. */
export function readVocabularyFile(name: string): Grammar & { terms: Term[] } {
  const json = hasVocabularyFile(name) ? readFileSync(getFileUrl(name), "utf8") : "{}";
  const file = vocabularyFileSchema.parse(JSON.parse(json));
  return {
    ...file.grammar,
    terms: [
      ...listTerms("exception", { "": file.exceptions }),
      ...listTerms("number", file.numbers),
      ...listTerms("scale", file.scales),
      ...listTerms("optionalScale", file.optionalScales),
      ...listTerms("offset", file.offsets),
      ...listTerms("amount", file.amounts),
      ...listTerms("optionalAmount", file.optionalAmounts),
      ...listTerms("unit", file.units),
      ...listTerms("period", file.periods),
      ...listTerms("connector", { "": file.connectors }),
    ],
  };
}
