import { expect, test } from "vitest";

import { getDeviceLanguage } from "./device-language";

test.each([
  [["ta-IN", "en-IN"], "ta"],
  [["zh-TW"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["iw-IL"], "he"],
  [["chr-US", "fr-CA"], "fr"],
  [["chr-US"], "en"],
])("maps the locales %j to %s", (locales, expectedTag) => {
  expect(getDeviceLanguage(locales)).toBe(expectedTag);
});
