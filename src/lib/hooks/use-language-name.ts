import { DETECT } from "@lehja/contract";
import { useTranslation } from "react-i18next";

import { getLanguageName } from "@/src/lib/text/language-names";

/** Returns a function that names a language tag, or `DETECT`, in the app language. */
export function useLanguageName(): (tag: string) => string {
  const { t, i18n } = useTranslation();
  return (tag) => (tag === DETECT ? t("languages.detect") : getLanguageName(tag, i18n.language));
}
