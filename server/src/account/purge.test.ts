import { sql } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { createFakePurchase, createFakeReceipt } from "../../../dev/fakeReceipt";
import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestTranslation } from "../../../tests/support/test-records";
import { usageRecords } from "../db/schema/usage";
import { purgeExpiredRows, scheduleDailyPurge } from "./purge";

const START_TIME = new Date("2026-03-01T10:00:00Z");

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  api.clock.time = START_TIME;
  api.logLines.length = 0;
  await api.dependencies.database.execute(sql`truncate users, sign_in_codes cascade`);
});
afterAll(() => api.close());

/** Creates an account that has a row in every table, and returns its client. */
async function populateAccount() {
  const { client, email, userId } = await createTestAccount(api, { plan: "free" });
  await api.dependencies.database
    .insert(usageRecords)
    .values({ deviceId: client.deviceId, userId, date: "2026-03-01", createdAt: START_TIME });
  const receipt = createFakeReceipt(createFakePurchase("lifetime"));
  await client.post("/purchases", { productId: "lifetime", receipt });
  await client.post("/sync", { cursor: 0, changes: [createTestTranslation()] });
  await client.post("/auth/code", { email });
  return client;
}

async function createDeletedAccount() {
  const client = await populateAccount();
  await client.sendRequest("DELETE", "/me");
}

async function listNonEmptyTables() {
  const { database } = api.dependencies;
  const { rows } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  const names: string[] = [];
  for (const { name } of rows) {
    if ((await database.$count(sql`${sql.identifier(name)}`)) > 0) {
      names.push(name);
    }
  }
  return names;
}

function runPurge(time: string) {
  return purgeExpiredRows(api.dependencies.database, new Date(time));
}

/** Makes every database query fail until the test ends. */
function rejectAllQueries() {
  const query = vi.spyOn(api.dependencies.database.$client, "query");
  onTestFinished(() => query.mockRestore());
  query.mockRejectedValue(new Error("Connection terminated"));
}

/** Starts the daily job, and waits until its first run has logged a result. */
async function startPurgeJob() {
  const job = scheduleDailyPurge(api.dependencies);
  onTestFinished(() => job.stop());
  await vi.waitUntil(() => /purge (completed|failed)/.test(api.logLines.join()), {
    timeout: 20_000,
  });
  return job;
}

test("keeps the rows that have not expired", async () => {
  await populateAccount();

  await runPurge("2026-03-01T10:05:00Z");

  expect(await listNonEmptyTables()).toEqual([
    "entitlements",
    "purchases",
    "sessions",
    "sign_in_codes",
    "sync_checkpoints",
    "token_pairs",
    "translations",
    "usage_records",
    "users",
  ]);
});

test("removes an idle user's codes, sessions and usage, and keeps the account", async () => {
  await populateAccount();

  await runPurge("2027-03-01T10:00:00Z");

  expect(await listNonEmptyTables()).toEqual([
    "entitlements",
    "purchases",
    "sync_checkpoints",
    "translations",
    "users",
  ]);
});

test("keeps a deleted user's sessions until day 29", async () => {
  await createDeletedAccount();

  await runPurge("2026-03-30T09:59:59.999Z");

  expect(await listNonEmptyTables()).toEqual(["sessions", "token_pairs", "users"]);
});

test("leaves no row of a deleted user in any table on day 29", async () => {
  await createDeletedAccount();

  await runPurge("2026-03-30T10:00:00Z");

  expect(await listNonEmptyTables()).toEqual([]);
});

test("succeeds when several instances run it concurrently", async () => {
  await createDeletedAccount();

  await Promise.all(Array.from({ length: 4 }, () => runPurge("2026-03-30T10:00:00Z")));

  expect(await listNonEmptyTables()).toEqual([]);
});

test("runs when the server starts", async () => {
  await createDeletedAccount();
  api.clock.time = new Date("2026-03-30T10:00:00Z");

  await startPurgeJob();

  expect(await listNonEmptyTables()).toEqual([]);
});

test("is scheduled for 03:00 IST every day", async () => {
  const job = await startPurgeJob();

  expect(job.nextRuns(2, START_TIME)).toEqual([
    new Date("2026-03-01T21:30:00Z"),
    new Date("2026-03-02T21:30:00Z"),
  ]);
});

test("logs a failed run", async () => {
  rejectAllQueries();

  await startPurgeJob();

  expect(api.logLines.join()).toContain("purge failed");
});

test("stays scheduled after a failed run", async () => {
  rejectAllQueries();

  const job = await startPurgeJob();

  expect(job.isRunning()).toBe(true);
});
