import type { Mat } from "@techstark/opencv-js";

import { getQuantile } from "../../statistics";
import { getBounds, toFramePoint, type Frame, type LineRegion, type Point } from "./line-region";
import { cv } from "./opencv";

/** A connected area of the detector's mask. It covers only the middle of its line. */
type Contour = Frame & { points: Point[]; area: number; isElongated: boolean };

/** The angle of a contour with a lower aspect ratio says nothing about the text's direction. */
const MIN_ELONGATED_RATIO = 2.5;
/** PaddleOCR's `unclip_ratio`, which expands a contour back to the size of its text. */
const UNCLIP_RATIO = 1.5;
/** The length of one step of a line's curve, as a multiple of the contour's thickness. */
const CURVE_STEP_RATIO = 5;

/** Maps the angle of an axis to the range -45° to 135°: rightwards or downwards. */
function toReadingAngle(degrees: number): number {
  return ((((degrees + 405) % 180) - 45) * Math.PI) / 180;
}

function findContours(mask: Mat): Contour[] {
  using outlines = new cv.MatVector();
  using hierarchy = new cv.Mat();
  cv.findContours(mask, outlines, hierarchy, cv.RETR_EXTERNAL, cv.CHAIN_APPROX_NONE);

  return Array.from({ length: outlines.size() }, (_, outlineIndex) => {
    using outline = outlines.get(outlineIndex);
    const { center, size, angle } = cv.minAreaRect(outline);
    const { width, height } = size;
    const coordinates = outline.data32S;
    return {
      center,
      angle: toReadingAngle(width >= height ? angle : angle + 90),
      points: Array.from({ length: outline.rows }, (_, index) => ({
        x: coordinates[2 * index] ?? 0,
        y: coordinates[2 * index + 1] ?? 0,
      })),
      area: cv.contourArea(outline),
      isElongated: Math.max(width, height) >= MIN_ELONGATED_RATIO * Math.min(width, height),
    };
  });
}

function findNearestAngle({ x, y }: Point, contours: Contour[]): number {
  const distances = contours.map(({ center }) => Math.hypot(center.x - x, center.y - y));
  return contours[distances.indexOf(Math.min(...distances))]?.angle ?? 0;
}

function toLineRegion({ center, points, area }: Contour, angle: number): LineRegion {
  const framePoints = points.map((point) => toFramePoint({ center, angle }, point));
  const { left, right } = getBounds(framePoints);
  const length = right - left;

  const stepCount = Math.max(1, Math.floor(length / (CURVE_STEP_RATIO * (area / length + 1))));
  const stepLength = length / stepCount;
  const steps = Array.from({ length: stepCount }, (_, index) => {
    const start = left + index * stepLength;
    return getBounds(framePoints.filter(({ x }) => x >= start && x <= start + stepLength));
  });
  const stepThicknesses = steps.map(({ top, bottom }) => bottom - top + 1);
  const thickness = getQuantile(stepThicknesses, 0.5);
  const expansion = (UNCLIP_RATIO * thickness * length) / (thickness + length);

  return {
    center,
    angle,
    length: length + expansion,
    height: thickness + expansion,
    curveOffsets: steps.map(({ top, bottom }) => (top + bottom) / 2),
  };
}

/** Returns a region for each connected area of the detector's binary `mask`. */
export function findLineRegions(mask: Mat): LineRegion[] {
  const contours = findContours(mask).filter(({ area }) => area > 0);
  const elongatedContours = contours.filter(({ isElongated }) => isElongated);
  // An elongated contour is nearest to itself, so it keeps its own angle.
  return contours.map((contour) =>
    toLineRegion(contour, findNearestAngle(contour.center, elongatedContours)),
  );
}
