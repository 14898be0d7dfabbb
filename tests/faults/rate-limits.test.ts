import { randomUUID } from "node:crypto";

import { afterAll, expect, onTestFinished, test, vi } from "vitest";

import { startTestApi } from "../support/test-api";
import { createTestClient } from "../support/test-client";
import { fetchRemainingCount, requestTranslation, spendQuota } from "../support/test-translations";

// Each device may make 2 requests a minute, and each address 100.
const api = await startTestApi({
  settings: { RATE_LIMIT_PER_MINUTE: "2", TRUST_PROXY: "127.0.0.1" },
});
afterAll(() => api.close());

/** Sends a request that has passed a proxy, by default from a new device. */
function sendForwardedRequest(
  forwardedFor: string,
  deviceId = randomUUID(),
  proxyAddress = "127.0.0.1",
) {
  return api.app.inject({
    url: "/me",
    remoteAddress: proxyAddress,
    headers: { "X-Device-Id": deviceId, "X-Forwarded-For": forwardedFor },
  });
}

async function countServedRequests(
  count: number,
  sendRequest: (index: number) => Promise<{ statusCode: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return responses.filter(({ statusCode }) => statusCode === 200).length;
}

test("a device past its limit is refused without a model call", async () => {
  const client = createTestClient(api);
  await spendQuota(client, 2);
  api.model.reset();

  expect(await requestTranslation(client)).toEqual({
    status: 429,
    body: { code: "rate_limited", message: "request count exceeds 2 per minute" },
  });
  expect(api.model.requests).toEqual([]);
});

test("a refused request uses no quota", async () => {
  const client = createTestClient(api);
  await spendQuota(client, 2);
  await requestTranslation(client);

  // The limit also refuses GET /me, until its window ends.
  const dateSpy = vi.spyOn(Date, "now").mockReturnValue(new Date().getTime() + 60_000);
  onTestFinished(() => dateSpy.mockRestore());

  expect(await fetchRemainingCount(client)).toBe(18);
});

test("a refusal says when to retry", async () => {
  const deviceId = randomUUID();
  await countServedRequests(2, () => sendForwardedRequest("192.0.2.1", deviceId));

  const { headers } = await sendForwardedRequest("192.0.2.1", deviceId);

  expect(headers["retry-after"]).toMatch(/^[1-9]\d?$/);
});

test("100 devices behind one address are served, and the next is refused", async () => {
  expect(await countServedRequests(101, () => sendForwardedRequest("192.0.2.2"))).toBe(100);
});

test("a device past its limit does not use up the limit of its address", async () => {
  const deviceId = randomUUID();
  await countServedRequests(150, () => sendForwardedRequest("192.0.2.3", deviceId));

  expect((await sendForwardedRequest("192.0.2.3")).statusCode).toBe(200);
});

test("an address past its limit does not affect another behind the same proxy", async () => {
  await countServedRequests(101, () => sendForwardedRequest("192.0.2.4"));

  expect((await sendForwardedRequest("192.0.2.5")).statusCode).toBe(200);
});

test("X-Forwarded-For is ignored from an address outside TRUST_PROXY", async () => {
  const servedCount = await countServedRequests(101, (index) =>
    sendForwardedRequest(`198.51.100.${index}`, randomUUID(), "192.0.2.6"),
  );

  expect(servedCount).toBe(100);
});

test("/health has no limit", async () => {
  expect(await countServedRequests(101, () => api.app.inject("/health"))).toBe(101);
});
