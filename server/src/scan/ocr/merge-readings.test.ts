import { describe, expect, test } from "vitest";

import { mergeHanReadings } from "./merge-han";
import { mergeLatinReadings } from "./merge-latin";
import { mergeMixedScripts } from "./merge-mixed-scripts";
import { joinTokens, type Token } from "./tokens";
import { markUncertainDigits, maskUncertainNumbers } from "./uncertain-numbers";

const COLUMN_WIDTH = 20;

/** Returns a token for each match of `pattern`, positioned by its columns in `text`. */
function createTokens(text: string, pattern: RegExp, confidence: number): Token[] {
  return Array.from(text.matchAll(pattern), ({ 0: match, index }) => ({
    text: match,
    confidence,
    spaceProbability: text[index - 1] === " " ? 1 : 0,
    left: index * COLUMN_WIDTH,
    right: (index + match.length) * COLUMN_WIDTH,
  }));
}

function getMaskedText(tokens: Token[]) {
  return maskUncertainNumbers(joinTokens(tokens.map(markUncertainDigits)));
}

describe.each([
  {
    merge: mergeLatinReadings,
    cases: [
      ["restores accents and spaces", "bledur", "blé dur", 0.9, "blé dur"],
      ["takes a letter that PaddleOCR lacks", "StraBe", "Straße", 0.9, "Straße"],
      ["keeps a word whole after a missed letter", "de outarde", "de moutarde", 0.9, "de moutarde"],
      ["keeps a decimal point that Tesseract missed", "2.5 ml", "25 ml", 0.9, "2.5 ml"],
      ["ignores Tesseract's low-confidence letters", "peanut", "pcamut", 0.4, "peanut"],
      ["keeps the micro sign", "500 μg", "500 pg", 1, "500 μg"],
      ["keeps a fraction", "1/2 tablet", "14 tablet", 1, "1/2 tablet"],
      ["restores a zero that PaddleOCR read as o", "5o0 mg", "500 mg", 0.9, "500 mg"],
      ["keeps the Spanish word o between digits", "1o2", "1 o 2", 0.5, "1o2"],
    ] as const,
  },
  {
    merge: mergeMixedScripts,
    cases: [
      ["takes a Latin unit from PaddleOCR", "     500 mg", "गोली 500 09", 0.8, "गोली 500 mg"],
      ["restores a zero that PaddleOCR read as o", "     5o0", "गोली 500", 0.9, "गोली 500"],
      ["keeps a letter that looks like a digit", "   3", "চা ও জল", 0.9, "চা ও জল"],
      ["keeps Cyrillic that looks like Latin", "KACCA", "КАССА", 0.9, "КАССА"],
      ["keeps Cyrillic that PaddleOCR reads in mixed case", "LeHa", "Цена", 0.9, "Цена"],
      ["keeps a Bengali 4, which looks like 8", "   80", "চা ৪০", 0.65, "চা ৪০"],
    ] as const,
  },
  {
    merge: mergeHanReadings,
    cases: [
      ["replaces a low-confidence character", "小麦 含", "小雪を含む", 0.1, "小麦を含む"],
      ["keeps a decimal point that Tesseract missed", "9.6克", "96克", 0.9, "9.6克"],
      ["keeps a character that PaddleOCR skipped", " 前", "駅前", 0.1, "駅前"],
    ] as const,
  },
])("$merge.name", ({ merge, cases }) => {
  test.each([...cases])("%s", (_title, paddleText, tesseractText, confidence, expectedText) => {
    const paddleCharacters = createTokens(paddleText, /\S/g, 0.99);
    const tesseractWords = createTokens(tesseractText, /\S+/g, confidence);

    expect(joinTokens(merge(paddleCharacters, tesseractWords))).toBe(expectedText);
  });
});

test("mergeLatinReadings disputes a digit that only Tesseract read", () => {
  const paddleCharacters = createTokens("Tea  50", /\S/g, 0.99);
  const tesseractWords = createTokens("Tea 250", /\S+/g, 0.9);

  const tokens = mergeLatinReadings(paddleCharacters, tesseractWords);

  expect(getMaskedText(tokens)).toBe("Tea [?]");
});

test("mergeLatinReadings disputes a digit that replaces PaddleOCR's", () => {
  const paddleCharacters = createTokens("2.5 ml", /\S/g, 0.8);
  const tesseractWords = createTokens("2.9 ml", /\S+/g, 0.9);

  const tokens = mergeLatinReadings(paddleCharacters, tesseractWords);

  expect(getMaskedText(tokens)).toBe("[?] ml");
});

describe("mergeMixedScripts, where Tesseract reads a Latin unit as digits,", () => {
  const tesseractWords = createTokens("식후 650079", /\S+/g, 0.8);

  test("takes the dose from PaddleOCR even at a low confidence", () => {
    const paddleCharacters = createTokens("   650mg", /\S/g, 0.5);

    expect(joinTokens(mergeMixedScripts(paddleCharacters, tesseractWords))).toBe("식후 650mg");
  });

  test("disputes a dose whose number differs between the readings", () => {
    const paddleCharacters = createTokens("   850mg", /\S/g, 0.5);

    expect(getMaskedText(mergeMixedScripts(paddleCharacters, tesseractWords))).toBe("식후 [?]mg");
  });
});

test("mergeMixedScripts disputes a number that PaddleOCR read differently", () => {
  const paddleCharacters = createTokens("     75", /\S/g, 0.5);
  const tesseractWords = createTokens("गोली 15", /\S+/g, 0.9);

  expect(getMaskedText(mergeMixedScripts(paddleCharacters, tesseractWords))).toBe("गोली [?]");
});

test("mergeMixedScripts ignores the digits that PaddleOCR read within another script's word", () => {
  const paddleCharacters = createTokens("  60500mg", /\S/g, 0.5);
  const tesseractWords = createTokens("गोली50009", /\D+|\d+/g, 0.9);

  expect(joinTokens(mergeMixedScripts(paddleCharacters, tesseractWords))).toBe("गोली500mg");
});

test("mergeMixedScripts keeps the low confidence of one digit in a word from PaddleOCR", () => {
  const paddleCharacters = createTokens("    10.5mg", /\S/g, 0.99).map((character) =>
    character.text === "1" ? { ...character, confidence: 0.1 } : character,
  );
  const tesseractWords = createTokens("गोली 0.5ाए", /\S+/g, 0.7);

  const tokens = mergeMixedScripts(paddleCharacters, tesseractWords);

  expect(tokens.find(({ text }) => text === "1")?.confidence).toBe(0.1);
});

test("mergeHanReadings disputes a digit that replaces PaddleOCR's", () => {
  const paddleCharacters = createTokens("2.5克", /\S/g, 0.7);
  const tesseractWords = createTokens("2.9克", /\S+/g, 0.9);

  expect(getMaskedText(mergeHanReadings(paddleCharacters, tesseractWords))).toBe("[?]克");
});
