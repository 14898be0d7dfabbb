import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { cp, mkdtemp, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

type ExpoModules = { modules: { projects: { sourceDir: string }[] }[] };
type NativeModules = {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
};

/** Runs `command` from expo/bin without a network, and returns its standard output. */
export async function runExpoCommand(
  command: "cli" | "autolinking",
  args: string[],
  env: Record<string, string> = {},
) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`node_modules/expo/bin/${command}`, ...args],
    { env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env } },
  );
  return stdout;
}

/** Generates android/ and ios/ for the release in a temporary directory, and returns its path. */
export async function prebuildRelease() {
  const directory = await mkdtemp(path.join(tmpdir(), "lehja-prebuild-"));
  for (const entry of ["app.config.ts", "package.json", "assets", "locales"]) {
    await cp(entry, path.join(directory, entry), { recursive: true });
  }
  await symlink(path.resolve("node_modules"), path.join(directory, "node_modules"));
  await runExpoCommand("cli", ["prebuild", directory, "--no-install"], { APP_VARIANT: "" });
  return directory;
}

/** Returns the manifests of the autolinked packages, which Gradle merges into the app's. */
export async function listLibraryManifests() {
  const options = ["--platform", "android", "--json"];
  const { modules } = JSON.parse(
    await runExpoCommand("autolinking", ["resolve", ...options]),
  ) as ExpoModules;
  const { dependencies } = JSON.parse(
    await runExpoCommand("autolinking", ["react-native-config", ...options]),
  ) as NativeModules;

  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
}
