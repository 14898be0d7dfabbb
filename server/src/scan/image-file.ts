import sharp, { type Sharp } from "sharp";

import { ApiError } from "../http/api-error";

/** Interleaved 8-bit RGB pixels. */
export type RgbImage = { width: number; height: number; pixels: Uint8Array };

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

const MAX_PIXEL_COUNT = 50_000_000;
const FORMATS = ["jpeg", "png", "webp"];
const MAX_OCR_SIDE = 2400;
const MAX_MODEL_SIDE = 1280;

// The cache would keep users' images in memory after their scans.
sharp.cache(false);

function throwDecodingError(cause: unknown): never {
  throw new ApiError("unsupported_media", "the body is not an image, or is truncated", { cause });
}

/** Checks the format and the size in the header of `file`, without decoding it. */
export async function assertSupportedImage(file: Uint8Array): Promise<void> {
  if (file.length === 0) {
    throw new ApiError("unsupported_media", "the body is empty");
  }
  const { format, width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodingError);
  if (!FORMATS.includes(format)) {
    throw new ApiError("unsupported_media", `format ${format} is not one of ${FORMATS.join(", ")}`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `image size ${width}x${height} exceeds ${MAX_PIXEL_COUNT} pixels`;
    throw new ApiError("payload_too_large", message);
  }
}

function openUprightImage(file: Uint8Array, maxSide: number): Sharp {
  // The default also fails on a warning, which many phones' JPEG files raise.
  return sharp(file, { autoOrient: true, failOn: "error" })
    .resize(maxSide, maxSide, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" });
}

export async function decodeImage(file: Uint8Array): Promise<RgbImage> {
  const { data, info } = await openUprightImage(file, MAX_OCR_SIDE)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodingError);
  return { width: info.width, height: info.height, pixels: data };
}

/** Returns a smaller copy for the language model, without metadata such as the location. */
export async function encodeModelImage(
  file: Uint8Array,
): Promise<{ mediaType: string; content: Buffer }> {
  const content = await openUprightImage(file, MAX_MODEL_SIDE).jpeg().toBuffer();
  return { mediaType: "image/jpeg", content };
}
