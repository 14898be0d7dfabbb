import { afterAll, expect, test } from "vitest";

import { startTestApi } from "../../tests/support/test-api";
import { createTestClient } from "../../tests/support/test-client";

const api = await startTestApi();
afterAll(api.close);

test("forbids caching a response", async () => {
  const response = await fetch(`${api.url}/me`, { headers: createTestClient(api).headers });

  expect(response.headers.get("Cache-Control")).toBe("no-store");
});
