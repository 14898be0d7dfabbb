import { modeSchema, speakerGenderSchema, type Mode, type SpeakerGender } from "@lehja/contract";
import { z } from "zod";

import { createPlaceholder } from "./placeholder";
import dining from "./samples/dining.json";
import everyday from "./samples/everyday.json";
import health from "./samples/health.json";
import signs from "./samples/signs.json";
import travel from "./samples/travel.json";

const wordingSchema = z.object({
  lang: z.string(),
  text: z.string(),
  /** A language's first wording is its default. The others apply to these modes or this gender. */
  modes: z.array(modeSchema).optional(),
  speakerGender: speakerGenderSchema.optional(),
  /** Keyed by the script that it is spelled in. */
  pronunciation: z.record(z.string(), z.string()).optional(),
});

/** Model-written phrases. Each is a list of wordings, and any of them translates to any other. */
export const SAMPLE_PHRASES = z
  .array(z.array(wordingSchema))
  .parse([...dining, ...everyday, ...health, ...signs, ...travel]);

type SampleQuery = { text: string; targetLang: string; mode: Mode; speakerGender?: SpeakerGender };

type SampleTranslation = {
  targetText: string;
  /** Undefined if the text is not a sample. */
  sourceLang: string | undefined;
  pronunciationByScript: Record<string, string>;
};

/** Ignores case, spaces and punctuation, except for a decimal separator. */
function getLookupKey(text: string): string {
  const parts = text.normalize("NFKC").match(/\d[.,]\d|[\p{L}\p{M}\p{N}]/gu) ?? [];
  return parts.join("").toLowerCase();
}

const samplesByKey = new Map(
  SAMPLE_PHRASES.flatMap((phrase) =>
    phrase.map(({ text, lang }) => [getLookupKey(text), { phrase, lang }] as const),
  ),
);

/** Returns the sample translation of `text`, or a placeholder if there is none. */
export function translateWithSamples(query: SampleQuery): SampleTranslation {
  const { text, targetLang, mode, speakerGender } = query;
  const sample = samplesByKey.get(getLookupKey(text));
  const wordings = sample?.phrase.filter(({ lang }) => lang === targetLang) ?? [];
  const wording =
    wordings.find((candidate) => speakerGender && candidate.speakerGender === speakerGender) ??
    wordings.find(({ modes }) => modes?.includes(mode)) ??
    wordings[0];
  return {
    targetText: wording?.text ?? createPlaceholder(text, targetLang),
    sourceLang: sample?.lang,
    pronunciationByScript: wording?.pronunciation ?? {},
  };
}
