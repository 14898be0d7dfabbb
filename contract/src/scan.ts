import { z } from "zod";

import { flagSchema } from "./flags";
import {
  homeLanguageSchema,
  languageTagSchema,
  sourceLanguageSchema,
  textLanguageSchema,
} from "./languages";
import { modeSchema } from "./modes";
import { remainingCountSchema } from "./translation";

export const scanQuerySchema = z.object({
  sourceLang: sourceLanguageSchema,
  targetLang: languageTagSchema,
  mode: modeSchema,
  homeLang: homeLanguageSchema,
  hintLang: languageTagSchema.optional(),
});
export type ScanQuery = z.infer<typeof scanQuerySchema>;

/** `[x, y, width, height]` in fractions of the upright image. */
const boundingBoxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

const scanBlockSchema = z.object({
  text: z.string(),
  targetText: z.string(),
  bbox: boundingBoxSchema,
  flags: z.array(flagSchema),
});
export type ScanBlock = z.infer<typeof scanBlockSchema>;

export const scanResponseSchema = z.object({
  detectedLang: textLanguageSchema,
  isSameLanguage: z.boolean(),
  blocks: z.array(scanBlockSchema),
  sceneNotes: z.array(flagSchema),
  /** Blocks past the scan's text limit. They are searched for flags, but not translated. */
  omittedBlockCount: z.int().min(0),
  /** True if the image has text that could not be read reliably. It is in no block. */
  hasUnreadText: z.boolean(),
  left: remainingCountSchema,
});
export type ScanResponse = z.infer<typeof scanResponseSchema>;

/** Replaces, in a block's text, a number that could not be read. */
export const NUMBER_MASK = "[?]";
