import type { Flag, Mode } from "@lehja/contract";
import { describe, expect, test } from "vitest";

import { findScanFlags, findTermFlags } from "./term-flags";

function formatFlags(flags: Flag[]) {
  return flags.map(({ kind, category, span }) => `${kind} ${category}: ${span}`);
}

/** Flags an English source whose translation has no terms. */
function flagSource(sourceText: string, mode: Mode) {
  return findTermFlags(
    { sourceText, sourceLang: "en", targetText: "Sawa", targetLang: "sw" },
    mode,
  );
}

describe("findTermFlags", () => {
  const textWithEveryCategory = "Urgent: 5 ml is dangerous with a peanut allergy";

  test.each(["medical", "emergency"] as const)("flags every category in %s", (mode) => {
    expect(formatFlags(flagSource(textWithEveryCategory, mode))).toEqual([
      "critical urgency: Urgent",
      "critical dosage: 5 ml",
      "critical danger: dangerous",
      "allergen peanuts: peanut",
      "critical allergy: allergy",
    ]);
  });

  test("flags only allergies and allergens in restaurant", () => {
    expect(formatFlags(flagSource(textWithEveryCategory, "restaurant"))).toEqual([
      "allergen peanuts: peanut",
      "critical allergy: allergy",
    ]);
  });

  test.each(["casual", "travel", "business", "shopping", "education"] as const)(
    "flags nothing in %s",
    (mode) => {
      expect(flagSource(textWithEveryCategory, mode)).toEqual([]);
    },
  );

  test("lists the translation's spans before the source's", () => {
    const pair = {
      sourceText: "I am allergic to penicillin.",
      sourceLang: "en",
      targetText: "मुझे पेनिसिलिन से एलर्जी है।",
      targetLang: "hi",
    };

    expect(formatFlags(findTermFlags(pair, "medical"))).toEqual([
      "critical allergy: एलर्जी",
      "critical allergy: allergic",
    ]);
  });

  test("lists a span that both texts share once", () => {
    const pair = {
      sourceText: "500 mg",
      sourceLang: "en",
      targetText: "500 mg",
      targetLang: "hi",
    };

    expect(formatFlags(findTermFlags(pair, "medical"))).toEqual(["critical dosage: 500 mg"]);
  });

  test("flags grams as a dose", () => {
    expect(formatFlags(flagSource("Take 1 g of paracetamol", "medical"))).toEqual([
      "critical dosage: 1 g",
    ]);
  });

  test.each([
    ["No peanuts, please", "peanuts", "Mentions an allergen: peanuts."],
    ["Gluten-free", "Gluten-free", "Mentions an allergen: gluten."],
  ])("reports %j as a mention, not as a claim of safety", (text, span, message) => {
    expect(flagSource(text, "restaurant")).toMatchObject([{ span, message }]);
  });
});

describe("findScanFlags", () => {
  test.each([
    ["Contains peanuts", "allergen peanuts: peanuts"],
    ["HIGH VOLTAGE", "warning danger: HIGH VOLTAGE"],
    ["Paracetamol 500 mg", "critical dosage: 500 mg"],
  ])("flags %j", (text, expected) => {
    expect(formatFlags(findScanFlags(text, "en"))).toEqual([expected]);
  });

  test("leaves out urgency and allergy words", () => {
    expect(findScanFlags("Emergency exit. Allergy clinic.", "en")).toEqual([]);
  });

  test("takes grams for a weight on a pack", () => {
    expect(findScanFlags("Net weight 200 g", "en")).toEqual([]);
  });

  test("takes grams for a dose beside a dosage word", () => {
    expect(formatFlags(findScanFlags("1 g twice a day", "en"))).toEqual([
      "critical dosage: 1 g",
      "critical dosage: twice a day",
    ]);
  });

  test("says nothing about a pack's own gluten-free statement", () => {
    expect(findScanFlags("Rice, salt. Gluten-free.", "en")).toEqual([]);
  });

  test.each(["Not gluten-free.", "NOT\ngluten-free", "gluten-free: no", "gluten-free on request"])(
    "flags gluten in %j",
    (text) => {
      expect(formatFlags(findScanFlags(text, "en"))).toEqual(["allergen gluten: gluten-free"]);
    },
  );

  test("flags a cereal despite a gluten-free statement", () => {
    expect(formatFlags(findScanFlags("Wheat starch. Gluten-free.", "en"))).toEqual([
      "allergen gluten: Wheat",
    ]);
  });
});

test.each([
  ["Vitamin B12 500 mcg", "500 mcg"],
  ["Vitamin D3 1000 IU", "1000 IU"],
])("keeps the digits of a name out of the dose in %j", (text, expectedSpan) => {
  expect(findScanFlags(text, "en").map(({ span }) => span)).toEqual([expectedSpan]);
});
