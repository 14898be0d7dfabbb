import type { ExpoConfig } from "expo/config";

import packageJson from "../package.json" with { type: "json" };

/** Read by Expo Go and the browser preview. A development build embeds the root's config instead. */
const config: ExpoConfig = {
  name: "Lehja Dev",
  slug: "lehja",
  scheme: "lehja-dev",
  version: packageJson.version,
  platforms: ["android", "ios", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  extra: { supportsRTL: false },
};

export default config;
