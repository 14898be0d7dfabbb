import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { LOCALES, type AppLanguage } from "@/locales";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof LOCALES.en };
  }
}

/** Hermes lacks `Intl.PluralRules`, so no string uses i18next's `count` option. */
export async function initializeI18n(language: AppLanguage): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: "en",
    resources: Object.fromEntries(
      Object.entries(LOCALES).map(([tag, translation]) => [tag, { translation }]),
    ),
    // React Native renders no HTML.
    interpolation: { escapeValue: false },
  });
}
