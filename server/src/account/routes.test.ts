import type { Account } from "@lehja/contract";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import { saveEntitlement } from "./entitlements";

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(() => {
  api.clock.time = new Date("2026-03-10T10:00:00Z");
});
afterAll(() => api.close());

describe("GET /me", () => {
  test("reports a guest as Free", async () => {
    expect((await createTestClient(api).get("/me")).body).toEqual({
      user: null,
      entitlement: { plan: "free", status: "active", currentPeriodEnd: null, source: null },
      left: 20,
      resetsAt: "2026-03-10T18:30:00.000Z",
    });
  });

  test("reports the signed-in user", async () => {
    const { client, email, userId } = await createTestAccount(api, { plan: "free" });

    expect((await client.get("/me")).body.user).toEqual({
      id: userId,
      email,
      homeLang: "en",
      defaultMode: "casual",
      createdAt: "2026-03-10T10:00:00.000Z",
    });
  });

  test.each([
    ["active", "2026-03-10T10:00:00.001Z", "active", null],
    ["active", "2026-03-10T10:00:00.000Z", "expired", 20],
    ["cancelled", "2026-03-10T10:00:00.001Z", "cancelled", null],
    ["cancelled", "2026-03-10T10:00:00.000Z", "expired", 20],
    ["grace", "2026-03-07T10:00:00.001Z", "grace", null],
    ["grace", "2026-03-07T10:00:00.000Z", "expired", 20],
    ["expired", "2026-04-10T10:00:00.000Z", "expired", 20],
  ] as const)(
    "reports status %s with period end %s as %s, with left %s",
    async (status, currentPeriodEnd, expectedStatus, expectedCount) => {
      const { client, userId } = await createTestAccount(api, { plan: "free" });
      await saveEntitlement(
        api.dependencies.database,
        userId,
        { plan: "pro_monthly", status, currentPeriodEnd, source: "subscription" },
        "transaction-1",
      );

      expect((await client.get("/me")).body).toMatchObject({
        entitlement: { plan: "pro_monthly", status: expectedStatus, currentPeriodEnd },
        left: expectedCount,
      });
    },
  );

  test("reports Lifetime as Pro without an end", async () => {
    const { client } = await createTestAccount(api, { plan: "lifetime" });

    expect((await client.get("/me")).body).toMatchObject({
      entitlement: { plan: "lifetime", currentPeriodEnd: null, source: "one_time" },
      left: null,
    });
  });
});

describe("PATCH /me", () => {
  test("changes only the fields that it is given", async () => {
    const { client } = await createTestAccount(api, { plan: "lifetime" });
    await client.sendRequest("PATCH", "/me", { homeLang: "ta" });

    const { body } = await client.sendRequest("PATCH", "/me", { defaultMode: "travel" });

    expect(body.user).toMatchObject({ homeLang: "ta", defaultMode: "travel" });
  });

  test("leaves other users unchanged", async () => {
    const { client } = await createTestAccount(api, { plan: "free" });
    const otherAccount = await createTestAccount(api, { plan: "free" });

    await client.sendRequest("PATCH", "/me", { homeLang: "ta" });

    expect((await otherAccount.client.get<Account>("/me")).body.user?.homeLang).toBe("en");
  });

  test("ignores fields other than the preferences", async () => {
    const { client, email } = await createTestAccount(api, { plan: "free" });
    const fields = { email: "other@lehja.test", entitlement: { plan: "lifetime" } };

    const { body } = await client.sendRequest("PATCH", "/me", fields);

    expect(body).toMatchObject({ user: { email }, entitlement: { plan: "free" } });
  });

  test("refuses an unknown language", async () => {
    const { client } = await createTestAccount(api, { plan: "free" });

    const { body } = await client.sendRequest("PATCH", "/me", { homeLang: "xx" });

    expect(body.code).toBe("invalid_request");
  });
});

test.each([
  ["PATCH", "/me", { homeLang: "hi" }],
  ["DELETE", "/me", undefined],
  ["POST", "/purchases", { productId: "monthly", receipt: "receipt" }],
])("refuses %s %s from a guest", async (method, path, body) => {
  const response = await createTestClient(api).sendRequest(method, path, body);

  expect(response).toMatchObject({ status: 401, body: { code: "unauthorized" } });
});
