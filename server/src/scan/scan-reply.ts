import { allergenSchema, textLanguageSchema, textSchema } from "@lehja/contract";
import { z } from "zod";

import { defineReplyFormat, type ReplyFormat } from "../inference/reply-format";
import { UNDETERMINED } from "../translation/translation-reply";

export const MAX_NOTE_COUNT = 12;

const blockSchema = z.object({
  /** Aligns the model's output with a long input. The server uses the array index instead. */
  index: z.int().min(0).max(999).catch(0),
  /** The source, corrected against the photo. It is empty unless the model was sent the photo. */
  text: textSchema.catch(""),
  targetText: textSchema,
});

const noteSchema = z.object({
  kind: z.enum(["warning", "allergen", "dish"]),
  category: allergenSchema.optional(),
  span: textSchema,
  message: textSchema,
});

/** `detectedLang` and `sceneNotes` have fallbacks, so an invalid value does not fail the translation. */
const replySchema = z.object({
  detectedLang: z.enum([...textLanguageSchema.options, UNDETERMINED]).catch(UNDETERMINED),
  blocks: z.array(blockSchema),
  sceneNotes: z.array(noteSchema).max(MAX_NOTE_COUNT).catch([]),
});
type ScanReply = z.infer<typeof replySchema>;

/** Returns the format of a reply with exactly `blockCount` blocks. */
export function createScanFormat(blockCount: number, hasImage: boolean): ReplyFormat<ScanReply> {
  const requestedBlock = hasImage ? blockSchema : blockSchema.omit({ text: true });
  const requestedReply = replySchema.extend({ blocks: z.array(requestedBlock).length(blockCount) });
  return {
    ...defineReplyFormat("scan", requestedReply),
    schema: requestedReply.transform((reply) => replySchema.parse(reply)),
  };
}
