import { findLanguage } from "@lehja/contract";

// Codes that phones report in place of the tags in the language table.
const TAG_BY_ALIAS: Record<string, string> = {
  in: "id",
  iw: "he",
  ji: "yi",
  nn: "nb",
  no: "nb",
  tl: "fil",
};

function toLanguageTag(locale: string): string {
  const [code = ""] = locale.split("-");
  if (code === "zh") {
    return /^zh-(Hant|TW|HK|MO)/.test(locale) ? "zh-Hant" : "zh-Hans";
  }
  return TAG_BY_ALIAS[code] ?? code;
}

/** Returns the first of the phone's BCP-47 `locales` that Lehja translates, or English. */
export function getDeviceLanguage(locales: string[]): string {
  return locales.map(toLanguageTag).find(findLanguage) ?? "en";
}
