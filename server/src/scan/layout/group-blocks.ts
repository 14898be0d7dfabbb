import type { BoundingBox } from "@lehja/contract";

import { findMainScript, splitWords } from "../../detection/scripts";
import {
  getRegionBounds,
  toFramePoint,
  type Frame,
  type LineRegion,
  type TextLine,
} from "../ocr/line-region";
import type { TextBlock } from "../ocr/ocr-task";
import { groupParagraphs, joinParagraph } from "./paragraphs";
import { sortInReadingOrder } from "./reading-order";
import { joinRows } from "./rows";

type Size = { width: number; height: number };

const IMAGE_FRAME: Frame = { center: { x: 0, y: 0 }, angle: 0 };
/** Fractions are multiples of a power of two, so that `x + width` is exact and at most 1. */
const FRACTION_STEP_COUNT = 2048;
const ALPHANUMERIC = /[\p{L}\p{N}]/u;

function sortByAxis(lines: TextLine[], frame: Frame, axis: "x" | "y"): TextLine[] {
  const getPosition = ({ region }: TextLine): number => toFramePoint(frame, region.center)[axis];
  return lines.toSorted((a, b) => getPosition(a) - getPosition(b));
}

function toFraction(position: number, size: number): number {
  const fraction = Math.min(1, Math.max(0, position / size));
  return Math.round(fraction * FRACTION_STEP_COUNT) / FRACTION_STEP_COUNT;
}

function getBoundingBox(regions: LineRegion[], { width, height }: Size): BoundingBox {
  const { left, top, right, bottom } = getRegionBounds(IMAGE_FRAME, regions);
  const x = toFraction(left, width);
  const y = toFraction(top, height);
  return [x, y, toFraction(right, width) - x, toFraction(bottom, height) - y];
}

/** Groups `lines` into blocks, in reading order. A masked number on its own forms no block. */
export function groupBlocks(lines: TextLine[], imageSize: Size): TextBlock[] {
  // "Left" and "top" follow the longest line. Vertical Japanese thus reads from the right.
  const regionsByLength = lines.map(({ region }) => region).sort((a, b) => b.length - a.length);
  const textFrame = regionsByLength[0] ?? IMAGE_FRAME;

  const rows = joinRows(sortByAxis(lines, textFrame, "x"));
  const blocks = groupParagraphs(sortByAxis(rows, textFrame, "y")).map((paragraph) => {
    const regions = paragraph.map(({ region }) => region);
    return {
      ...getRegionBounds(textFrame, regions),
      text: joinParagraph(paragraph),
      bbox: getBoundingBox(regions, imageSize),
    };
  });
  const isRightToLeft = findMainScript(lines.flatMap(({ text }) => splitWords(text))) === "Arab";
  return sortInReadingOrder(blocks, isRightToLeft)
    .filter(({ text }) => ALPHANUMERIC.test(text))
    .map(({ text, bbox }) => ({ text, bbox }));
}
