import type { Tokens } from "@lehja/contract";

import type { Services } from "@/src/lib/services/services";

/** The phone's temporary files, by URI. Fake recorders and cameras write here. */
export const cacheFiles = new Map<string, Uint8Array<ArrayBuffer>>();
/** The saved scan images, by id. */
export const savedImages = new Map<string, Uint8Array<ArrayBuffer>>();

function readFile(uri: string) {
  const bytes = cacheFiles.get(uri);
  return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`file ${uri} does not exist`));
}

/** Empties the fake file system, and returns in-memory storage services that hold `tokens`. */
export function createFakeStorage(
  tokens: Tokens | null,
): Pick<Services, "tokenStorage" | "fileStorage" | "imageStorage"> {
  let storedTokens = tokens;
  function storeTokens(newTokens: Tokens | null) {
    storedTokens = newTokens;
    return Promise.resolve();
  }
  cacheFiles.clear();
  savedImages.clear();

  return {
    tokenStorage: {
      loadTokens: () => Promise.resolve(storedTokens),
      saveTokens: storeTokens,
      clearTokens: () => storeTokens(null),
    },
    fileStorage: {
      readFile,
      writeCacheFile(name, content) {
        const uri = `file:///cache/${name}`;
        cacheFiles.set(uri, new Uint8Array(Buffer.from(content)));
        return Promise.resolve(uri);
      },
      deleteFile: (uri) => void cacheFiles.delete(uri),
      clearCache: () => cacheFiles.clear(),
    },
    imageStorage: {
      saveImage: async (id, sourceUri) => void savedImages.set(id, await readFile(sourceUri)),
      getImageUri: (id) => `file:///documents/scans/${id}.jpg`,
      listImageIds: () => [...savedImages.keys()],
      deleteImage: (id) => void savedImages.delete(id),
    },
  };
}
