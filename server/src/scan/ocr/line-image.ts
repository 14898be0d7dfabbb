import type { Mat, Rect } from "@techstark/opencv-js";
import sharp from "sharp";

import type { RgbImage } from "../image-file";
import { CONSERVATIVE_INK_STYLE, extractInk, type InkStyle } from "./ink";
import { getAspectRatio, getCurveOffset, toImagePoint, type LineRegion } from "./line-region";
import { cv, toMat, toRgbImage } from "./opencv";

/** One straightened line. */
export type LineImage = {
  /** The line as PaddleOCR reads it, LINE_HEIGHT pixels high. */
  color: RgbImage;
  /** The line with a margin all round. It starts INK_OFFSET pixels before `color`. */
  colorWithMargin: RgbImage;
  /** The x coordinates in `color` that hold ink. */
  inkColumns: number[];
};

/** The input height of PaddleOCR's recognizer. */
export const LINE_HEIGHT = 48;
/** Leaves room for vowel signs and tone marks, which reach outside the detected region. */
const MARGIN = 16;
/** The part of the margin that the color image keeps at each end. */
const COLOR_MARGIN = 4;
export const INK_OFFSET = MARGIN - COLOR_MARGIN;
const MAX_OVERSAMPLING = 2;

/** Returns `region` and a margin around it, straightened and scaled to `width` by LINE_HEIGHT. */
function cropRegion(image: Mat, region: LineRegion, width: number): Mat {
  const size = new cv.Size(width + 2 * MARGIN, LINE_HEIGHT + 2 * MARGIN);
  // remap does not average pixels, so large text is sampled more finely and then reduced.
  const oversampling = Math.min(MAX_OVERSAMPLING, Math.max(1, region.height / LINE_HEIGHT));
  const step = region.height / LINE_HEIGHT / oversampling;
  const columnCount = Math.round(size.width * oversampling);
  const rowCount = Math.round(size.height * oversampling);

  using map = new cv.Mat(rowCount, columnCount, cv.CV_32FC2);
  const coordinates = map.data32F;
  for (let column = 0; column < columnCount; column++) {
    const x = (column - columnCount / 2) * step;
    const curveOffset = getCurveOffset(region, x);
    for (let row = 0; row < rowCount; row++) {
      const point = toImagePoint(region, { x, y: (row - rowCount / 2) * step + curveOffset });
      const index = 2 * (row * columnCount + column);
      coordinates[index] = point.x;
      coordinates[index + 1] = point.y;
    }
  }

  const crop = new cv.Mat();
  using emptyMap = new cv.Mat();
  const interpolation = oversampling > 1 ? cv.INTER_LINEAR : cv.INTER_CUBIC;
  cv.remap(image, crop, map, emptyMap, interpolation, cv.BORDER_REPLICATE);
  cv.resize(crop, crop, size, 0, 0, cv.INTER_AREA);
  return crop;
}

function getLineBox(crop: Mat): Rect {
  return new cv.Rect(MARGIN, MARGIN, crop.cols - 2 * MARGIN, LINE_HEIGHT);
}

function findInkColumns(crop: Mat): number[] {
  using ink = extractInk(crop, getLineBox(crop), CONSERVATIVE_INK_STYLE);
  cv.reduce(ink, ink, 0, cv.REDUCE_MAX);
  return [...ink.data].flatMap((value, index) => (value > 127 ? [index - INK_OFFSET] : []));
}

export function createLineImage(image: Mat, region: LineRegion): LineImage {
  const width = Math.round(LINE_HEIGHT * Math.max(0.5, getAspectRatio(region)));
  using crop = cropRegion(image, region, width);
  using line = crop.roi(new cv.Rect(INK_OFFSET, MARGIN, width + 2 * COLOR_MARGIN, LINE_HEIGHT));
  return {
    color: toRgbImage(line),
    colorWithMargin: toRgbImage(crop),
    inkColumns: findInkColumns(crop),
  };
}

/** Returns the line as a PNG of black print on white, which is what Tesseract was trained on. */
export function renderInk({ colorWithMargin }: LineImage, style: InkStyle): Promise<Buffer> {
  using crop = toMat(colorWithMargin);
  using ink = extractInk(crop, getLineBox(crop), style);
  const raw = { width: ink.cols, height: ink.rows, channels: 1 } as const;
  return sharp(ink.data.slice(), { raw })
    .negate()
    .toColourspace("b-w")
    .png({ compressionLevel: 0 })
    .toBuffer();
}
