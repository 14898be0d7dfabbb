import { z } from "zod";

import { flagSchema } from "./flags";
import { languageTagSchema, textLanguageSchema } from "./languages";
import { modeSchema } from "./modes";
import { PRO_MAX_LENGTH } from "./plans";
import { countCharacters, nonEmptyTextSchema, textSchema } from "./text";

export const INPUT_TYPES = ["text", "voice", "camera"] as const;
export type InputType = (typeof INPUT_TYPES)[number];

/** A saved translation, as the phone stores it and as it syncs. */
export const translationSchema = z.object({
  id: z.uuid(),
  deviceId: z.uuid(),
  sourceText: nonEmptyTextSchema.refine((text) => countCharacters(text) <= PRO_MAX_LENGTH),
  sourceLang: textLanguageSchema,
  detected: z.boolean(),
  targetLang: languageTagSchema,
  targetText: nonEmptyTextSchema,
  pronunciation: textSchema.nullish(),
  mode: modeSchema,
  inputType: z.enum(INPUT_TYPES),
  flags: z.array(flagSchema),
  starred: z.boolean(),
  note: textSchema.nullish(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Translation = z.infer<typeof translationSchema>;
