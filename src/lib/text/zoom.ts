import type { Rect, Size } from "./overlay-geometry";

/** A scale about the centre of the view, followed by a translation. */
export type Zoom = { scale: number; x: number; y: number };

/** `content` is the size of the centred image at scale 1. */
export type ZoomBounds = { view: Size; content: Size };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 10;
/** The fraction of the view that a rectangle fills after `zoomToRect`. */
const RECT_FILL_RATIO = 0.85;

// Gestures call these functions on the UI thread, hence the directives.

function clampScale(scale: number): number {
  "worklet";
  return Math.min(MAX_SCALE, Math.max(1, scale));
}

function clampOffset(offset: number, contentLength: number, viewLength: number): number {
  "worklet";
  const maxOffset = (contentLength - viewLength) / 2;
  return maxOffset > 0 ? Math.min(maxOffset, Math.max(-maxOffset, offset)) : 0;
}

/** Keeps the content's edges from moving into the view. */
export function clampZoom({ scale, x, y }: Zoom, { view, content }: ZoomBounds): Zoom {
  "worklet";
  return {
    scale,
    x: clampOffset(x, content.width * scale, view.width),
    y: clampOffset(y, content.height * scale, view.height),
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `point` where it is. */
export function zoomAtPoint(
  zoom: Zoom,
  factor: number,
  point: { x: number; y: number },
  bounds: ZoomBounds,
): Zoom {
  "worklet";
  const scale = clampScale(zoom.scale * factor);
  const focalX = point.x - bounds.view.width / 2;
  const focalY = point.y - bounds.view.height / 2;
  const x = focalX - ((focalX - zoom.x) * scale) / zoom.scale;
  const y = focalY - ((focalY - zoom.y) * scale) / zoom.scale;
  return clampZoom({ scale, x, y }, bounds);
}

/** Returns the zoom that enlarges and centres `rect`, which is in view coordinates at scale 1. */
export function zoomToRect(rect: Rect, bounds: ZoomBounds): Zoom {
  const { width, height } = bounds.view;
  const scale = clampScale(RECT_FILL_RATIO * Math.min(width / rect.width, height / rect.height));
  const x = ((width - rect.width) / 2 - rect.left) * scale;
  const y = ((height - rect.height) / 2 - rect.top) * scale;
  return clampZoom({ scale, x, y }, bounds);
}
