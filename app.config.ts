import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

import permissionTexts from "./locales/permissions.json" with { type: "json" };
import packageJson from "./package.json" with { type: "json" };

const BRAND_COLOR = "#0B7285";

/** The development variant has its own name, id and scheme, so it installs beside the release. */
const VARIANTS = {
  release: { name: "Lehja", id: "app.lehja", scheme: "lehja" },
  development: { name: "Lehja Dev", id: "app.lehja.dev", scheme: "lehja-dev" },
};

/** Expo's template and the libraries declare these, and the app uses none of them. */
const BLOCKED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const PLUGINS: ExpoConfig["plugins"] = [
  // Registers the icon font with iOS. Otherwise the icons are blank until it has loaded.
  "@react-native-vector-icons/material-design-icons",
  ["expo-audio", { enableBackgroundPlayback: false }],
  [
    "expo-build-properties",
    { android: { enableMinifyInReleaseBuilds: true, enableShrinkResourcesInReleaseBuilds: true } },
  ],
  ["expo-camera", { barcodeScannerEnabled: false }],
  // Every app language is left to right, so an Urdu or Arabic phone must not mirror the layout.
  ["expo-localization", { supportsRTL: false }],
  ["expo-router", { sitemap: false }],
  // The plugin's backup rules would leave the history out of a phone-to-phone transfer.
  ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
  [
    "expo-splash-screen",
    {
      imageWidth: 144,
      image: "./assets/images/splash-light.png",
      backgroundColor: "#EEF1F3",
      dark: { image: "./assets/images/splash-dark.png", backgroundColor: "#0B0E10" },
    },
  ],
];

/** Leaves Google's ML Kit document scanner out. expo-camera's plugin has no option for it. */
function withoutDocumentScanner(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "expo.camera.document-scanner-enabled",
      "false",
    ),
  }));
}

/** Returns the stores' build number for `version`: 1.2.3 gives 1002003. */
function getBuildNumber(version: string): number {
  return version.split(".").reduce((buildNumber, part) => buildNumber * 1000 + Number(part), 0);
}

/** Android and iOS refuse plain HTTP in a release build. */
function assertReleaseApiUrl(): void {
  const apiUrl = String(process.env.EXPO_PUBLIC_API_URL ?? "");
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith("https://")) {
    throw new Error(
      `a release build needs EXPO_PUBLIC_API_URL, the https:// address of the Lehja server; got "${apiUrl}"`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  // Expo CLI sets NODE_ENV to production whenever it makes a release bundle.
  if (process.env.NODE_ENV === "production") {
    assertReleaseApiUrl();
  }
  const { name, id, scheme } =
    process.env.APP_VARIANT === "development" ? VARIANTS.development : VARIANTS.release;
  const buildNumber = getBuildNumber(packageJson.version);

  return withoutDocumentScanner({
    name,
    slug: "lehja",
    scheme,
    version: packageJson.version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: BRAND_COLOR,
    icon: "./assets/images/icon.png",
    locales: permissionTexts,
    android: {
      package: id,
      versionCode: buildNumber,
      adaptiveIcon: {
        foregroundImage: "./assets/images/icon-foreground.png",
        monochromeImage: "./assets/images/icon-monochrome.png",
        backgroundColor: BRAND_COLOR,
      },
      // History can hold medical text and photos, so it is not copied to Google Drive.
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    ios: {
      bundleIdentifier: id,
      buildNumber: String(buildNumber),
      icon: {
        light: "./assets/images/icon.png",
        dark: "./assets/images/icon-dark.png",
        tinted: "./assets/images/icon-tinted.png",
      },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...permissionTexts.en.ios,
        // iOS backs up the database. Without the saved account, its restored rows would be hidden.
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    plugins: PLUGINS,
  });
}
