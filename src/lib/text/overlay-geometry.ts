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
