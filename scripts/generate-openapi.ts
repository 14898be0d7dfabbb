import { startTestApi } from "../tests/support/test-api";
import { createOpenApiDocument, DOCUMENT_PATH } from "./openapi/document";
import { writeJson } from "./write-json";

const api = await startTestApi();
try {
  await writeJson(DOCUMENT_PATH, await createOpenApiDocument(api.dependencies));
} finally {
  await api.close();
}
