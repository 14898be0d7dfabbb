import { readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { afterAll, expect, test } from "vitest";

import { listLibraryManifests, prebuildRelease, runExpoCommand } from "./native-projects";

const directory = await prebuildRelease();
afterAll(() => rmSync(directory, { recursive: true }));

const readProjectFile = (name: string) => readFileSync(path.resolve(directory, name), "utf8");
const androidManifest = readProjectFile("android/app/src/main/AndroidManifest.xml");
const infoPlist = readProjectFile("ios/Lehja/Info.plist");

function findMatches(text: string, pattern: RegExp) {
  return [...new Set(text.match(pattern))].sort();
}

test("Android gets only the permissions that the app uses, counting the libraries' own", async () => {
  const manifests = [androidManifest, ...(await listLibraryManifests()).map(readProjectFile)];

  const declared = findMatches(manifests.join(), /(?<=<uses-permission[^>]*android:name=")[\w.]+/g);
  const blocked = findMatches(androidManifest, /[\w.]+(?=" tools:node="remove")/g);

  expect(declared.filter((permission) => !blocked.includes(permission))).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.MODIFY_AUDIO_SETTINGS",
    "android.permission.RECORD_AUDIO",
    "android.permission.VIBRATE",
  ]);
});

test("Android keeps the app's data out of cloud backups", () => {
  expect(androidManifest).toContain('android:allowBackup="false"');
});

test("Android leaves nothing out of a phone-to-phone transfer", () => {
  expect(androidManifest).not.toContain("android:dataExtractionRules");
});

test("iOS asks only for the camera, the microphone and photos", () => {
  expect(findMatches(infoPlist, /NS\w+UsageDescription/g)).toEqual([
    "NSCameraUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("iOS shows no library's default permission text", () => {
  expect(infoPlist).not.toContain("Allow $(PRODUCT_NAME)");
});

test("iOS registers the icon font at launch", () => {
  expect(infoPlist).toContain("<string>MaterialDesignIcons.ttf</string>");
});

test("iOS declares no background mode", () => {
  expect(infoPlist).not.toContain("UIBackgroundModes");
});

test.each([
  ["hi", "Devanagari"],
  ["bn", "Bengali"],
  ["mr", "Devanagari"],
  ["te", "Telugu"],
  ["ta", "Tamil"],
])("iOS has the three permission texts for %s in %s script", (language, script) => {
  const lines = readProjectFile(`ios/Lehja/Supporting/${language}.lproj/InfoPlist.strings`);

  expect(
    lines.match(new RegExp(`UsageDescription" = ".*\\p{Script=${script}}`, "gu")),
  ).toHaveLength(3);
});

test("the development variant installs beside the release", async () => {
  const json = await runExpoCommand("cli", ["config", "--json"], { APP_VARIANT: "development" });

  expect(readProjectFile("android/app/build.gradle")).toContain("applicationId 'app.lehja'");
  expect(JSON.parse(json)).toMatchObject({
    name: "Lehja Dev",
    android: { package: "app.lehja.dev" },
    ios: { bundleIdentifier: "app.lehja.dev" },
  });
});

// Gradle and Xcode make the bundle with `expo export:embed`.
test.each(["", "http://lehja.invalid", "lehja.invalid"])(
  "a release build fails when EXPO_PUBLIC_API_URL is %j",
  async (apiUrl) => {
    const options = ["--platform", "android", "--dev", "false", "--entry-file", "src/index.tsx"];
    const output = ["--bundle-output", path.join(directory, "index.android.bundle")];

    await expect(
      runExpoCommand("cli", ["export:embed", ...options, ...output], {
        EXPO_PUBLIC_API_URL: apiUrl,
      }),
    ).rejects.toThrow("a release build needs EXPO_PUBLIC_API_URL");
  },
);
