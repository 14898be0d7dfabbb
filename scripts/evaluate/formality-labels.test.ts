import { expect, test } from "vitest";

import { labelFormality, measureFormality } from "./formality-labels";

const GERMAN_REFERENCES = {
  targetLang: "de",
  formal: "[F]Kommen Sie[/F] morgen?",
  informal: "Kommst [F]du[/F] morgen?",
};

test.each([
  ["Kommen Sie heute?", "formal"],
  ["Bist du morgen da?", "informal"],
  ["Kommen Sie durch?", "formal"],
  ["Kommen Sie, oder kommst du?", null],
  ["Bis morgen?", null],
])("labels %s as %s", (output, expected) => {
  expect(labelFormality(output, GERMAN_REFERENCES)).toBe(expected);
});

test("finds a Japanese phrase without word boundaries", () => {
  const references = {
    targetLang: "ja",
    formal: "明日[F]行きます[/F]",
    informal: "明日[F]行く[/F]",
  };

  expect(labelFormality("あした行きますよ", references)).toBe("formal");
});

test("measures accuracy only among the outputs that match one side", () => {
  const figures = measureFormality("de", [
    { expected: "formal", actual: "formal" },
    { expected: "formal", actual: "formal" },
    { expected: "formal", actual: "formal" },
    { expected: "formal", actual: "informal" },
    { expected: "formal", actual: null },
  ]);

  expect(figures).toEqual([
    { name: "Accuracy, de", value: 0.75, sampleCount: 4 },
    { name: "Outputs that match one side, de", value: 0.8, sampleCount: 5 },
  ]);
});
