import type { BoundingBox } from "@lehja/contract";
import { expect, test } from "vitest";

import { getBlockRect, getContainedRect, trimOverlaps } from "./overlay-geometry";

const VIEW_SIZE = { width: 360, height: 480 };

test("offsets a block by the space above a wide image", () => {
  const imageRect = getContainedRect({ width: 1200, height: 400 }, VIEW_SIZE);

  expect(getBlockRect([0.5, 0.25, 0.25, 0.25], imageRect)).toEqual({
    left: 180,
    top: 210,
    width: 90,
    height: 30,
  });
});

test("offsets a block by the space beside a tall image", () => {
  const imageRect = getContainedRect({ width: 400, height: 1600 }, VIEW_SIZE);

  expect(getBlockRect([0.5, 0.25, 0.25, 0.25], imageRect)).toEqual({
    left: 180,
    top: 120,
    width: 30,
    height: 120,
  });
});

test("enlarges an image that is smaller than the view", () => {
  expect(getContainedRect({ width: 90, height: 120 }, VIEW_SIZE)).toEqual({
    left: 0,
    top: 0,
    width: 360,
    height: 480,
  });
});

test("the boxes of tilted lines are cut until they only touch", () => {
  const boxes: BoundingBox[] = [
    [0, 0, 1, 0.5],
    [0, 0.25, 1, 0.5],
    [0, 0.5, 1, 0.5],
  ];

  expect(boxes.map((bbox) => trimOverlaps(bbox, boxes))).toEqual([
    [0, 0, 1, 0.375],
    [0, 0.375, 1, 0.25],
    [0, 0.625, 1, 0.375],
  ]);
});

test("a box beside another is cut in width", () => {
  expect(trimOverlaps([0, 0, 0.625, 0.5], [[0.5, 0.125, 0.5, 0.5]])).toEqual([0, 0, 0.5625, 0.5]);
});

test("a box that overlaps no other stays whole", () => {
  expect(trimOverlaps([0, 0, 0.25, 0.5], [[0.5, 0.25, 0.5, 0.5]])).toEqual([0, 0, 0.25, 0.5]);
});
