import { z } from "zod";

import { homeLanguageSchema, languageTagSchema, sourceLanguageSchema } from "./languages";
import { nonEmptyTextSchema } from "./text";

export const voiceSchema = z.enum(["standard", "premium"]);
export type Voice = z.infer<typeof voiceSchema>;

export const transcribeQuerySchema = z.object({
  sourceLang: sourceLanguageSchema,
  homeLang: homeLanguageSchema,
});
export type TranscribeQuery = z.infer<typeof transcribeQuerySchema>;

export const transcribeResponseSchema = z.object({
  text: z.string(),
  detectedLang: languageTagSchema,
});
export type TranscribeResponse = z.infer<typeof transcribeResponseSchema>;

export const speakRequestSchema = z.object({
  text: nonEmptyTextSchema,
  lang: languageTagSchema,
  voice: voiceSchema,
});
export type SpeakRequest = z.infer<typeof speakRequestSchema>;
