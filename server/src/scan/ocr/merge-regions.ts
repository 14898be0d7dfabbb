import {
  getAspectRatio,
  getCurveOffset,
  joinRegions,
  toFramePoint,
  type LineRegion,
} from "./line-region";

// Sizes and distances are in heights of the line.
const MAX_MARK_HEIGHT = 0.7;
const MAX_MARK_DISTANCE = 0.75;
const MAX_MARK_ASPECT_RATIO = 2;
const MIN_FRAGMENT_OVERLAP = 1;
const MAX_FRAGMENT_DISTANCE = 0.4;

/** Returns `line` extended over the lower region `part`, or undefined if that is no part of it. */
function extendLine(line: LineRegion, part: LineRegion): LineRegion | undefined {
  const { x, y } = toFramePoint(line, part.center);
  const overlap = (line.length + part.length) / 2 - Math.abs(x);
  if (
    overlap >= MIN_FRAGMENT_OVERLAP * line.height &&
    Math.abs(y) <= MAX_FRAGMENT_DISTANCE * line.height
  ) {
    return joinRegions(line, part);
  }

  const distance = y - getCurveOffset(line, x);
  const isMark =
    part.height <= MAX_MARK_HEIGHT * line.height &&
    getAspectRatio(part) <= MAX_MARK_ASPECT_RATIO &&
    Math.abs(x) <= line.length / 2 &&
    Math.abs(distance) <= MAX_MARK_DISTANCE * line.height;
  if (!isMark) {
    return undefined;
  }
  const growth = Math.max(0, Math.abs(distance) - line.height / 2);
  const curveOffsets = line.curveOffsets.map(
    (offset) => offset + (Math.sign(distance) * growth) / 2,
  );
  return { ...line, height: line.height + growth, curveOffsets };
}

/**
 * Merges the parts of a line that were detected apart, so that each is read once: overlapping
 * fragments, and marks such as a Kannada subscript consonant.
 */
export function mergeLineParts(regions: LineRegion[]): LineRegion[] {
  const lines: LineRegion[] = [];
  for (const region of regions.toSorted((a, b) => b.height - a.height)) {
    const extendedLines = lines.map((line) => extendLine(line, region));
    const extendedLine = extendedLines.find((line) => line !== undefined);
    if (extendedLine) {
      lines[extendedLines.indexOf(extendedLine)] = extendedLine;
    } else {
      lines.push(region);
    }
  }
  return lines;
}
