import { ALLERGENS, nonEmptyTextSchema, textLanguageSchema, textSchema } from "@lehja/contract";
import { z } from "zod";

import { defineReplyFormat, type ReplyFormat } from "../inference/reply-format";
import { CRITICAL_CATEGORIES } from "../safety/term-flags";

/** The BCP-47 tag for a language that cannot be identified. */
export const UNDETERMINED = "und";

/** llama.cpp ignores a range on a number, so the grammar gets a list of values instead. */
const CONFIDENCE_LEVELS = [1, 0.9, 0.7, 0.5, 0.3, 0.1];
const MAX_MODEL_FLAG_COUNT = 8;

const modelFlagSchema = z.object({
  kind: z.enum(["critical", "allergen"]),
  category: z.enum([...CRITICAL_CATEGORIES, ...ALLERGENS]).optional(),
  span: textSchema,
  message: textSchema,
});
export type ModelFlag = z.infer<typeof modelFlagSchema>;

/** Any field but `targetText` has a fallback, so an invalid value does not fail the translation. */
const replySchema = z.object({
  detectedLang: z.enum([...textLanguageSchema.options, UNDETERMINED]).catch(UNDETERMINED),
  confidence: z.number().min(0).max(1).meta({ enum: CONFIDENCE_LEVELS }).catch(0),
  targetText: nonEmptyTextSchema,
  pronunciation: textSchema.catch(""),
  flags: z.array(modelFlagSchema).max(MAX_MODEL_FLAG_COUNT).catch([]),
});
export type TranslationReply = z.infer<typeof replySchema>;

type OptionalField = Exclude<keyof TranslationReply, "targetText">;

const formatsByOmittedFields = new Map<string, ReplyFormat<TranslationReply>>();

/** Returns the format that asks for the requested fields only, since the user waits for each token. */
export function getTranslationFormat(
  isRequested: Record<OptionalField, boolean>,
): ReplyFormat<TranslationReply> {
  const fields = Object.keys(isRequested) as OptionalField[];
  const omittedFields = fields.filter((field) => !isRequested[field]);
  const key = omittedFields.join();

  let format = formatsByOmittedFields.get(key);
  if (!format) {
    const mask: Partial<Record<OptionalField, true>> = Object.fromEntries(
      omittedFields.map((field) => [field, true]),
    );
    format = { ...defineReplyFormat("translation", replySchema.omit(mask)), schema: replySchema };
    formatsByOmittedFields.set(key, format);
  }
  return format;
}
