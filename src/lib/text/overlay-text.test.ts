import { expect, test } from "vitest";

import { fitText } from "./overlay-text";

function getFontSize(text: string, width: number, height: number) {
  return Math.floor(fitText(text, { width, height }).fontSize);
}

test("the height of the box limits a short text", () => {
  expect(getFontSize("Exit", 200, 20)).toBe(15);
});

test("a large box does not get a huge font", () => {
  expect(getFontSize("Exit", 300, 300)).toBe(28);
});

test("leaves room for Indic vowel signs", () => {
  expect(getFontSize("निकास", 200, 20)).toBe(12);
});

test("counts the text's own line breaks", () => {
  expect(getFontSize("Tea\nCoffee", 200, 20)).toBe(7);
});

test("wraps a sentence to use the height of the box", () => {
  expect(getFontSize("Contains peanuts and sesame", 120, 40)).toBe(13);
});

test("never splits a number across lines", () => {
  expect(getFontSize("1250000000", 60, 60)).toBe(10);
});

test("wraps Japanese, which has no spaces", () => {
  expect(getFontSize("鉄板が熱いのでご注意", 60, 60)).toBe(12);
});

test("rotates the translation of a vertical line", () => {
  expect(fitText("Kitsune udon", { width: 20, height: 160 }).isRotated).toBe(true);
});

test("keeps a paragraph upright in a box that is taller than wide", () => {
  const text = "Keep out of the reach of children. Store in a cool, dry place.";

  expect(fitText(text, { width: 80, height: 120 }).isRotated).toBe(false);
});

test("returns a positive font size for an empty box", () => {
  expect(fitText("Exit", { width: 0, height: 0 }).fontSize).toBeGreaterThan(0);
});
