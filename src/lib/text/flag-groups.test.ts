import type { Flag } from "@lehja/contract";
import { expect, test } from "vitest";

import { groupTermFlags } from "./flag-groups";

function getSpans(flags: Pick<Flag, "span" | "category">[], sourceText: string) {
  const fullFlags = flags.map((flag): Flag => ({ kind: "critical", message: "", ...flag }));
  return groupTermFlags(fullFlags, sourceText).map(({ spans }) => spans);
}

test("lists a term that is flagged in both texts once, in the source's words", () => {
  const spans = getSpans(
    [
      { span: "एलर्जी", category: "allergy" },
      { span: "allergic", category: "allergy" },
    ],
    "I am allergic",
  );

  expect(spans).toEqual([["allergic"]]);
});

test("falls back to the translation's span", () => {
  expect(getSpans([{ span: "खतरा", category: "danger" }], "Hætta")).toEqual([["खतरा"]]);
});

test("keeps flags without a category apart", () => {
  expect(getSpans([{ span: "warfarin" }, { span: "aspirin" }], "")).toEqual([
    ["warfarin"],
    ["aspirin"],
  ]);
});
