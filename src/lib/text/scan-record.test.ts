import { translationSchema } from "@lehja/contract";
import fc from "fast-check";
import { expect, test } from "vitest";

import { createTestTranslation } from "@/tests/support/test-records";
import {
  createAllergenFlag,
  createBlock,
  createDoseFlag,
  createMismatchFlag,
} from "@/tests/support/test-scan-blocks";

import { getRecordFields } from "./scan-record";

const PEANUTS = createAllergenFlag("peanuts", "peanuts");

test("joins the blocks with line breaks", () => {
  const blocks = [createBlock("चाय", "Tea"), createBlock("पानी", "Water")];

  expect(getRecordFields(blocks, [])).toEqual({
    sourceText: "चाय\nपानी",
    targetText: "Tea\nWater",
    flags: [],
  });
});

test("drops a block past 2,000 characters from both texts", () => {
  const blocks = [createBlock("चाय", "Tea"), createBlock("क".repeat(1997), "Long")];

  expect(getRecordFields(blocks, [])).toMatchObject({ sourceText: "चाय", targetText: "Tea" });
});

test("cuts an oversized first block between code points", () => {
  const { sourceText } = getRecordFields([createBlock("𠮷".repeat(2001), "Luck")], []);

  expect(sourceText).toBe(`${"𠮷".repeat(1999)}…`);
});

test("keeps a flag once when it is also a scene note", () => {
  expect(getRecordFields([createBlock("落花生", "peanuts", [PEANUTS])], [PEANUTS]).flags).toEqual([
    PEANUTS,
  ]);
});

test("keeps mismatches and allergens when there are too many flags", () => {
  const doses = Array.from({ length: 400 }, (_, index) => createDoseFlag(`${index} mg`));
  const mismatch = createMismatchFlag("2.5");
  const block = createBlock("दवा", "Medicine", [...doses, mismatch, PEANUTS]);

  const { flags } = getRecordFields([block], [...doses, PEANUTS]);

  expect(flags).toHaveLength(300);
  expect(flags.slice(0, 2)).toEqual([mismatch, PEANUTS]);
});

test("a scan of any size gives a record that sync accepts", () => {
  const createText = (maxLength: number) =>
    fc.integer({ min: 1, max: maxLength }).map((length) => "a".repeat(length));
  const flags = fc.array(createText(3000).map(createDoseFlag));
  const block = fc
    .tuple(createText(2500), createText(14_000), flags)
    .map((fields) => createBlock(...fields));

  fc.assert(
    fc.property(fc.array(block, { minLength: 1 }), (blocks) => {
      const record = createTestTranslation(getRecordFields(blocks, []));
      expect(translationSchema.safeParse(record).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 50 },
  );
});
