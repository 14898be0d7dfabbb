import { z } from "zod";

import { flagSchema } from "./flags";
import {
  homeLanguageSchema,
  languageTagSchema,
  sourceLanguageSchema,
  textLanguageSchema,
} from "./languages";
import { modeSchema } from "./modes";
import { nonEmptyTextSchema } from "./text";

export const speakerGenderSchema = z.enum(["female", "male"]);
export type SpeakerGender = z.infer<typeof speakerGenderSchema>;

/** Translations that remain in today's quota. Null on Pro. */
export const remainingCountSchema = z.int().min(0).nullable();

export const explanationSchema = z.object({
  rationale: z.string(),
  alternatives: z
    .array(z.object({ text: z.string(), register: z.string(), flags: z.array(flagSchema) }))
    .min(1)
    .max(3),
  culturalNotes: z.array(z.string()),
});
export type Explanation = z.infer<typeof explanationSchema>;
export type Alternative = Explanation["alternatives"][number];

export const translateRequestSchema = z.object({
  text: nonEmptyTextSchema,
  sourceLang: sourceLanguageSchema,
  targetLang: languageTagSchema,
  mode: modeSchema,
  homeLang: homeLanguageSchema,
  speakerGender: speakerGenderSchema.optional(),
  includeExplanation: z.boolean().default(true),
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

export const translateResponseSchema = z.object({
  targetText: z.string(),
  detectedLang: textLanguageSchema,
  confidence: z.number().min(0).max(1),
  flags: z.array(flagSchema),
  pronunciation: z.string().optional(),
  explanation: explanationSchema.optional(),
  left: remainingCountSchema,
});
export type TranslateResponse = z.infer<typeof translateResponseSchema>;

export const explainRequestSchema = z.object({
  sourceText: nonEmptyTextSchema,
  sourceLang: textLanguageSchema,
  targetText: nonEmptyTextSchema,
  targetLang: languageTagSchema,
  mode: modeSchema,
  homeLang: homeLanguageSchema,
});
export type ExplainRequest = z.infer<typeof explainRequestSchema>;
