import { File, Paths } from "expo-file-system";

/** Temporary files: recordings, captures, speech audio and exports. */
export type FileStorage = {
  readFile: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Writes or replaces the cache file `name`, and returns its URI. */
  writeCacheFile: (name: string, content: string | Uint8Array<ArrayBuffer>) => Promise<string>;
  /** Does nothing if the file does not exist. */
  deleteFile: (uri: string) => void;
  clearCache: () => void;
};

export const phoneFileStorage: FileStorage = {
  readFile: (uri) => new File(uri).bytes(),
  async writeCacheFile(name, content) {
    const file = new File(Paths.cache, name);
    await file.write(content);
    return file.uri;
  },
  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },
  clearCache() {
    for (const entry of Paths.cache.list()) {
      entry.delete();
    }
  },
};
