import { writeFile } from "node:fs/promises";

import { format, resolveConfig } from "prettier";

import { startTestApi } from "../tests/support/test-api";
import { createOpenApiDocument, DOCUMENT_PATH } from "./openapi/document";

const api = await startTestApi();
try {
  const json = JSON.stringify(await createOpenApiDocument(api.dependencies));
  const options = { ...(await resolveConfig(DOCUMENT_PATH)), filepath: DOCUMENT_PATH };
  await writeFile(DOCUMENT_PATH, await format(json, options));
} finally {
  await api.close();
}
