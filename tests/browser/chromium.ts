import { existsSync } from "node:fs";
import path from "node:path";

import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findExecutable(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = [process.env.CHROMIUM_PATH ?? "", ...candidates].find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(", ")} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

/** Launches headless Chromium with its fake camera and microphone. */
export function launchChromium() {
  return chromium.launch({
    executablePath: findExecutable(),
    args: ["--use-fake-device-for-media-stream", "--disable-gpu", "--disable-quic"],
  });
}
