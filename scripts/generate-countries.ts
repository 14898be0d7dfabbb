import { readFile } from "node:fs/promises";

import { APP_LANGUAGES } from "../locales";
import { COUNTRIES } from "../src/lib/data/emergency/country-table";
import { writeJson } from "./write-json";

/** The IANA table of time zones by country, as installed on Linux and macOS. */
const ZONE_TABLE_PATH = "/usr/share/zoneinfo/zone.tab";

/** Everyday names, by language and country, where CLDR has a formal or dated one. */
const NAME_OVERRIDES: Record<string, Record<string, string>> = {
  hi: { US: "अमेरिका", GR: "ग्रीस" },
  bn: { US: "আমেরিকা" },
  mr: { US: "अमेरिका", IL: "इस्रायल" },
  te: { US: "అమెరికా" },
};

function getCountryNames(language: string): Record<string, string | undefined> {
  return Object.fromEntries(
    COUNTRIES.map(({ code }) => {
      // The long form is "Hong Kong SAR China". Elsewhere the short form is an abbreviation.
      const style = code === "HK" ? "short" : "long";
      const cldrName = new Intl.DisplayNames(language, { type: "region", style }).of(code);
      return [code, NAME_OVERRIDES[language]?.[code] ?? cldrName];
    }),
  );
}

/** Returns each zone's IANA id and its ICU id, since phones report both Asia/Kolkata and Asia/Calcutta. */
function getTimeZones(zoneTable: string, countryCode: string): string[] {
  const timeZones = zoneTable
    .split("\n")
    .map((line) => line.split("\t"))
    .filter(([code]) => code === countryCode)
    .flatMap(([, , timeZone = ""]) => [
      timeZone,
      new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone,
    ]);
  return [...new Set(timeZones)].sort();
}

const zoneTable = await readFile(ZONE_TABLE_PATH, "utf8");
await writeJson(
  "locales/country-names.json",
  Object.fromEntries(APP_LANGUAGES.map((language) => [language, getCountryNames(language)])),
);
await writeJson(
  "src/lib/data/emergency/time-zones.json",
  Object.fromEntries(COUNTRIES.map(({ code }) => [code, getTimeZones(zoneTable, code)])),
);
