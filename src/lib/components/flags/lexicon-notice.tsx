import { hasLexicon, isRomanised, isSafetyMode, type Translation } from "@lehja/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/lib/components/app-text";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";

type Props = { translation: Pick<Translation, "sourceLang" | "targetLang" | "mode"> };

/** In Medical and Emergency, names each language of `translation` that has no safety lexicon. */
export function LexiconNotice({ translation }: Props): ReactElement | null {
  const { t } = useTranslation();
  const getName = useLanguageName();
  const uncoveredTags = [translation.sourceLang, translation.targetLang].filter(
    (tag) => !hasLexicon(tag),
  );
  if (!isSafetyMode(translation.mode) || uncoveredTags.length === 0) {
    return null;
  }
  const names = uncoveredTags.map((tag) =>
    isRomanised(tag) ? t("languages.romanised", { language: getName(tag) }) : getName(tag),
  );
  return (
    <AppText variant="small" color="textSecondary">
      {t("flags.noLexicon", { languages: names.join(", ") })}
    </AppText>
  );
}
