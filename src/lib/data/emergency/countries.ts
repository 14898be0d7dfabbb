import countryNames from "@/locales/country-names.json";
import { toSearchText } from "@/src/lib/text/search-text";

import { COUNTRIES, type Country } from "./country-table";
import timeZones from "./time-zones.json";

// `npm run generate-countries` writes both files. Hermes lacks `Intl.DisplayNames`.
const NAMES_BY_APP_LANGUAGE: Record<string, Record<string, string>> = countryNames;
const TIME_ZONES_BY_COUNTRY: Record<string, string[]> = timeZones;

export function findCountryByTimeZone(timeZone: string | null): Country | undefined {
  return COUNTRIES.find(({ code }) => TIME_ZONES_BY_COUNTRY[code]?.some((id) => id === timeZone));
}

export function getCountryName({ code }: Country, appLang: string): string {
  return NAMES_BY_APP_LANGUAGE[appLang]?.[code] ?? code;
}

/** Returns the countries whose localised name, English name or alias contains `query`, sorted by name. */
export function searchCountries(query: string, appLang: string): Country[] {
  const searchText = toSearchText(query);
  const isMatch = (country: Country): boolean =>
    [getCountryName(country, appLang), getCountryName(country, "en"), ...(country.aliases ?? [])]
      .map(toSearchText)
      .some((name) => name.includes(searchText));

  const collator = new Intl.Collator(appLang);
  return COUNTRIES.filter(isMatch).sort((a, b) =>
    collator.compare(getCountryName(a, appLang), getCountryName(b, appLang)),
  );
}
