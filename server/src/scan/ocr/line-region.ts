export type Point = { x: number; y: number };

export type Bounds = { left: number; top: number; right: number; bottom: number };

/** An origin and a direction in an image. `angle` is in radians, clockwise from the x axis. */
export type Frame = { center: Point; angle: number };

/** The area of one text line, in pixels. The text runs along `angle`. */
export type LineRegion = Frame & {
  length: number;
  height: number;
  /** The distance of a curved line's middle from the straight axis, at even steps along `length`. */
  curveOffsets: number[];
};

export type TextLine = { text: string; region: LineRegion };

const MIN_BODY_ASPECT_RATIO = 14;

/** Converts an image point to coordinates along (x) and across (y) the axis of `frame`. */
export function toFramePoint({ center, angle }: Frame, point: Point): Point {
  const x = point.x - center.x;
  const y = point.y - center.y;
  return {
    x: x * Math.cos(angle) + y * Math.sin(angle),
    y: y * Math.cos(angle) - x * Math.sin(angle),
  };
}

/** The inverse of `toFramePoint`. */
export function toImagePoint({ center, angle }: Frame, { x, y }: Point): Point {
  return {
    x: center.x + x * Math.cos(angle) - y * Math.sin(angle),
    y: center.y + x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Returns the length of the line in line heights, which is about half its count of letters. */
export function getAspectRatio({ length, height }: LineRegion): number {
  return length / height;
}

export function isVertical({ angle }: Frame): boolean {
  return Math.abs(Math.sin(angle)) > Math.SQRT1_2;
}

/** Returns true for a line as long as those of a paragraph. */
export function isBodyText(region: LineRegion): boolean {
  return getAspectRatio(region) >= MIN_BODY_ASPECT_RATIO;
}

/** Returns the same area, with the text running in the opposite direction. */
export function reverseRegion(region: LineRegion): LineRegion {
  const curveOffsets = region.curveOffsets.map((offset) => -offset).reverse();
  return { ...region, angle: region.angle + Math.PI, curveOffsets };
}

/** Interpolates `curveOffsets` at the distance `x` from the center, along the axis. */
export function getCurveOffset({ curveOffsets, length }: LineRegion, x: number): number {
  const position = (x / length + 0.5) * curveOffsets.length - 0.5;
  const index = Math.max(0, Math.min(curveOffsets.length - 2, Math.floor(position)));
  const [start = 0, end = start] = curveOffsets.slice(index, index + 2);
  return start + (end - start) * (position - index);
}

/** Returns the points on the top and bottom edges at the start, center and end of the line. */
function getOutline(region: LineRegion): Point[] {
  return [-region.length / 2, 0, region.length / 2].flatMap((x) =>
    [-region.height / 2, region.height / 2].map((y) =>
      toImagePoint(region, { x, y: y + getCurveOffset(region, x) }),
    ),
  );
}

/** Returns the bounds of `regions` in the coordinates of `frame`. */
export function getRegionBounds(frame: Frame, regions: LineRegion[]): Bounds {
  return getBounds(regions.flatMap(getOutline).map((point) => toFramePoint(frame, point)));
}

export function getBounds(points: Point[]): Bounds {
  return points.reduce(
    (bounds, { x, y }) => ({
      left: Math.min(bounds.left, x),
      top: Math.min(bounds.top, y),
      right: Math.max(bounds.right, x),
      bottom: Math.max(bounds.bottom, y),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

/** Returns the longer of two regions in one row, extended along its axis over the other. */
export function joinRegions(first: LineRegion, second: LineRegion): LineRegion {
  const longer = first.length >= second.length ? first : second;
  const { left, right } = getRegionBounds(longer, [first, second]);
  const center = toImagePoint(longer, { x: (left + right) / 2, y: 0 });
  return { ...longer, center, length: right - left };
}
