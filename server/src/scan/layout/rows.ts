import { NUMBER_MASK } from "@lehja/contract";

import { isInScript } from "../../detection/scripts";
import { getQuantile } from "../../statistics";
import {
  getAspectRatio,
  getCurveOffset,
  joinRegions,
  toFramePoint,
  type LineRegion,
  type Point,
  type TextLine,
} from "../ocr/line-region";

/** `isTableRow` is true for an item that was joined to its price or quantity. */
export type Row = TextLine & { isTableRow?: boolean };

// Distances are in line heights.
const MAX_WORD_GAP = 0.6;
const MAX_WORD_LENGTH = 5;
const MAX_ROW_MISALIGNMENT = 0.45;

/** A line's angle is exact enough to follow its row for this multiple of its length. */
const MAX_EXTRAPOLATION = 3;
const MAX_HEIGHT_RATIO = 1.5;
const MIN_ANGLE_COSINE = Math.cos(Math.PI / 12);

/** A price or a quantity: "₹120", "8.2 g", "950円", "৪০". */
const AMOUNT = /^\P{Nd}{0,4}\p{Nd}[\p{Nd}\s.,:/-]*\P{Nd}{0,4}$/u;

function isAmount({ text }: TextLine): boolean {
  return AMOUNT.test(text.replaceAll(NUMBER_MASK, "0"));
}

/**
 * Returns the position of `other` along (x) and across (y) the direction of `region`, or undefined
 * if they differ too much in size or direction to be parts of one text.
 */
export function findOffset(region: LineRegion, other: LineRegion): Point | undefined {
  const heightRatio = Math.max(region.height / other.height, other.height / region.height);
  if (heightRatio > MAX_HEIGHT_RATIO || Math.cos(region.angle - other.angle) < MIN_ANGLE_COSINE) {
    return undefined;
  }
  // The longer line has the more exact angle.
  const [longer, shorter, sign] =
    region.length >= other.length ? [region, other, 1] : [other, region, -1];
  const { x, y } = toFramePoint(longer, shorter.center);
  const curveOffset = Math.abs(x) < longer.length / 2 ? getCurveOffset(longer, x) : 0;
  return { x: sign * x, y: sign * (y + getCurveOffset(shorter, 0) - curveOffset) };
}

function continuesRow({ region: row }: Row, line: TextLine, pageAngle: number): boolean {
  const offset = findOffset(row, line.region);
  if (!offset || offset.x <= 0) {
    return false;
  }
  // A price on the wrong item is worse than one on none, so two estimates of the row must agree.
  const pageOffset = toFramePoint({ center: row.center, angle: pageAngle }, line.region.center);
  if (Math.max(Math.abs(offset.y), Math.abs(pageOffset.y)) > MAX_ROW_MISALIGNMENT * row.height) {
    return false;
  }
  const gap = (offset.x - (row.length + line.region.length) / 2) / row.height;
  if (isAmount(line)) {
    return gap <= MAX_EXTRAPOLATION * getAspectRatio(row);
  }
  // Two long lines side by side are two columns.
  const isWord = Math.min(getAspectRatio(row), getAspectRatio(line.region)) <= MAX_WORD_LENGTH;
  return isWord && gap <= MAX_WORD_GAP;
}

function appendToRow(row: Row, line: TextLine): Row {
  const isRightToLeft = isInScript(row.text + line.text, "Arab");
  return {
    text: isRightToLeft ? `${line.text} ${row.text}` : `${row.text} ${line.text}`,
    region: joinRegions(row.region, line.region),
    isTableRow: isAmount(line),
  };
}

/** Joins the words that the detector split, and each item to its price. `lines` is sorted from the left. */
export function joinRows(lines: TextLine[]): Row[] {
  const angles = lines.map(({ region }) => region.angle);
  const pageAngle = getQuantile(angles, 0.5);
  const rows: Row[] = [];
  for (const line of lines) {
    // The last match is the nearest, which matters on a menu with two columns.
    const row = rows.findLast((candidate) => continuesRow(candidate, line, pageAngle));
    if (row) {
      rows[rows.indexOf(row)] = appendToRow(row, line);
    } else {
      rows.push(line);
    }
  }
  return rows;
}
