import type { Mat, Rect } from "@techstark/opencv-js";

import { getQuantile } from "../../statistics";
import { cv } from "./opencv";

// Sizes are in pixels of a line image.

export type InkStyle = {
  /** The farthest that a detached vowel sign or dot may lie outside the line's box. */
  maxMarkDistance: number;
  removesSlant: boolean;
};

export const DEFAULT_INK_STYLE: InkStyle = { maxMarkDistance: 4, removesSlant: true };
/** For when a mark belongs to the next line, or round letters such as Telugu's only seem slanted. */
export const CONSERVATIVE_INK_STYLE: InkStyle = { maxMarkDistance: -2, removesSlant: false };

/** Anything dark and wider than this is background. */
const MAX_STROKE_WIDTH = 21;
/** The rows this near to the line's top and bottom edges show its background. */
const EDGE_ROW_OFFSETS = [-4, 0, 4];
const MIN_COMPONENT_AREA = 4;
const VERTICAL_PADDING = 10;
const SHEARS = [0, -0.1, 0.1, -0.2, 0.2, -0.3, 0.3, -0.4, 0.4];
/** A shear must align the strokes better than no shear by this factor. */
const MIN_SHEAR_GAIN = 1.01;

/** Returns the middle half of the rows of `lineBox`, which every letter crosses. */
function getCoreBox({ x, y, width, height }: Rect): Rect {
  return new cv.Rect(x, y + height / 4, width, height / 2);
}

/** Red on green has no contrast in gray, so this returns the color channel with the most. */
function selectChannel(crop: Mat, lineBox: Rect): Mat {
  using core = crop.roi(getCoreBox(lineBox));
  using means = new cv.Mat();
  using deviations = new cv.Mat();
  cv.meanStdDev(core, means, deviations);
  using channels = new cv.MatVector();
  cv.split(crop, channels);
  return channels.get(deviations.data64F.indexOf(Math.max(...deviations.data64F)));
}

function isLightOnDark(gray: Mat, lineBox: Rect): boolean {
  const edgeValues = [lineBox.y, lineBox.y + lineBox.height]
    .flatMap((edgeRow) => EDGE_ROW_OFFSETS.map((offset) => edgeRow + offset))
    .flatMap((row) => [...gray.data.subarray(row * gray.cols, (row + 1) * gray.cols)]);
  using core = gray.roi(getCoreBox(lineBox));
  const [coreMean = 0] = cv.mean(core);
  return coreMean > getQuantile(edgeValues, 0.5);
}

/** Returns false for a sign's border, a table's rule, or a letter of the line above or below. */
function belongsToLine(
  { x, y, width, height }: Rect,
  lineBox: Rect,
  crop: Mat,
  style: InkStyle,
): boolean {
  const distanceX = Math.abs(x + width / 2 - crop.cols / 2);
  const distanceY = Math.abs(y + height / 2 - crop.rows / 2);
  if (distanceX >= (lineBox.width + width) / 2) {
    return false;
  }
  const crossesCore = distanceY < lineBox.height / 4 + height / 2;
  const isClipped = x === 0 || y === 0 || x + width === crop.cols || y + height === crop.rows;
  if (isClipped) {
    const inset = lineBox.height / 8;
    const isCentered =
      distanceX < lineBox.width / 2 - inset && distanceY < lineBox.height / 2 - inset;
    const isVerticalRule = height === crop.rows && width < lineBox.height / 2;
    return crossesCore && isCentered && !isVerticalRule;
  }
  const isNearLine = distanceY < (lineBox.height + height) / 2 + style.maxMarkDistance;
  return crossesCore || (isNearLine && width < 1.5 * lineBox.height);
}

/** Erases the connected components of `ink` that are not part of the line. */
function eraseUnrelatedComponents(ink: Mat, lineBox: Rect, style: InkStyle): void {
  using mask = new cv.Mat();
  cv.threshold(ink, mask, 127, 255, cv.THRESH_BINARY);
  using labels = new cv.Mat();
  using statistics = new cv.Mat();
  using centroids = new cv.Mat();
  const labelCount = cv.connectedComponentsWithStats(mask, labels, statistics, centroids);

  const isKeptByLabel = Array.from({ length: labelCount }, (_, label) => {
    const row = statistics.data32S.subarray(label * statistics.cols);
    const [x = 0, y = 0, width = 0, height = 0, area = 0] = row;
    const box = new cv.Rect(x, y, width, height);
    // Label 0 is the background.
    return label > 0 && area >= MIN_COMPONENT_AREA && belongsToLine(box, lineBox, ink, style);
  });
  mask.data.set(labels.data32S.map((label) => (isKeptByLabel[label] ? 255 : 0)));

  // Dilating keeps the gray edges of the strokes.
  using kernel = cv.getStructuringElement(cv.MORPH_RECT, new cv.Size(3, 3));
  cv.dilate(mask, mask, kernel);
  cv.bitwise_and(ink, mask, ink);
}

function shearImage(source: Mat, destination: Mat, shear: number): void {
  const values = [1, shear, (-shear * source.rows) / 2, 0, 1, 0];
  using matrix = cv.matFromArray(2, 3, cv.CV_64F, values);
  cv.warpAffine(source, destination, matrix, source.size());
}

/** Undoes the slant of perspective or italics: upright strokes put their ink in the fewest columns. */
function removeSlant(ink: Mat): void {
  const scores = SHEARS.map((shear) => {
    using columnSums = new cv.Mat();
    shearImage(ink, columnSums, shear);
    cv.reduce(columnSums, columnSums, 0, cv.REDUCE_SUM, cv.CV_32F);
    return cv.norm(columnSums) * (shear === 0 ? MIN_SHEAR_GAIN : 1);
  });
  shearImage(ink, ink, SHEARS[scores.indexOf(Math.max(...scores))] ?? 0);
}

function trimRows(ink: Mat): Mat {
  const { y, height } = cv.boundingRect(ink);
  using rows = ink.roi(new cv.Rect(0, y, ink.cols, Math.max(1, height)));
  const trimmed = new cv.Mat();
  cv.copyMakeBorder(rows, trimmed, VERTICAL_PADDING, VERTICAL_PADDING, 0, 0, cv.BORDER_CONSTANT);
  return trimmed;
}

/** Returns the text in `lineBox`, which is centered in the RGB `crop`, as white on black. */
export function extractInk(crop: Mat, lineBox: Rect, style: InkStyle): Mat {
  using ink = selectChannel(crop, lineBox);

  // Subtracting the local background removes shadows and gradients.
  const kernelSize = new cv.Size(MAX_STROKE_WIDTH, MAX_STROKE_WIDTH);
  using kernel = cv.getStructuringElement(cv.MORPH_RECT, kernelSize);
  const operation = isLightOnDark(ink, lineBox) ? cv.MORPH_TOPHAT : cv.MORPH_BLACKHAT;
  cv.morphologyEx(ink, ink, operation, kernel);

  // Stretch the values from 0.5 to 1.5 times Otsu's threshold over the whole range.
  using core = ink.roi(getCoreBox(lineBox));
  using binaryCore = new cv.Mat();
  const threshold = Math.max(1, cv.threshold(core, binaryCore, 0, 255, cv.THRESH_OTSU));
  ink.convertTo(ink, cv.CV_8U, 255 / threshold, -255 / 2);

  eraseUnrelatedComponents(ink, lineBox, style);
  if (style.removesSlant) {
    removeSlant(ink);
  }
  return trimRows(ink);
}
