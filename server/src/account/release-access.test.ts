import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { createFakePurchase, createFakeReceipt } from "../../../dev/fakeReceipt";
import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import { buildApp } from "../app";
import { createDependencies, type Dependencies } from "../dependencies";
import type { App } from "../http/app-type";
import { grantPlan } from "./entitlements";

const PRO_REQUIRED_RESPONSE = { status: 403, body: { code: "pro_required" } };
const PRO_CLAIMS = { isPro: true, plan: "lifetime", entitlement: { plan: "lifetime" } };
const TRANSLATE_REQUEST = { text: "Where is the station?", sourceLang: "en", targetLang: "hi" };
const EXPLAIN_REQUEST = {
  sourceText: "Hello",
  sourceLang: "en",
  targetText: "नमस्ते",
  targetLang: "hi",
  mode: "casual",
};

/** Supplies the database and the model server. */
let testApi: TestApi;
/** Built as main.ts builds it, with no dependency replaced. */
let releaseApi: { url: string; app: App; dependencies: Dependencies };

beforeAll(async () => {
  testApi = await startTestApi();
  const { config, logger } = testApi.dependencies;
  const dependencies = await createDependencies(config, logger);
  const app = buildApp(dependencies);
  releaseApi = { url: await app.listen({ host: "127.0.0.1", port: 0 }), app, dependencies };
});
afterAll(async () => {
  await releaseApi.app.close();
  await testApi.close();
});

async function createFreeClient() {
  return (await createTestAccount(releaseApi, { plan: "free" })).client;
}

async function createExpiredClient() {
  const { client, userId } = await createTestAccount(releaseApi, { plan: "free" });
  await grantPlan(releaseApi.dependencies.database, userId, "pro_yearly", new Date("2020-01-01"));
  return client;
}

describe.each([
  ["a guest", () => Promise.resolve(createTestClient(releaseApi))],
  ["a Free user", createFreeClient],
  ["a user whose plan has expired", createExpiredClient],
])("%s who claims to be on Pro", (_description, createClient) => {
  test.each([
    ["a locked mode", "/translate", { ...TRANSLATE_REQUEST, mode: "medical" }],
    ["the explainer", "/explain", EXPLAIN_REQUEST],
    ["the premium voice", "/speak", { text: "Hello", lang: "en", voice: "premium" }],
    ["sync", "/sync", { cursor: 0, changes: [] }],
  ])("is refused %s", async (_feature, path, body) => {
    const client = await createClient();

    const response = await client.post(path, { ...body, ...PRO_CLAIMS });

    expect(response).toMatchObject(PRO_REQUIRED_RESPONSE);
  });

  test("is refused a scan in a locked mode", async () => {
    const client = await createClient();
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: "white" } });

    const response = await client.post(
      "/scan?sourceLang=en&targetLang=hi&mode=restaurant&isPro=true",
      await image.png().toBuffer(),
      { headers: { "Content-Type": "image/png" } },
    );

    expect(response).toMatchObject(PRO_REQUIRED_RESPONSE);
  });

  test("is refused a text of 501 characters", async () => {
    const client = await createClient();
    const request = { ...TRANSLATE_REQUEST, ...PRO_CLAIMS, mode: "casual", text: "a".repeat(501) };

    expect((await client.post("/translate", request)).body.code).toBe("text_too_long");
  });

  test("gets a counted translation without an explanation", async () => {
    const client = await createClient();
    const request = { ...TRANSLATE_REQUEST, ...PRO_CLAIMS, mode: "casual" };

    const { body } = await client.post("/translate", { ...request, includeExplanation: true });

    expect(body.left).toBe(19);
    expect(body).not.toHaveProperty("explanation");
  });
});

test.each(["monthly", "yearly", "lifetime"] as const)("refuses a %s receipt", async (productId) => {
  const client = await createFreeClient();
  const receipt = createFakeReceipt(createFakePurchase(productId));

  const response = await client.post("/purchases", { productId, receipt });

  expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
  expect((await client.get("/me")).body.entitlement).toMatchObject({ plan: "free" });
});
