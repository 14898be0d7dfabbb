import { readFile } from "node:fs/promises";
import path from "node:path";

import { z } from "zod";

/** Reads the JSON Lines file `fileName` in `dataDirectory`, and parses each row with `rowSchema`. */
export async function readRows<Row>(
  dataDirectory: string,
  fileName: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const content = await readFile(path.join(dataDirectory, fileName), "utf8");
  const lines = content.split("\n").filter((line) => line.trim() !== "");
  return lines.map((line, index) => {
    const result = rowSchema.safeParse(JSON.parse(line));
    if (!result.success) {
      throw new Error(`${fileName}, row ${index + 1}: ${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}
