import type { Entitlement } from "@lehja/contract";
import { eq, sql } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, expect, test, vi } from "vitest";

import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import type { TestClient } from "../../../tests/support/test-client";
import { createTestTranslations } from "../../../tests/support/test-records";
import { translations } from "../db/schema/translations";
import { users } from "../db/schema/users";
import { createEntitlement, saveEntitlement } from "./entitlements";
import { lockUser } from "./users";

const DELETED_RESPONSE = { status: 401, body: { code: "account_deleted" } };

let api: TestApi;
let client: TestClient;
let email: string;
let userId: string;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  api.clock.time = new Date("2026-03-01T10:00:00Z");
  ({ client, email, userId } = await createTestAccount(api, { plan: "lifetime" }));
});
afterAll(() => api.close());

function requestDeletion() {
  return client.sendRequest("DELETE", "/me");
}

function pushTranslations(count: number, sender = client) {
  return sender.post("/sync", { cursor: 0, changes: createTestTranslations(count) });
}

function countTranslations(ownerId = userId) {
  return api.dependencies.database.$count(translations, eq(translations.userId, ownerId));
}

function setEntitlement(entitlement: Entitlement) {
  return saveEntitlement(api.dependencies.database, userId, entitlement, "transaction-1");
}

async function waitForBlockedQueries(expectedCount: number) {
  const query = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(
    async () => (await api.dependencies.database.execute(query)).rowCount === expectedCount,
    { timeout: 20_000 },
  );
}

/** Sends `requests` so that all are authenticated, then take the user's lock in the given order. */
async function sendConcurrentRequests(requests: (() => Promise<unknown>)[]) {
  const responses: Promise<unknown>[] = [];
  await api.dependencies.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await waitForBlockedQueries(responses.length);
    }
  });
  return Promise.all(responses);
}

test("erases the email at once", async () => {
  await requestDeletion();

  expect(await api.dependencies.database.$count(users, eq(users.email, email))).toBe(0);
});

test("erases the translations of that user only", async () => {
  const otherAccount = await createTestAccount(api, { plan: "lifetime" });
  await pushTranslations(3);
  await pushTranslations(2, otherAccount.client);

  await requestDeletion();

  expect(await countTranslations()).toBe(0);
  expect(await countTranslations(otherAccount.userId)).toBe(2);
});

test("refuses the session token at once", async () => {
  await requestDeletion();

  expect(await client.get("/me")).toMatchObject(DELETED_RESPONSE);
});

test("answers account_deleted to both tokens of a device that returns weeks later", async () => {
  const { client: otherDevice, tokens } = await createTestAccount(api, { plan: "lifetime", email });
  await requestDeletion();
  api.clock.time = new Date("2026-03-28T10:00:00Z");

  expect(await otherDevice.get("/me")).toMatchObject(DELETED_RESPONSE);
  expect(await otherDevice.post("/auth/refresh", tokens)).toMatchObject(DELETED_RESPONSE);
});

test("gives the address a new account on its next sign-in", async () => {
  await requestDeletion();

  const newAccount = await createTestAccount(api, { plan: "free", email });

  expect(newAccount.userId).not.toBe(userId);
});

test.each(["active", "grace"] as const)(
  "is refused, and erases nothing, while a subscription has status %s",
  async (status) => {
    await setEntitlement(createEntitlement("pro_monthly", status, new Date("2026-02-20")));
    await pushTranslations(3);

    const response = await requestDeletion();

    expect(response).toMatchObject({ status: 409, body: { code: "subscription_active" } });
    expect(await countTranslations()).toBe(3);
  },
);

test.each([
  ["a cancelled subscription", "pro_monthly", "cancelled", "2026-02-20"],
  ["a subscription whose period has ended", "pro_monthly", "active", "2026-01-01"],
  ["Lifetime", "lifetime", "active", "2026-02-20"],
] as const)("is accepted with %s", async (_description, plan, status, startDate) => {
  await setEntitlement(createEntitlement(plan, status, new Date(startDate)));

  expect((await requestDeletion()).status).toBe(202);
});

test("stores nothing from a concurrent sync that takes the lock second", async () => {
  const responses = await sendConcurrentRequests([requestDeletion, () => pushTranslations(3)]);

  expect(responses).toMatchObject([{ status: 202 }, DELETED_RESPONSE]);
  expect(await countTranslations()).toBe(0);
});

test("erases the records of a concurrent sync that takes the lock first", async () => {
  const responses = await sendConcurrentRequests([() => pushTranslations(3), requestDeletion]);

  expect(responses).toMatchObject([{ status: 200 }, { status: 202 }]);
  expect(await countTranslations()).toBe(0);
});
