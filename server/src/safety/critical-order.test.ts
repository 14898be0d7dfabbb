import { expect, test } from "vitest";

import { hasLateCriticalTerms } from "./critical-order";

test.each([
  ["en", "We are at the hotel. My father is unconscious."],
  ["en", "We are at the hotel\nCall an ambulance"],
  ["hi", "हम होटल में हैं। एम्बुलेंस बुलाइए।"],
  ["ur", "ہم ہوٹل میں ہیں۔ ایمبولینس بلائیں۔"],
  ["ja", "ホテルにいます。救急車を呼んでください。"],
])("reports critical terms that only follow the first sentence in %s", (lang, text) => {
  expect(hasLateCriticalTerms(text, lang)).toBe(true);
});

test("accepts a text whose first sentence has a critical term", () => {
  expect(hasLateCriticalTerms("Call an ambulance. He took 20 tablets.", "en")).toBe(false);
});

test("accepts a cry for help as the first sentence", () => {
  expect(hasLateCriticalTerms("Help! My father is unconscious.", "en")).toBe(false);
});

test("accepts a text without critical terms", () => {
  expect(hasLateCriticalTerms("I am lost. I need some milk.", "en")).toBe(false);
});

test.each(["Dr. Rao needs an ambulance.", "At km 2.5 there is a fire.", "A. K. Rao is bleeding."])(
  "reads %j as one sentence",
  (text) => {
    expect(hasLateCriticalTerms(text, "en")).toBe(false);
  },
);
