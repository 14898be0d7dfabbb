import { expect, test } from "vitest";

import { getBlockRect, getContainedRect } from "./overlay-geometry";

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
