import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from "vitest";

import { createTestEmail } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";

let api: TestApi;
let email: string;

beforeAll(async () => {
  api = await startTestApi({ settings: { RATE_LIMIT_PER_MINUTE: "240", TRUST_PROXY: "true" } });
});
beforeEach(() => {
  api.clock.time = new Date("2026-03-01T10:00:00Z");
  api.sentCodes.length = 0;
  email = createTestEmail();
});
afterAll(() => api.close());

/** Requests a code from a new device. */
function requestCode(address = email, headers = {}) {
  return createTestClient(api).post("/auth/code", { email: address }, { headers });
}

async function requestCodes(requestCount: number, intervalSeconds: number) {
  for (let index = 0; index < requestCount; index++) {
    await requestCode();
    api.clock.time = new Date(api.clock.time!.getTime() + intervalSeconds * 1000);
  }
}

test("mails 3 codes for 20 concurrent requests", async () => {
  await Promise.all(Array.from({ length: 20 }, () => requestCode()));

  expect(api.sentCodes).toHaveLength(3);
});

test("answers rate_limited past the limit", async () => {
  await requestCodes(3, 0);

  expect(await requestCode()).toMatchObject({ status: 429, body: { code: "rate_limited" } });
});

test("mails again after the resend interval", async () => {
  await requestCodes(3, 0);
  api.clock.time = new Date("2026-03-01T10:00:30Z");

  expect((await requestCode()).status).toBe(204);
});

test("mails one address at most 20 unused codes a day", async () => {
  await requestCodes(22, 60);

  expect(api.sentCodes).toHaveLength(20);
});

test("mails again when the oldest of 20 codes is a day old", async () => {
  await requestCodes(20, 60);
  api.clock.time = new Date("2026-03-02T10:00:00Z");

  expect((await requestCode()).status).toBe(204);
});

test("resets the count on a sign-in", async () => {
  await requestCodes(3, 0);
  await createTestClient(api).post("/auth/verify", api.sentCodes.at(-1));

  expect((await requestCode()).status).toBe(204);
});

test("shares the count between instances", async () => {
  const { DATABASE_URL } = api.dependencies.config;
  const secondApi = await startTestApi({ settings: { DATABASE_URL } });
  onTestFinished(secondApi.close);
  secondApi.clock.time = api.clock.time;
  await requestCodes(3, 0);

  expect((await createTestClient(secondApi).post("/auth/code", { email })).status).toBe(429);
});

test("lets one IP address mail 120 addresses an hour, whatever its device ids", async () => {
  const headers = { "X-Forwarded-For": "192.0.2.1" };
  await Promise.all(Array.from({ length: 120 }, () => requestCode(createTestEmail(), headers)));

  const response = await requestCode(email, headers);

  expect(response).toMatchObject({ status: 429, body: { code: "rate_limited" } });
  expect(api.sentCodes).toHaveLength(120);
});
