import type { Flag, ScanBlock } from "@lehja/contract";
import { describe, expect, test } from "vitest";

import { createAllergenFlag, createBlock, createDoseFlag } from "@/tests/support/test-scan-blocks";

import { arrangeSceneNotes, getNoteExcerpt } from "./scene-notes";

const PEANUTS = createAllergenFlag("peanuts", "peanuts");
const SESAME = createAllergenFlag("sesame", "sesame");
const WARNING: Flag = { kind: "warning", span: "hot plate", message: "The plate is hot." };
const DISH: Flag = { kind: "dish", span: "Gyoza", message: "Fried dumplings." };

describe("arrangeSceneNotes", () => {
  const menu = { blocks: [], sceneNotes: [DISH, SESAME, PEANUTS, WARNING] };

  test("lists warnings, then allergens, then dishes", () => {
    expect(arrangeSceneNotes(menu, []).map(({ flag }) => flag)).toEqual([
      WARNING,
      SESAME,
      PEANUTS,
      DISH,
    ]);
  });

  test("lists an allergen of the user's before every other note", () => {
    expect(arrangeSceneNotes(menu, ["peanuts"])[0]).toMatchObject({
      flag: PEANUTS,
      isOnAllergyList: true,
    });
  });

  test("joins the doses of one block", () => {
    const doses = [createDoseFlag("1 गोली"), createDoseFlag("100 मिली")];
    const blocks = [createBlock("1 गोली, 100 मिली", "1 tablet, 100 ml", doses)];

    expect(arrangeSceneNotes({ blocks, sceneNotes: doses }, [])).toMatchObject([
      { spans: ["1 गोली", "100 मिली"] },
    ]);
  });

  test("gives the same dose a note in each block", () => {
    const dose = createDoseFlag("1 गोली");
    const blocks = [
      createBlock("सुबह 1 गोली", "1 tablet in the morning", [dose]),
      createBlock("रात को 1 गोली", "1 tablet at night", [dose]),
    ];

    expect(arrangeSceneNotes({ blocks, sceneNotes: [dose] }, []).map(({ block }) => block)).toEqual(
      blocks,
    );
  });

  test("keeps a note whose text the scan left out", () => {
    const scan = { blocks: [createBlock("चाय", "Tea")], sceneNotes: [PEANUTS] };

    expect(arrangeSceneNotes(scan, [])).toMatchObject([{ flag: PEANUTS, block: undefined }]);
  });
});

describe("getNoteExcerpt", () => {
  function getExcerpt(span: string, block?: ScanBlock) {
    return getNoteExcerpt({ flag: { ...PEANUTS, span }, block });
  }

  test("quotes a short block whole", () => {
    expect(getExcerpt("peanuts", createBlock("落花生を含む", "Contains peanuts"))).toBe(
      "Contains peanuts",
    );
  });

  test("quotes the source when the translation lost the word", () => {
    expect(getExcerpt("落花生", createBlock("落花生を含む", "Contains beans"))).toBe(
      "落花生を含む",
    );
  });

  test("shortens a long block between words", () => {
    const text =
      "Ingredients: refined wheat flour, sugar, palm oil, invert syrup, peanuts, raising agents, iodised salt, emulsifier and added flavours";

    expect(getExcerpt("peanuts", createBlock(text, text))).toBe(
      "…flour, sugar, palm oil, invert syrup, peanuts, raising agents, iodised salt,…",
    );
  });

  test("does not cut through a number in text without spaces", () => {
    const text = `落花生${"あ".repeat(38)}1250円`;

    expect(getExcerpt("落花生", createBlock(text, text))).toBe(`落花生${"あ".repeat(38)}…`);
  });

  test("quotes the span alone without a block", () => {
    expect(getExcerpt("peanuts")).toBe("peanuts");
  });
});
