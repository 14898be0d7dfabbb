import { languageTagSchema } from "@lehja/contract";
import { z } from "zod";

import type { TextPair } from "../../server/src/safety/text-pair";
import { readRows } from "./read-rows";

const textPairSchema = z.object({
  sourceText: z.string(),
  sourceLang: z.string(),
  targetText: z.string(),
  targetLang: z.string(),
});

export function isListedLanguage(tag: string): boolean {
  return languageTagSchema.safeParse(tag).success;
}

/** Reads the translations in `fileName`, without those in a language that Lehja does not list. */
export async function readTextPairs(dataDirectory: string, fileName: string): Promise<TextPair[]> {
  const pairs = await readRows(dataDirectory, fileName, textPairSchema);
  return pairs.filter(({ sourceLang, targetLang }) =>
    [sourceLang, targetLang].every(isListedLanguage),
  );
}
