import { readFileSync } from "node:fs";

import { afterAll, expect, test } from "vitest";

import { startTestApi } from "../../tests/support/test-api";
import { createOpenApiDocument, DOCUMENT_PATH } from "./document";

const api = await startTestApi();
afterAll(() => api.close());

test("docs/openapi.json matches the routes and the contract", async () => {
  const committedDocument: unknown = JSON.parse(readFileSync(DOCUMENT_PATH, "utf8"));

  expect(committedDocument, "run `npm run generate-openapi`").toEqual(
    await createOpenApiDocument(api.dependencies),
  );
});
