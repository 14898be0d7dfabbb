import { eq } from "drizzle-orm";
import { afterAll, beforeEach, expect, onTestFinished, test } from "vitest";

import { CHAT_PATH } from "../../../dev/fakeModel/server";
import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi } from "../../../tests/support/test-api";
import { createTestClient, type TestClient } from "../../../tests/support/test-client";
import {
  fetchRemainingCount,
  requestTranslation,
  spendQuota,
} from "../../../tests/support/test-translations";
import { usageRecords } from "../db/schema/usage";
import { assignGuestUsage, deleteExpiredUsage } from "./usage-queries";

const NOON = new Date("2030-03-01T12:00:00Z");

const api = await startTestApi();
const { database } = api.dependencies;
afterAll(() => api.close());
beforeEach(() => {
  api.model.reset();
  api.clock.time = NOON;
});

function countUsageRecords(client: TestClient) {
  return database.$count(usageRecords, eq(usageRecords.deviceId, client.deviceId));
}

test("the twentieth translation succeeds with none left", async () => {
  const client = createTestClient(api);
  await spendQuota(client, 19);

  expect(await requestTranslation(client)).toMatchObject({ status: 200, body: { left: 0 } });
});

test("the twenty-first translation is refused without a model call", async () => {
  const client = createTestClient(api);
  await spendQuota(client, 20);

  const response = await requestTranslation(client);

  expect(response).toMatchObject({ status: 429, body: { code: "quota_exceeded", left: 0 } });
  expect(api.model.requests).toHaveLength(20);
});

test("of 200 concurrent requests over two instances, exactly 20 succeed", async () => {
  const { DATABASE_URL } = api.dependencies.config;
  const secondApi = await startTestApi({ settings: { DATABASE_URL } });
  onTestFinished(() => secondApi.close());
  secondApi.clock.time = NOON;
  const firstClient = createTestClient(api);
  const secondClient = createTestClient(secondApi, { deviceId: firstClient.deviceId });

  const responses = await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      requestTranslation(index % 2 === 0 ? firstClient : secondClient),
    ),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(20);
  expect(responses.filter(({ body }) => body.code === "quota_exceeded")).toHaveLength(180);
});

test("concurrent translations from several devices each report that device's count", async () => {
  const clients = Array.from({ length: 5 }, () => createTestClient(api));
  await Promise.all(clients.map((client, index) => spendQuota(client, 5 * index)));

  const responses = await Promise.all(clients.map((client) => requestTranslation(client)));

  expect(responses.map(({ body }) => body.code ?? body.left)).toEqual([
    19,
    14,
    9,
    4,
    "quota_exceeded",
  ]);
});

test("concurrent translations each report a different remaining count", async () => {
  const client = createTestClient(api);

  const responses = await Promise.all(Array.from({ length: 5 }, () => requestTranslation(client)));

  expect(responses.map(({ body }) => body.left).toSorted()).toEqual([15, 16, 17, 18, 19]);
});

test("the count resets at 18:30 UTC", async () => {
  const client = createTestClient(api);
  await spendQuota(client, 20);

  api.clock.time = new Date("2030-03-01T18:29:59.999Z");
  expect((await requestTranslation(client)).status).toBe(429);
  api.clock.time = new Date("2030-03-01T18:30:00.000Z");
  expect((await requestTranslation(client)).body.left).toBe(19);
});

test("a failed translation leaves the last slot free", async () => {
  const client = createTestClient(api);
  await spendQuota(client, 19);
  api.model.queueResponse(CHAT_PATH, { status: 500, body: {} });

  expect((await requestTranslation(client)).status).toBe(502);
  expect((await requestTranslation(client)).status).toBe(200);
});

test("a disconnect aborts the model call and deletes the reservation", async () => {
  const client = createTestClient(api);
  const modelRequest = api.model.holdNextRequest(CHAT_PATH);
  const controller = new AbortController();
  const response = requestTranslation(client, {}, { signal: controller.signal });
  await modelRequest.received;

  controller.abort();

  await expect(response).rejects.toThrow();
  await modelRequest.closed;
  await expect.poll(() => countUsageRecords(client), { timeout: 10_000 }).toBe(0);
});

test("a disconnect during the retry is not counted, though the first reply was usable", async () => {
  const client = createTestClient(api);
  api.model.queueChatReply({ targetText: "स्टेशन पास में है।" });
  const retry = api.model.holdNextRequest(CHAT_PATH);
  const controller = new AbortController();
  const response = requestTranslation(client, {}, { signal: controller.signal });
  await retry.received;

  controller.abort();

  await expect(response).rejects.toThrow();
  await expect.poll(() => countUsageRecords(client), { timeout: 10_000 }).toBe(0);
});

test("a request in flight is not yet counted", async () => {
  const client = createTestClient(api);
  const modelRequest = api.model.holdNextRequest(CHAT_PATH);
  const response = requestTranslation(client);
  await modelRequest.received;

  expect(await fetchRemainingCount(client)).toBe(20);

  modelRequest.release();
  await response;
});

test("a reservation that is never completed frees its slot when it expires", async () => {
  const client = createTestClient(api);
  await spendQuota(client, 19);
  const expiresAt = new Date("2030-03-01T12:01:00Z");
  await database
    .insert(usageRecords)
    .values({ deviceId: client.deviceId, date: "2030-03-01", createdAt: NOON, expiresAt });

  expect((await requestTranslation(client)).status).toBe(429);
  api.clock.time = expiresAt;
  expect((await requestTranslation(client)).status).toBe(200);
});

test("a user's devices share one quota", async () => {
  const { client, email } = await createTestAccount(api, { plan: "free" });
  const secondDevice = await createTestAccount(api, { plan: "free", email });
  await spendQuota(client, 3);

  expect((await requestTranslation(secondDevice.client)).body.left).toBe(16);
});

test("a guest's usage counts for the user that it is assigned to", async () => {
  const guest = createTestClient(api);
  await spendQuota(guest, 3);
  const { client, userId } = await createTestAccount(api, { plan: "free" });

  await assignGuestUsage(database, { deviceId: guest.deviceId, userId }, NOON);

  expect(await fetchRemainingCount(client)).toBe(17);
});

test("signing out does not refill the quota", async () => {
  const { client } = await createTestAccount(api, { plan: "free" });
  await spendQuota(client, 3);

  const guest = createTestClient(api, { deviceId: client.deviceId });

  expect(await fetchRemainingCount(guest)).toBe(17);
});

test("Pro has no quota", async () => {
  const { client } = await createTestAccount(api, { plan: "lifetime" });
  await spendQuota(client, 20);

  expect(await requestTranslation(client)).toMatchObject({ status: 200, body: { left: null } });
});

test.each([
  ["keeps yesterday's records", "2030-03-02T12:00:00Z", 1],
  ["deletes older records", "2030-03-03T12:00:00Z", 0],
])("the purge %s", async (_, purgeTime, expectedCount) => {
  const client = createTestClient(api);
  await spendQuota(client, 1);

  await deleteExpiredUsage(database, new Date(purgeTime));

  expect(await countUsageRecords(client)).toBe(expectedCount);
});
