import { afterAll, beforeEach, expect, test } from "vitest";

import { CHAT_PATH } from "../../../dev/fakeModel/server";
import { startTestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import {
  fetchRemainingCount,
  requestTranslation,
  spendQuota,
} from "../../../tests/support/test-translations";

const WITH_KEY = { headers: { "Idempotency-Key": "0b6f1c1e-5c0a-4f0e-9d57-3a4c1f2b7e90" } };

const api = await startTestApi();
afterAll(() => api.close());
beforeEach(() => {
  api.model.reset();
  api.clock.time = new Date("2030-03-01T12:00:00Z");
});

test("a repeated key is served again and counted once", async () => {
  const client = createTestClient(api);
  await requestTranslation(client, {}, WITH_KEY);

  const { body } = await requestTranslation(client, {}, WITH_KEY);

  expect(body).toMatchObject({ targetText: "स्टेशन कहाँ है?", left: 19 });
});

test("the request that spent the quota can be repeated", async () => {
  const client = createTestClient(api);
  await spendQuota(client, 19);
  await requestTranslation(client, {}, WITH_KEY);

  expect((await requestTranslation(client, {}, WITH_KEY)).status).toBe(200);
});

test("a key repeated after midnight is not counted for the new day", async () => {
  const client = createTestClient(api);
  api.clock.time = new Date("2030-03-01T18:29:00Z");
  await requestTranslation(client, {}, WITH_KEY);

  api.clock.time = new Date("2030-03-01T18:31:00Z");

  expect((await requestTranslation(client, {}, WITH_KEY)).body.left).toBe(20);
});

test("a key with another body is refused", async () => {
  const client = createTestClient(api);
  await requestTranslation(client, {}, WITH_KEY);

  const response = await requestTranslation(client, { text: "How much is this?" }, WITH_KEY);

  expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
});

test("a key whose request is in flight is refused", async () => {
  const client = createTestClient(api);
  const modelRequest = api.model.holdNextRequest(CHAT_PATH);
  const firstResponse = requestTranslation(client, {}, WITH_KEY);
  await modelRequest.received;

  const response = await requestTranslation(client, {}, WITH_KEY);

  expect(response).toMatchObject({ status: 409, body: { code: "request_in_progress" } });
  modelRequest.release();
  await firstResponse;
});

test("concurrent requests with one key are counted once", async () => {
  const client = createTestClient(api);

  await Promise.all(Array.from({ length: 10 }, () => requestTranslation(client, {}, WITH_KEY)));

  expect(await fetchRemainingCount(client)).toBe(19);
});

test("the key of a failed request is counted when it succeeds", async () => {
  const client = createTestClient(api);
  api.model.queueResponse(CHAT_PATH, { status: 500, body: {} });
  await requestTranslation(client, {}, WITH_KEY);

  expect((await requestTranslation(client, {}, WITH_KEY)).body.left).toBe(19);
});

test("after ten minutes a key is a new request", async () => {
  const client = createTestClient(api);
  await requestTranslation(client, {}, WITH_KEY);

  api.clock.time = new Date("2030-03-01T12:10:00Z");

  expect((await requestTranslation(client, {}, WITH_KEY)).body.left).toBe(18);
});

test("another device's key gives no free request", async () => {
  await requestTranslation(createTestClient(api), {}, WITH_KEY);

  expect((await requestTranslation(createTestClient(api), {}, WITH_KEY)).body.left).toBe(19);
});

test("the eleventh repeat of a key is refused without a model call", async () => {
  const client = createTestClient(api);
  await requestTranslation(client, {}, WITH_KEY);
  await Promise.all(Array.from({ length: 10 }, () => requestTranslation(client, {}, WITH_KEY)));

  const response = await requestTranslation(client, {}, WITH_KEY);

  expect(response).toMatchObject({ status: 429, body: { code: "rate_limited" } });
  expect(api.model.requests).toHaveLength(11);
});
