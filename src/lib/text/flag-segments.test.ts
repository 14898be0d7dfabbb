import type { Flag } from "@lehja/contract";
import { expect, test } from "vitest";

import { splitFlaggedText } from "./flag-segments";

function createFlag(span: string, category: Flag["category"] = "dosage"): Flag {
  return { kind: "critical", span, message: "", category };
}

test("marks every occurrence of a span", () => {
  expect(splitFlaggedText("5 ml, then 5 ml", [createFlag("5 ml")])).toEqual([
    { text: "5 ml", kind: "critical" },
    { text: ", then " },
    { text: "5 ml", kind: "critical" },
  ]);
});

test("does not mark a span inside a longer word", () => {
  expect(splitFlaggedText("eggplant", [createFlag("egg", "eggs")])).toEqual([{ text: "eggplant" }]);
});

test("marks a span in a script without spaces", () => {
  expect(splitFlaggedText("卵アレルギーです", [createFlag("アレルギー", "allergy")])).toEqual([
    { text: "卵" },
    { text: "アレルギー", kind: "critical" },
    { text: "です" },
  ]);
});

test("does not mark the span of a mismatch flag", () => {
  expect(splitFlaggedText("2 or 3", [createFlag("2", "number_mismatch")])).toEqual([
    { text: "2 or 3" },
  ]);
});
