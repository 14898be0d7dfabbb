import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { onTestFinished } from "vitest";

export const RELEASE_ENTRY = "server/src/main.ts";
export const DEV_ENTRY = "dev/serverEntry.ts";

/** Matches the release entry's log line, and the dev entry's summary. */
const PORT_PATTERN = /(?:listening at http:\/\/127\.0\.0\.1:|on port )(\d+)/;

/** Runs `entry` on a free port until the test ends. It inherits no environment variable. */
export function spawnServer(entry: string, settings: Record<string, string>) {
  const child = spawn(process.execPath, ["--import", "tsx", entry], {
    cwd: join(import.meta.dirname, "../.."),
    env: { NODE_ENV: "production", HOST: "127.0.0.1", PORT: "0", ...settings },
  });
  const exited = Promise.all([text(child.stderr), once(child, "exit")]).then(([stderr]) => ({
    exitCode: child.exitCode,
    stderr,
  }));
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await exited;
  });
  return { child, exited };
}

/** Spawns `entry`, and waits until it listens. */
export async function startServer(entry: string, settings: Record<string, string>) {
  const { child, exited } = spawnServer(entry, settings);
  const port = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", (chunk) => {
      const match = PORT_PATTERN.exec(String(chunk));
      if (match?.[1]) {
        resolve(match[1]);
      }
    });
    void exited.then(({ stderr }) => reject(new Error(`${entry} exited: ${stderr}`)));
  });
  return { child, exited, url: `http://127.0.0.1:${port}` };
}
