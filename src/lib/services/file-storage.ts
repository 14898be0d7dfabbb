import { Directory, File, Paths } from "expo-file-system";

/** Temporary files: recordings, captures, speech audio and exports. */
export type FileStorage = {
  readFile: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Writes or replaces the cache file `name`, and returns its URI. */
  writeCacheFile: (name: string, content: string | Uint8Array<ArrayBuffer>) => Promise<string>;
  /** Does nothing if the file does not exist. */
  deleteFile: (uri: string) => void;
  clearCache: () => void;
};

const APP_DIRECTORY_NAME = "Lehja";

/** The cache's other entries are in use by the HTTP client, the font loader and the system. */
const USER_CONTENT_DIRECTORY_NAMES = [
  APP_DIRECTORY_NAME,
  "Audio", // expo-audio on Android
  "ExpoAudio", // expo-audio on iOS
  "Camera",
  "ImageManipulator",
  "ImagePicker",
  "expo-sharing-tmp",
];

export const phoneFileStorage: FileStorage = {
  readFile: (uri) => new File(uri).bytes(),
  async writeCacheFile(name, content) {
    const directory = new Directory(Paths.cache, APP_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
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
    for (const name of USER_CONTENT_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
