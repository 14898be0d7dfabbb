import { LANGUAGES } from "@lehja/contract";
import { describe, expect, test } from "vitest";

import { LOCALES } from "./index";
import languageNames from "./language-names.json";

/** Returns each string of `strings` with its dotted key. */
function listStrings(strings: object, prefix = ""): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]: [string, string | object]) =>
    typeof value === "string" ? [[prefix + key, value]] : listStrings(value, `${prefix}${key}.`),
  );
}

function listKeys(strings: object) {
  return listStrings(strings)
    .filter(([, text]) => text.trim() !== "")
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(strings: object) {
  return listStrings(strings)
    .flatMap(([key, text]) =>
      (text.match(/{{.*?}}/g) ?? []).map((placeholder) => `${key} ${placeholder}`),
    )
    .sort();
}

describe.each(["hi", "bn", "mr", "te", "ta"] as const)("the %s locale", (language) => {
  test("has exactly the English keys", () => {
    expect(listKeys(LOCALES[language])).toEqual(listKeys(LOCALES.en));
  });

  test("has exactly the English placeholders", () => {
    expect(listPlaceholders(LOCALES[language])).toEqual(listPlaceholders(LOCALES.en));
  });

  test("names every language", () => {
    expect(Object.keys(languageNames[language]).sort()).toEqual(
      LANGUAGES.map(({ tag }) => tag).sort(),
    );
  });
});

test("no string uses the plural rules that Hermes lacks", () => {
  expect(listPlaceholders(LOCALES.en).filter((entry) => entry.endsWith("{{count}}"))).toEqual([]);
});
