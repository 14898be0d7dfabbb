import { isMismatchFlag, type Flag, type Translation } from "@lehja/contract";
import type { TFunction } from "i18next";

const MISMATCH_MESSAGE_KEYS = {
  number_mismatch: "flags.numberMismatch",
  term_missing: "flags.termMissing",
  sentence_missing: "flags.sentenceMissing",
} as const;

/** Returns one warning for each mismatch in `flags`. */
export function getMismatchMessages(flags: Flag[], t: TFunction): string[] {
  const messages = flags
    .filter(isMismatchFlag)
    .map(({ category, span }) => t(MISMATCH_MESSAGE_KEYS[category], { span }));
  return [...new Set(messages)];
}

/** Adds a line to `text` for each mismatch in `flags`, so that the warning leaves the app with it. */
export function appendMismatchWarnings(text: string, flags: Flag[], t: TFunction): string {
  return [text, ...getMismatchMessages(flags, t).map((message) => `⚠ ${message}`)].join("\n");
}

/** Formats `translation` as "source → target (mode)", followed by its mismatch warnings. */
export function formatShareText(translation: Translation, t: TFunction): string {
  const { sourceText, targetText, mode, flags } = translation;
  const modeName = t(`modes.${mode}.name`);
  return appendMismatchWarnings(`${sourceText} → ${targetText} (${modeName})`, flags, t);
}
