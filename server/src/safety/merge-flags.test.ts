import type { Flag } from "@lehja/contract";
import { expect, test } from "vitest";

import { mergeFlags } from "./merge-flags";

const DOSE: Flag = { kind: "critical", category: "dosage", span: "500 mg", message: "Checked." };

function createModelFlag(overrides: Partial<Flag>): Flag {
  return { ...DOSE, message: "From the model.", ...overrides };
}

test("appends a model flag about other words", () => {
  const modelFlag = createModelFlag({ span: "two spoonfuls" });

  expect(mergeFlags([DOSE], [modelFlag])).toEqual([DOSE, modelFlag]);
});

test("appends a model flag that says something else about the same words", () => {
  const modelFlag = createModelFlag({ category: "danger" });

  expect(mergeFlags([DOSE], [modelFlag])).toEqual([DOSE, modelFlag]);
});

test.each<Partial<Flag>>([
  { span: "500 MG" },
  { span: "500" },
  { span: "take 500 mg" },
  { kind: "warning" },
  { category: undefined },
])("keeps only the checked flag when the model repeats it with %o", (overrides) => {
  expect(mergeFlags([DOSE], [createModelFlag(overrides)])).toEqual([DOSE]);
});

test.each(["number_mismatch", "term_missing"] as const)(
  "drops a model's claim of %s",
  (category) => {
    expect(mergeFlags([], [createModelFlag({ category })])).toEqual([]);
  },
);

test("keeps a checked mismatch", () => {
  const mismatch: Flag = { ...DOSE, category: "number_mismatch" };

  expect(mergeFlags([mismatch], [])).toEqual([mismatch]);
});

test("lists a repeated model flag once", () => {
  const modelFlag = createModelFlag({});

  expect(mergeFlags([], [modelFlag, modelFlag])).toEqual([modelFlag]);
});
