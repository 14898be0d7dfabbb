import { DETECT, LANGUAGES } from "@lehja/contract";
import { expect, test } from "vitest";

import { hasPhrases } from "@/src/lib/data/emergency/phrase-catalog";

import { getEmergencyPair } from "./emergency-pair";

const TAMIL_USER = {
  savedPair: null,
  homeLang: "ta",
  textPair: { sourceLang: DETECT, targetLang: "en" },
};

test("pairs the home language with the Translate target", () => {
  expect(getEmergencyPair(TAMIL_USER)).toEqual({ sourceLang: "ta", targetLang: "en" });
});

test("takes the Translate source when its target is the home language", () => {
  const textPair = { sourceLang: "kn-Latn", targetLang: "ta" };

  expect(getEmergencyPair({ ...TAMIL_USER, textPair }).targetLang).toBe("kn");
});

test("prefers the local language to the initial Translate target", () => {
  expect(getEmergencyPair({ ...TAMIL_USER, localLang: "ja" }).targetLang).toBe("ja");
});

test("prefers a Translate target that the user picked to the local language", () => {
  const textPair = { sourceLang: DETECT, targetLang: "fr" };

  expect(getEmergencyPair({ ...TAMIL_USER, textPair, localLang: "en" }).targetLang).toBe("fr");
});

test.each([
  ["bho", "hi"],
  ["ks", "ur"],
  ["sat", "en"],
  ["fa", "en"],
])("replaces the home language %s, which has no phrases, with %s", (homeLang, expected) => {
  expect(getEmergencyPair({ ...TAMIL_USER, homeLang }).sourceLang).toBe(expected);
});

test("keeps the saved pair", () => {
  const savedPair = { sourceLang: "en", targetLang: "th" };

  expect(getEmergencyPair({ ...TAMIL_USER, savedPair, localLang: "ja" })).toEqual(savedPair);
});

test("ignores a saved pair that has no phrases", () => {
  const savedPair = { sourceLang: "ta", targetLang: "zu" };

  expect(getEmergencyPair({ ...TAMIL_USER, savedPair }).targetLang).toBe("en");
});

test("returns two different phrase languages for every home language and Translate target", () => {
  const pairs = LANGUAGES.flatMap(({ tag: homeLang }) =>
    LANGUAGES.map(({ tag: targetLang }) =>
      getEmergencyPair({ savedPair: null, homeLang, textPair: { sourceLang: DETECT, targetLang } }),
    ),
  );

  const invalidPairs = pairs.filter(
    ({ sourceLang, targetLang }) =>
      sourceLang === targetLang || !hasPhrases(sourceLang) || !hasPhrases(targetLang),
  );
  expect(invalidPairs).toEqual([]);
});
