import { isMismatchFlag, type Flag, type Translation } from "@lehja/contract";
import type { TFunction } from "i18next";

/** Returns one warning sentence for each changed number or lost allergy in `flags`. */
export function getMismatchMessages(flags: Flag[], t: TFunction): string[] {
  const messages = flags
    .filter(isMismatchFlag)
    .map(({ category, span }) =>
      t(category === "number_mismatch" ? "flags.numberMismatch" : "flags.termMissing", { span }),
    );
  return [...new Set(messages)];
}

/** Formats `translation` as "source → target (mode)", followed by its mismatch warnings. */
export function formatShareText(translation: Translation, t: TFunction): string {
  const { sourceText, targetText, mode, flags } = translation;
  const warnings = getMismatchMessages(flags, t).map((message) => `⚠ ${message}`);
  return [`${sourceText} → ${targetText} (${t(`modes.${mode}.name`)})`, ...warnings].join("\n");
}
