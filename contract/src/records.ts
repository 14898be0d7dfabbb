import { z } from "zod";

import { flagSchema, type Flag } from "./flags";
import { languageTagSchema, textLanguageSchema } from "./languages";
import { modeSchema } from "./modes";
import { PRO_MAX_LENGTH } from "./plans";
import { countCharacters, nonEmptyTextSchema, textSchema } from "./text";

export const INPUT_TYPES = ["text", "voice", "camera"] as const;
export type InputType = (typeof INPUT_TYPES)[number];

export const NOTE_MAX_LENGTH = 500;
/** A translation from Chinese has several times as many characters as its source. */
export const TARGET_MAX_LENGTH = 6 * PRO_MAX_LENGTH;
const MAX_FLAG_COUNT = 300;
/** The limit on the spans and messages of a record's flags together. */
const FLAGS_MAX_LENGTH = 20_000;

const RECORD_MAX_LENGTH =
  PRO_MAX_LENGTH + 2 * TARGET_MAX_LENGTH + NOTE_MAX_LENGTH + FLAGS_MAX_LENGTH;
const MAX_UTF8_BYTES_PER_CHARACTER = 4;
/** Keys, punctuation and the fields of fixed size. */
const FLAG_OVERHEAD_BYTES = 80;
const RECORD_OVERHEAD_BYTES = 500;

/** An upper bound on a `Translation` as JSON, if its text is free of control characters. */
export const MAX_RECORD_BYTES =
  RECORD_MAX_LENGTH * MAX_UTF8_BYTES_PER_CHARACTER +
  MAX_FLAG_COUNT * FLAG_OVERHEAD_BYTES +
  RECORD_OVERHEAD_BYTES;

function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.refine(
    (text) => countCharacters(text) <= maxLength,
    `text length exceeds maxLength ${maxLength}`,
  );
}

function countFlagCharacters(flags: Flag[]): number {
  return countCharacters(flags.map(({ span, message }) => span + message).join(""));
}

/** The length limit allows for nanoseconds. */
export const timestampSchema = z.iso.datetime().max(30);

/** A saved translation, as the phone stores it and as it syncs. */
export const translationSchema = z.object({
  id: z.uuid(),
  deviceId: z.uuid(),
  sourceText: limitLength(nonEmptyTextSchema, PRO_MAX_LENGTH),
  sourceLang: textLanguageSchema,
  detected: z.boolean(),
  targetLang: languageTagSchema,
  targetText: limitLength(nonEmptyTextSchema, TARGET_MAX_LENGTH),
  pronunciation: limitLength(textSchema, TARGET_MAX_LENGTH).nullish(),
  mode: modeSchema,
  inputType: z.enum(INPUT_TYPES),
  flags: z
    .array(flagSchema)
    .max(MAX_FLAG_COUNT)
    .refine(
      (flags) => countFlagCharacters(flags) <= FLAGS_MAX_LENGTH,
      `total text length exceeds maxLength ${FLAGS_MAX_LENGTH}`,
    ),
  starred: z.boolean(),
  note: limitLength(textSchema, NOTE_MAX_LENGTH).nullish(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Translation = z.infer<typeof translationSchema>;
