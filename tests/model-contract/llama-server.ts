import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createRandomModel } from "./random-model";

/** The context length that docs/model-servers.md asks operators for. */
const CONTEXT_LENGTH = 16_384;

export function isLlamaServerInstalled() {
  return spawnSync("llama-server", ["--version"]).error === undefined;
}

/** Starts the `llama-server` on PATH with a random-weight model, on a free loopback port. */
export async function startLlamaServer() {
  const directory = await mkdtemp(join(tmpdir(), "lehja-model-"));
  const modelPath = join(directory, "random.gguf");
  await writeFile(modelPath, createRandomModel(CONTEXT_LENGTH));

  const options = `--host 127.0.0.1 --port 0 --ctx-size ${CONTEXT_LENGTH} --parallel 1 --threads 1`;
  const child = spawn("llama-server", ["--model", modelPath, ...options.split(" ")], {
    stdio: ["ignore", "ignore", "pipe"],
  });
  const exited = once(child, "exit").finally(() => rm(directory, { recursive: true }));

  const origin = await new Promise<string>((resolve, reject) => {
    let log = "";
    child.stderr.on("data", (chunk) => {
      log += String(chunk);
      const address = /server is listening on (\S+)\s/.exec(log)?.[1];
      if (address !== undefined) {
        resolve(address);
      }
    });
    child.once("exit", (code) => reject(new Error(`llama-server exited with ${code}:\n${log}`)));
  });

  async function close() {
    child.kill();
    await exited;
  }

  return { baseUrl: `${origin}/v1`, close };
}
