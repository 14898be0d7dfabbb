import { expect, test } from "vitest";

import { clampZoom, NO_ZOOM, zoomAtPoint, zoomToRect } from "./zoom";

const BOUNDS = { view: { width: 400, height: 400 }, content: { width: 400, height: 200 } };
const CENTER = { x: 200, y: 200 };

test("a pinch keeps the content under the fingers in place", () => {
  expect(zoomAtPoint(NO_ZOOM, 4, { x: 300, y: 180 }, BOUNDS)).toEqual({ scale: 4, x: -300, y: 60 });
});

test("a pinch cannot shrink the photo below the view", () => {
  expect(zoomAtPoint({ scale: 2, x: 150, y: 0 }, 0.1, CENTER, BOUNDS)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});

test("a pinch stops at ten times the size", () => {
  expect(zoomAtPoint(NO_ZOOM, 50, CENTER, BOUNDS).scale).toBe(10);
});

test("a drag stops at the edges of the photo", () => {
  expect(clampZoom({ scale: 3, x: 900, y: -900 }, BOUNDS)).toEqual({ scale: 3, x: 400, y: -100 });
});

test("a photo that is shorter than the view stays centred vertically", () => {
  expect(clampZoom({ scale: 1.5, x: 20, y: 80 }, BOUNDS)).toEqual({ scale: 1.5, x: 20, y: 0 });
});

test("zooming to a block enlarges and centres it", () => {
  const rect = { left: 216, top: 170, width: 68, height: 20 };

  expect(zoomToRect(rect, BOUNDS)).toEqual({ scale: 5, x: -250, y: 100 });
});
