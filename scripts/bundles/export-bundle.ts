import { execFileSync } from "node:child_process";
import { mkdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";

type Platform = "android" | "ios";

type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };
type IndexedSourceMap = { sections: { map: { sources: string[] } }[] };

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
// Metro caches in TMPDIR, with EXPO_PUBLIC_API_URL inlined. In CI, a release build reuses that cache.
const CACHE_DIRECTORY = path.join(tmpdir(), "lehja-export-cache");

/** Exports the release bundle for `platform` and its source map into dist/. Returns the bundle's path. */
export async function exportBundle(
  platform: Platform,
  format: "bytecode" | "javascript",
): Promise<string> {
  const outputDirectory = path.join("dist", `${platform}-${format}`);
  const options = ["--platform", platform, "--source-maps", "--output-dir", outputDirectory];
  if (format === "javascript") {
    options.push("--no-bytecode");
  }

  await mkdir(CACHE_DIRECTORY, { recursive: true });
  execFileSync(process.execPath, [EXPO_CLI_PATH, "export", ...options], {
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      TMPDIR: CACHE_DIRECTORY,
      EXPO_PUBLIC_API_URL: "https://lehja.invalid",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });

  const metadata = JSON.parse(
    await readFile(path.join(outputDirectory, "metadata.json"), "utf8"),
  ) as ExportMetadata;
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

/** Exports both release bundles, and returns the paths of their modules, as in "/src/index.tsx". */
export async function listReleaseSources(): Promise<string[]> {
  const sources: string[] = [];
  for (const platform of ["android", "ios"] as const) {
    // The source map of a bytecode bundle omits JSON and asset modules.
    const bundlePath = await exportBundle(platform, "javascript");
    const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, "utf8")) as IndexedSourceMap;
    sources.push(...sourceMap.sections.flatMap(({ map }) => map.sources));
  }
  return [...new Set(sources)];
}
