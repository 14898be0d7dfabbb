import { expect, test } from "vitest";

import type { TextLine } from "../ocr/line-region";
import { groupBlocks } from "./group-blocks";

const IMAGE_SIZE = { width: 800, height: 320 };

/** Returns a horizontal line that is 20 pixels high. */
function createLine(text: string, left: number, top: number, length: number): TextLine {
  const center = { x: left + length / 2, y: top + 10 };
  return { text, region: { center, angle: 0, length, height: 20, curveOffsets: [0] } };
}

function groupTexts(...lines: TextLine[]) {
  return groupBlocks(lines, IMAGE_SIZE).map(({ text }) => text);
}

test("gives a box in fractions of the image", () => {
  const [block] = groupBlocks([createLine("Exit", 400, 80, 200)], IMAGE_SIZE);

  expect(block?.bbox).toEqual([0.5, 0.25, 0.25, 0.0625]);
});

test("clips a box to the image", () => {
  const [block] = groupBlocks([createLine("Exit", 700, -10, 200)], IMAGE_SIZE);

  expect(block?.bbox).toEqual([0.875, 0, 0.125, 0.03125]);
});

test.each([
  ["with a space", "May contain tree", "nuts.", "May contain tree nuts."],
  ["without its hyphen", "May contain pea-", "nuts.", "May contain peanuts."],
  ["directly in Japanese", "原材料の一部に落花", "生を含む", "原材料の一部に落花生を含む"],
])("joins a wrapped line %s", (_description, firstText, secondText, expectedText) => {
  const texts = groupTexts(createLine(firstText, 0, 0, 200), createLine(secondText, 0, 24, 60));

  expect(texts).toEqual([expectedText]);
});

test("keeps the line breaks of a list", () => {
  const texts = groupTexts(createLine("Rice", 0, 0, 50), createLine("Lentils", 0, 24, 70));

  expect(texts).toEqual(["Rice\nLentils"]);
});

test("separates the languages of a bilingual sign", () => {
  const texts = groupTexts(createLine("निकास", 0, 0, 70), createLine("Exit", 0, 24, 70));

  expect(texts).toEqual(["निकास", "Exit"]);
});

test("joins each price to the nearest item in its row", () => {
  const texts = groupTexts(
    createLine("Masala tea", 0, 0, 150),
    createLine("20", 200, 0, 30),
    createLine("Filter coffee", 300, 0, 150),
    createLine("35", 500, 0, 30),
  );

  expect(texts).toEqual(["Masala tea 20", "Filter coffee 35"]);
});

test("joins a price in Devanagari digits to its item", () => {
  const texts = groupTexts(createLine("मसाला चाय", 0, 0, 150), createLine("₹२०", 200, 0, 30));

  expect(texts).toEqual(["मसाला चाय ₹२०"]);
});

test("keeps a masked number only where it joins other text", () => {
  const texts = groupTexts(
    createLine("Masala tea", 0, 0, 150),
    createLine("[?]", 200, 0, 30),
    createLine("[?]", 200, 200, 30),
  );

  expect(texts).toEqual(["Masala tea [?]"]);
});

test("joins a price between two rows to neither", () => {
  const texts = groupTexts(
    createLine("Masala tea", 0, 0, 150),
    createLine("Filter coffee", 0, 40, 150),
    createLine("20", 300, 20, 30),
  );

  expect(texts).toEqual(["Masala tea", "Filter coffee", "20"]);
});

test("reads a heading, then each column to its end", () => {
  const texts = groupTexts(
    createLine("Juices", 400, 100, 100),
    createLine("Soups", 0, 50, 100),
    createLine("Teas", 400, 50, 100),
    createLine("Lunch menu", 50, 0, 400),
    createLine("Salads", 0, 100, 100),
  );

  expect(texts).toEqual(["Lunch menu", "Soups", "Salads", "Teas", "Juices"]);
});

test("reads Arabic from the right", () => {
  const texts = groupTexts(
    createLine("خروج", 0, 0, 60),
    createLine("التدخين", 400, 0, 60),
    createLine("ممنوع", 465, 0, 60),
  );

  expect(texts).toEqual(["ممنوع التدخين", "خروج"]);
});
