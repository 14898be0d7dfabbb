import path from "node:path";

import { getDefaultConfig } from "expo/metro-config";

// Expo's dev server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(import.meta.dirname);
// The app is in the repository root, which Metro would otherwise not watch for edits.
config.watchFolders = [path.dirname(import.meta.dirname)];
// In the browser preview, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

export default config;
