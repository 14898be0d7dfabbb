import { writeFile } from "node:fs/promises";

import { format, resolveConfig } from "prettier";

/** Writes `value` to `path` as JSON that passes `prettier --check`. */
export async function writeJson(path: string, value: object): Promise<void> {
  const options = { ...(await resolveConfig(path)), filepath: path };
  await writeFile(path, await format(JSON.stringify(value), options));
}
