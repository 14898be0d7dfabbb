import { afterAll, afterEach, expect, test, vi } from "vitest";

import { CHAT_PATH, startFakeModelServer } from "../../../dev/fakeModel/server";
import { createModelClient } from "./client";

const model = await startFakeModelServer();
afterAll(() => model.close());
afterEach(() => {
  model.reset();
  vi.unstubAllEnvs();
});

async function getSentHeaders(apiKey?: string) {
  model.queueResponse(CHAT_PATH, { body: {} });
  const client = createModelClient({ baseUrl: model.baseUrl, apiKey, timeoutMs: 10_000 });
  await client.chat.completions.create({ model: "fake", messages: [] });
  return model.requests[0]?.headers;
}

test("sends the API key as a bearer token", async () => {
  expect(await getSentHeaders("secret")).toHaveProperty("authorization", "Bearer secret");
});

test("sends no Authorization header without an API key", async () => {
  expect(await getSentHeaders()).not.toHaveProperty("authorization");
});

test("reads no OPENAI_* variable into a request", async () => {
  vi.stubEnv("OPENAI_BASE_URL", `${model.baseUrl}/from-environment`);
  vi.stubEnv("OPENAI_API_KEY", "from-environment");
  vi.stubEnv("OPENAI_ADMIN_KEY", "from-environment");
  vi.stubEnv("OPENAI_ORG_ID", "from-environment");
  vi.stubEnv("OPENAI_PROJECT_ID", "from-environment");
  vi.stubEnv("OPENAI_CUSTOM_HEADERS", "X-Custom: from-environment");

  await getSentHeaders();

  expect(model.requests).toHaveLength(1);
  expect(JSON.stringify(model.requests)).not.toContain("from-environment");
});
