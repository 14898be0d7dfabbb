import { mkdtempSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";

import { MODEL_NAMES } from "./tesseract-models";

const require = createRequire(import.meta.url);

/**
 * Links every model into a new temporary directory, and returns its path. Each model is its own
 * package, and tesseract.js takes one `langPath`. Without one it downloads the models.
 */
export function createTesseractDataDirectory(): string {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), "lehja-tessdata-"));
  for (const name of MODEL_NAMES) {
    const fileName = `${name}.traineddata.gz`;
    const modelPath = require.resolve(`@tesseract.js-data/${name}/4.0.0_best_int/${fileName}`);
    symlinkSync(modelPath, path.join(dataDirectory, fileName));
  }
  return dataDirectory;
}
