import { Directory, File, Paths } from "expo-file-system";

/** Scan images, addressed by id. No URI is stored: iOS moves the document directory on update. */
export type ImageStorage = {
  /** Copies the JPEG at `sourceUri`. */
  saveImage: (id: string, sourceUri: string) => Promise<void>;
  getImageUri: (id: string) => string;
  listImageIds: () => string[];
  deleteImage: (id: string) => void;
};

const EXTENSION = ".jpg";

function getImageDirectory(): Directory {
  return new Directory(Paths.document, "scans");
}

function getImageFile(id: string): File {
  return new File(getImageDirectory(), id + EXTENSION);
}

export const phoneImageStorage: ImageStorage = {
  async saveImage(id, sourceUri) {
    getImageDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getImageFile(id));
  },
  getImageUri: (id) => getImageFile(id).uri,
  listImageIds() {
    const directory = getImageDirectory();
    return directory.exists ? directory.list().map(({ name }) => name.replace(EXTENSION, "")) : [];
  },
  deleteImage: (id) => getImageFile(id).delete(),
};
