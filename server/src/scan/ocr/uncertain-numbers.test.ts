import { expect, test } from "vitest";

import { joinTokens } from "./tokens";
import { markUncertainDigits, maskUncertainNumbers } from "./uncertain-numbers";

/** Masks a reading in which only `lowConfidenceText` has a low confidence. */
function maskReading(
  prefix: string,
  lowConfidenceText: string,
  suffix: string,
  isDisputed = false,
) {
  const tokens = [prefix, lowConfidenceText, suffix].map((text, index) => ({
    text,
    confidence: index === 1 ? 0.1 : 0.99,
    isDisputed: index === 1 && isDisputed,
    spaceProbability: 0,
    left: 0,
    right: 0,
  }));
  return maskUncertainNumbers(joinTokens(tokens.map(markUncertainDigits)));
}

test("masks the whole number around a low-confidence digit, and no other", () => {
  expect(maskReading("Give 2.", "5", " ml 3 times")).toBe("Give [?] ml 3 times");
});

test("keeps a number whose low-confidence digit is 0", () => {
  expect(maskReading("50", "0", " mg")).toBe("500 mg");
});

test("masks a number whose 0 is disputed", () => {
  expect(maskReading("50", "0", " mg", true)).toBe("[?] mg");
});

test.each([
  ["5o0 mg", "[?] mg"],
  ["drops5o0mg", "drops[?]mg"],
  ["1o00IU", "[?]IU"],
  ["25Omg", "[?]mg"],
  ["O.5 ml", "[?] ml"],
  ["每5oo毫升", "每[?]毫升"],
])("masks the number with a letter O in %s", (text, expectedText) => {
  expect(maskUncertainNumbers(text)).toBe(expectedText);
});

test.each(["5oz", "1OD", "H2O", "Fe2O3", "O2", "No.5", "1 o 2", "25oC"])(
  "keeps the letter O of %s",
  (text) => {
    expect(maskUncertainNumbers(text)).toBe(text);
  },
);

test("masks a number with digits of two scripts", () => {
  expect(maskUncertainNumbers("ভাত 8৪০ টাকা")).toBe("ভাত [?] টাকা");
});
