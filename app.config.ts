import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Lehja",
  slug: "lehja",
  scheme: "lehja",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  android: { package: "app.lehja" },
  ios: { bundleIdentifier: "app.lehja" },
  plugins: ["expo-router"],
};

export default config;
