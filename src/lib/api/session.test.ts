import type { Tokens } from "@lehja/contract";
import { afterAll, afterEach, expect, test, vi } from "vitest";

import { createFakePurchase, createFakeReceipt } from "@/dev/fakeReceipt";
import { createTestAccount } from "@/tests/support/test-accounts";
import { startTestApi } from "@/tests/support/test-api";

import { createApi } from "./api";
import { Session } from "./session";

const server = await startTestApi();
const nodeFetch = fetch;

afterAll(server.close);
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
  server.clock.time = null;
});

async function startExpiredSession() {
  const { tokens, client, email } = await createTestAccount(server, { plan: "free" });
  const tokenStorage = {
    loadTokens: () => Promise.resolve(tokens),
    saveTokens: vi.fn<(tokens: Tokens) => Promise<void>>(),
    clearTokens: vi.fn<() => Promise<void>>(),
  };
  const session = new Session({
    apiUrl: server.url,
    deviceId: client.deviceId,
    tokenStorage,
    onFailure: vi.fn(),
  });
  await session.loadTokens();
  server.clock.time = new Date(Date.now() + 2 * 60 * 60 * 1000);
  return { api: createApi(session), session, tokenStorage, email };
}

test("parallel calls on an expired session succeed after one refresh", async () => {
  const { api } = await startExpiredSession();
  const fetchSpy = vi.spyOn(globalThis, "fetch");
  const { signal } = new AbortController();

  await Promise.all(
    ["One", "Two", "Three"].map((text) =>
      api.synthesizeSpeech({ text, lang: "en", voice: "standard" }, signal),
    ),
  );

  expect(fetchSpy.mock.calls.filter(([url]) => url === `${server.url}/auth/refresh`)).toHaveLength(
    1,
  );
});

test("a lost refresh response does not end the session", async () => {
  const { api, email } = await startExpiredSession();
  vi.spyOn(globalThis, "fetch")
    .mockImplementationOnce(nodeFetch)
    .mockImplementationOnce((...request) =>
      nodeFetch(...request).then(() => Promise.reject(new TypeError("connection lost"))),
    );
  await expect(api.getAccount()).rejects.toMatchObject({ code: "network" });

  expect((await api.getAccount()).user?.email).toBe(email);
});

test("refreshed tokens are stored", async () => {
  const { api, tokenStorage } = await startExpiredSession();

  await api.getAccount();

  expect(tokenStorage.saveTokens).toHaveBeenCalledOnce();
});

test("a change of user cancels a call in flight", async () => {
  const { api, session } = await startExpiredSession();
  const call = api.getAccount();

  void session.replaceTokens(null);

  await expect(call).rejects.toMatchObject({ code: "cancelled" });
});

test("an account that is requested during a purchase includes the purchase", async () => {
  const { api } = await startExpiredSession();
  const receipt = createFakeReceipt(createFakePurchase("lifetime"));

  const [, account] = await Promise.all([
    api.submitPurchase({ productId: "lifetime", receipt }),
    api.getAccount(),
  ]);

  expect(account.entitlement.plan).toBe("lifetime");
});

test("a change of user cancels a call that waits for an earlier one", async () => {
  const { api, session } = await startExpiredSession();
  const calls = Promise.allSettled([api.getAccount(), api.updatePreferences({ homeLang: "ta" })]);

  void session.replaceTokens(null);

  expect((await calls)[1]).toMatchObject({ reason: { code: "cancelled" } });
});

test("a sign-in call times out after 10 seconds", async () => {
  const { api } = await startExpiredSession();
  vi.useFakeTimers({ toFake: ["setTimeout"] });
  const call = api.requestCode("slow@lehja.test");

  vi.advanceTimersByTime(10_000);

  await expect(call).rejects.toMatchObject({ code: "timeout" });
});
