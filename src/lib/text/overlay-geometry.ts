import type { BoundingBox } from "@lehja/contract";

export type Size = { width: number; height: number };
export type Rect = Size & { left: number; top: number };

/** Returns where an image is drawn when it is centred in a view and scaled to fit it. */
export function getContainedRect(imageSize: Size, viewSize: Size): Rect {
  const scale = Math.min(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  const width = imageSize.width * scale;
  const height = imageSize.height * scale;
  return { left: (viewSize.width - width) / 2, top: (viewSize.height - height) / 2, width, height };
}

/** Converts `bbox` from fractions of the image to the coordinates of `imageRect`. */
export function getBlockRect(bbox: BoundingBox, imageRect: Rect): Rect {
  const [x, y, width, height] = bbox;
  return {
    left: imageRect.left + x * imageRect.width,
    top: imageRect.top + y * imageRect.height,
    width: width * imageRect.width,
    height: height * imageRect.height,
  };
}

type Interval = { start: number; end: number };

function toIntervals([x, y, width, height]: BoundingBox): Record<"x" | "y", Interval> {
  return { x: { start: x, end: x + width }, y: { start: y, end: y + height } };
}

/** Returns the shared fraction of the shorter interval: at most 0 if apart, and 1 if nested. */
function getOverlapRatio(a: Interval, b: Interval): number {
  const sharedLength = Math.min(a.end, b.end) - Math.max(a.start, b.start);
  return sharedLength / Math.min(a.end - a.start, b.end - b.start);
}

/**
 * The boxes of tilted lines overlap, and one translation would hide part of another. This cuts `bbox`
 * at the middle of each overlap with `neighbors`, on the axis that loses less. Nested boxes stay.
 */
export function trimOverlaps(bbox: BoundingBox, neighbors: BoundingBox[]): BoundingBox {
  const original = toIntervals(bbox);
  const trimmed = toIntervals(bbox);
  for (const other of neighbors.map(toIntervals)) {
    const ratios = {
      x: getOverlapRatio(original.x, other.x),
      y: getOverlapRatio(original.y, other.y),
    };
    const axis = ratios.x < ratios.y ? "x" : "y";
    if (ratios[axis] > 0 && ratios[axis] < 1) {
      const interval = trimmed[axis];
      if (original[axis].start < other[axis].start) {
        interval.end = Math.min(interval.end, (other[axis].start + original[axis].end) / 2);
      } else {
        interval.start = Math.max(interval.start, (original[axis].start + other[axis].end) / 2);
      }
    }
  }
  const { x, y } = trimmed;
  return [x.start, y.start, x.end - x.start, y.end - y.start];
}
