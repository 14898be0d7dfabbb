import type { ImageStorage } from "@/src/lib/services/image-storage";

import type { Queries } from "./database";

/** Deletes each image that has no row in `scans`. A scan's row must be inserted before its image is saved. */
export async function deleteOrphanImages(
  queries: Queries,
  imageStorage: ImageStorage,
): Promise<void> {
  // Listing the images first keeps a scan that is saved in between from looking orphaned.
  const imageIds = imageStorage.listImageIds();
  const rows = await queries.selectRows<{ translationId: string }>(
    "SELECT translationId FROM scans",
  );
  const scanIds = new Set(rows.map((row) => row.translationId));
  for (const id of imageIds.filter((imageId) => !scanIds.has(imageId))) {
    imageStorage.deleteImage(id);
  }
}
