import { expect, test } from "vitest";

import { computeChrf } from "./chrf";

// The expected scores are those of sacreBLEU 2.6.0 with word_order=2.
test.each([
  ["Take two tablets daily.", "Take two tablets every day.", 0.603396],
  ["स्टेशन किधर है?", "स्टेशन कहाँ है?", 0.506002],
  ["駅はどこ？", "駅はどこですか。", 0.268449],
])("scores %s against %s", (output, reference, expected) => {
  expect(computeChrf([{ output, reference }])).toBeCloseTo(expected, 6);
});

test("sums the counts of a corpus, in which an empty output lowers recall", () => {
  const score = computeChrf([
    { output: "Take two tablets daily.", reference: "Take two tablets every day." },
    { output: "", reference: "Do not drive." },
  ]);

  expect(score).toBeCloseTo(0.436866, 6);
});

test("scores the reference itself 1", () => {
  expect(computeChrf([{ output: "Ja", reference: "Ja" }])).toBe(1);
});

test("scores an empty output 0", () => {
  expect(computeChrf([{ output: "", reference: "Ja" }])).toBe(0);
});
