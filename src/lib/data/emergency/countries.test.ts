import { expect, test } from "vitest";

import { findCountryByTimeZone, getCountryName, searchCountries } from "./countries";
import { COUNTRIES } from "./country-table";
import { hasPhrases } from "./phrase-catalog";
import timeZones from "./time-zones.json";

test.each([
  ["Asia/Kolkata", "IN"],
  ["Asia/Calcutta", "IN"],
  ["Asia/Colombo", "LK"],
  ["Asia/Katmandu", "NP"],
  ["Asia/Muscat", "OM"],
  ["America/Los_Angeles", "US"],
])("maps the time zone %s to %s", (timeZone, expectedCode) => {
  expect(findCountryByTimeZone(timeZone)?.code).toBe(expectedCode);
});

test.each(["America/Lima", "UTC", null])("finds no country for the time zone %s", (timeZone) => {
  expect(findCountryByTimeZone(timeZone)).toBeUndefined();
});

test("has time zones for every country", () => {
  expect(Object.keys(timeZones)).toEqual(COUNTRIES.map(({ code }) => code));
});

test.each([
  ["en", /\p{Ll}/u],
  ["hi", /\p{sc=Deva}/u],
  ["bn", /\p{sc=Beng}/u],
  ["mr", /\p{sc=Deva}/u],
  ["te", /\p{sc=Telu}/u],
  ["ta", /\p{sc=Taml}/u],
])("names every country in %s", (appLang, letterPattern) => {
  const names = COUNTRIES.map((country) => getCountryName(country, appLang));

  expect(names.filter((name) => !letterPattern.test(name))).toEqual([]);
});

test.each([
  ["an ambulance", ["general", "ambulance", "ambulanceAndFire"]],
  ["the police", ["general", "police"]],
  ["the fire service", ["general", "fire", "ambulanceAndFire"]],
])("has a number for %s in every country", (_description, services) => {
  const incompleteCountries = COUNTRIES.filter(
    ({ numbers }) => !numbers.some(([service]) => services.includes(service)),
  );

  expect(incompleteCountries).toEqual([]);
});

test("holds only short numbers without punctuation", () => {
  const numbers = COUNTRIES.flatMap((country) => country.numbers);

  expect(numbers.filter(([, phoneNumber]) => !/^\d{2,5}$/.test(phoneNumber))).toEqual([]);
});

test("has phrases in the language of every country that names one", () => {
  expect(COUNTRIES.filter(({ language }) => language && !hasPhrases(language))).toEqual([]);
});

test.each([
  [" JAPAN ", "en", "JP"],
  ["ஜப்பான்", "ta", "JP"],
  ["japan", "ta", "JP"],
  ["turkiye", "en", "TR"],
  ["dubai", "hi", "AE"],
])("finds '%s' in the app language %s", (query, appLang, expectedCode) => {
  expect(searchCountries(query, appLang).map(({ code }) => code)).toEqual([expectedCode]);
});

test("sorts matches by name", () => {
  expect(searchCountries("austr", "en").map(({ code }) => code)).toEqual(["AU", "AT"]);
});
