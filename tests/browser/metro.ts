import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { createRequire } from "node:module";
import { createInterface } from "node:readline";

export type Metro = { url: string; stop: () => void };

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

/** Starts Metro for the dev entry. With PREVIEW_URL set, it uses the Metro that runs there instead. */
export async function startMetro(): Promise<Metro> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: () => undefined };
  }
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const expoCliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  const metro = spawn(
    process.execPath,
    [expoCliPath, "start", "dev", "--localhost", "--port", String(port)],
    {
      env: {
        ...process.env,
        NODE_ENV: "development",
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
      stdio: ["ignore", "pipe", "inherit"],
    },
  );

  await new Promise<void>((resolve, reject) => {
    createInterface(metro.stdout).on("line", (line) => line.includes(url) && resolve());
    metro.once("exit", (exitCode) => reject(new Error(`Metro exited with code ${exitCode}`)));
  });
  return { url, stop: () => void metro.kill() };
}
