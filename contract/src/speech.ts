import { z } from "zod";

import {
  getBaseTag,
  homeLanguageSchema,
  languageTagSchema,
  sourceLanguageSchema,
} from "./languages";
import { getMaxLength } from "./plans";
import { nonEmptyTextSchema } from "./text";

/** The app stops recording at this duration. */
export const MAX_RECORDING_SECONDS = 60;
/** The limit of `POST /transcribe`. The margin allows for a recorder that stops late. */
export const MAX_AUDIO_SECONDS = 65;
export const MAX_AUDIO_BYTES = 2 * 1024 * 1024;

/** Returns the text limit of `POST /speak`. A translation can be longer than its source. */
export function getMaxSpeakLength(isPro: boolean): number {
  return 2 * getMaxLength(isPro);
}

/** The languages that the speech recogniser, Whisper large-v3, supports. */
// prettier-ignore
export const TRANSCRIPTION_LANGUAGES: readonly string[] = [
  "af", "am", "ar", "as", "az", "ba", "be", "bg", "bn", "bo", "bs", "ca", "cs", "cy", "da", "de",
  "el", "en", "es", "et", "eu", "fa", "fi", "fil", "fo", "fr", "gl", "gu", "ha", "haw", "he", "hi",
  "hr", "ht", "hu", "hy", "id", "is", "it", "ja", "jv", "ka", "kk", "km", "kn", "ko", "la", "lb",
  "ln", "lo", "lt", "lv", "mg", "mi", "mk", "ml", "mn", "mr", "ms", "mt", "my", "nb", "ne", "nl",
  "pa", "pl", "ps", "pt", "ro", "ru", "sa", "sd", "si", "sk", "sl", "sn", "so", "sq", "sr", "su",
  "sv", "sw", "ta", "te", "tg", "th", "tk", "tr", "tt", "uk", "ur", "uz", "vi", "yi", "yo", "yue",
  "zh-Hans", "zh-Hant",
];

export function canTranscribeLanguage(tag: string): boolean {
  return TRANSCRIPTION_LANGUAGES.includes(getBaseTag(tag));
}

export const voiceSchema = z.enum(["standard", "premium"]);
export type Voice = z.infer<typeof voiceSchema>;

export const transcribeQuerySchema = z.object({
  sourceLang: sourceLanguageSchema,
  homeLang: homeLanguageSchema,
  /**
   * The pair's other language. On Detect it decides between languages that sound alike, such as
   * Hindi and Urdu, before `homeLang` does.
   */
  hintLang: languageTagSchema.optional(),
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
