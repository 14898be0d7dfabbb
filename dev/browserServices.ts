import type { Tokens } from "@lehja/contract";

import type { Services } from "@/src/lib/services/services";

const TOKENS_KEY = "tokens";

const imageUrisById = new Map<string, string>();

/** Stand-ins for expo-secure-store and expo-file-system, which do not run in the browser preview. */
export const browserServices: Pick<Services, "tokenStorage" | "fileStorage" | "imageStorage"> = {
  tokenStorage: {
    loadTokens: () =>
      Promise.resolve(JSON.parse(localStorage.getItem(TOKENS_KEY) ?? "null") as Tokens | null),
    saveTokens: (tokens) =>
      Promise.resolve(localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens))),
    clearTokens: () => Promise.resolve(localStorage.removeItem(TOKENS_KEY)),
  },
  // The page frees its blob URLs when it closes.
  fileStorage: {
    readFile: async (uri) => (await fetch(uri)).bytes(),
    writeCacheFile: (_name, content) => Promise.resolve(URL.createObjectURL(new Blob([content]))),
    deleteFile: () => undefined,
    clearCache: () => undefined,
  },
  imageStorage: {
    saveImage: (id, sourceUri) => Promise.resolve(void imageUrisById.set(id, sourceUri)),
    getImageUri: (id) => imageUrisById.get(id) ?? "",
    listImageIds: () => [...imageUrisById.keys()],
    deleteImage: (id) => void imageUrisById.delete(id),
  },
};
