import { getLanguage, type Language } from "@lehja/contract";

import localizedNames from "@/locales/language-names.json";

import { toSearchText } from "./search-text";

// Hermes lacks `Intl.DisplayNames`, so the names are bundled. Most are from Unicode CLDR.
const NAMES_BY_APP_LANGUAGE: Record<string, Record<string, string>> = localizedNames;

/** Returns the name of the language `tag` in the app language. */
export function getLanguageName(tag: string, appLang: string): string {
  const language = getLanguage(tag);
  return NAMES_BY_APP_LANGUAGE[appLang]?.[language.tag] ?? language.englishName;
}

/** Returns the `languages` whose English, native or localised name contains `query`, prefix matches first. */
export function searchLanguages(
  languages: readonly Language[],
  query: string,
  appLang: string,
): Language[] {
  const searchText = toSearchText(query);
  const getNames = ({ tag, englishName, nativeName }: Language): string[] =>
    [englishName, nativeName, getLanguageName(tag, appLang)].map(toSearchText);

  const matches = languages.filter((language) =>
    getNames(language).some((name) => name.includes(searchText)),
  );
  const prefixMatches = matches.filter((language) =>
    getNames(language).some((name) => name.startsWith(searchText)),
  );
  return [...new Set([...prefixMatches, ...matches])];
}

/** Returns `languages` in the alphabetical order of their names in the app language. */
export function sortLanguages(languages: readonly Language[], appLang: string): Language[] {
  const collator = new Intl.Collator(appLang);
  return [...languages].sort((a, b) =>
    collator.compare(getLanguageName(a.tag, appLang), getLanguageName(b.tag, appLang)),
  );
}
