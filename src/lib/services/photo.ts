import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

import type { Size } from "@/src/lib/text/overlay-geometry";

import type { FileStorage } from "./file-storage";

/** A temporary JPEG file. `size` is that of its decoded pixels, which a camera can misreport. */
export type Photo = { uri: string; size: Size };

const MAX_SIDE = 2048;
const TARGET_BYTE_COUNT = 550_000;
const PREFERRED_QUALITIES = [0.8, 0.6];
/** Lower qualities blur small print, so this one is used whatever size results. */
const MIN_QUALITY = 0.4;

async function saveJpeg(image: ImageRef, quality: number): Promise<Photo> {
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
  });
  return { uri, size: { width, height } };
}

async function compressImage(image: ImageRef, fileStorage: FileStorage): Promise<Photo> {
  for (const quality of PREFERRED_QUALITIES) {
    const photo = await saveJpeg(image, quality);
    if ((await fileStorage.readFile(photo.uri)).length <= TARGET_BYTE_COUNT) {
      return photo;
    }
    fileStorage.deleteFile(photo.uri);
  }
  return saveJpeg(image, MIN_QUALITY);
}

/**
 * Writes an upright copy of the image at `sourceUri`, of about 500 KB. Decoding applies the EXIF
 * orientation, and only the pixels are encoded again, so the copy has no location or other metadata.
 */
export async function preparePhoto(sourceUri: string, fileStorage: FileStorage): Promise<Photo> {
  // With these bounds, the decoder never holds the full-size image in memory.
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_SIDE,
    maxHeight: MAX_SIDE,
  });
  const image = await context.renderAsync().finally(() => context.release());
  return compressImage(image, fileStorage).finally(() => image.release());
}
