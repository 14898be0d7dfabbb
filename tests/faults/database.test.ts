import type { SyncResponse } from "@lehja/contract";
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";

import { getDatabaseUrl } from "../../dev/databaseServer";
import { CHAT_PATH } from "../../dev/fakeModel/server";
import { connectClient } from "../../server/src/db/connection";
import { createTestAccount } from "../support/test-accounts";
import { startTestApi } from "../support/test-api";
import { createTestClient } from "../support/test-client";
import { createTestDatabase } from "../support/test-database";
import { createTestTranslation } from "../support/test-records";
import { fetchRemainingCount, requestTranslation } from "../support/test-translations";
import { startDatabaseProxy } from "./database-proxy";
import { ENDPOINTS, sendSampleRequest } from "./endpoints";

const POOL_SIZE = 10;
const UNREACHABLE_RESPONSE = {
  status: 503,
  body: { code: "service_unavailable", message: "the database is unreachable" },
};

const database = await createTestDatabase();
const proxy = await startDatabaseProxy(database.url);
const api = await startTestApi({ settings: { DATABASE_URL: proxy.url } });
const adminClient = await connectClient(getDatabaseUrl("postgres"));

beforeEach(() => proxy.reset());
afterAll(async () => {
  await api.close();
  await Promise.all([proxy.close(), adminClient.end(), database.drop()]);
});

async function terminateConnections() {
  await adminClient.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1",
    [database.name],
  );
  const pool = api.dependencies.database.$client;
  await expect.poll(() => pool.totalCount, { timeout: 10_000 }).toBe(0);
}

describe("when PostgreSQL ends its connections", () => {
  test("/health answers 200 on a new one", async () => {
    await createTestClient(api).get("/health");
    await terminateConnections();

    const response = await fetch(`${api.url}/health`);

    expect([response.status, await response.json()]).toEqual([200, { status: "ok" }]);
  });

  test("a translation that waits for the model is served and counted once", async () => {
    const modelRequest = api.model.holdNextRequest(CHAT_PATH);
    const response = requestTranslation(createTestClient(api));
    await modelRequest.received;

    await terminateConnections();
    modelRequest.release();

    expect(await response).toMatchObject({ status: 200, body: { left: 19 } });
  });

  test("and refuses new ones, a translation gets 503", async () => {
    await adminClient.query(`alter database ${database.name} allow_connections false`);
    onTestFinished(async () => {
      await adminClient.query(`alter database ${database.name} allow_connections true`);
    });
    await terminateConnections();

    expect(await requestTranslation(createTestClient(api))).toEqual(UNREACHABLE_RESPONSE);
  });
});

test.each(ENDPOINTS)("$method $path answers 503 while PostgreSQL is down", async (endpoint) => {
  const { client } = await createTestAccount(api, { plan: "lifetime" });
  proxy.dropConnectionsOn("");

  expect(await sendSampleRequest(api, client, endpoint)).toEqual(UNREACHABLE_RESPONSE);
});

test("a translation whose count cannot be stored uses no quota", async () => {
  const client = createTestClient(api);
  const modelRequest = api.model.holdNextRequest(CHAT_PATH);
  const response = requestTranslation(client);
  await modelRequest.received;

  proxy.dropConnectionsOn("");
  modelRequest.release();
  expect(await response).toEqual(UNREACHABLE_RESPONSE);
  proxy.reset();

  expect(await fetchRemainingCount(client)).toBe(20);
});

test("a sync that loses its connection before the commit can be repeated", async () => {
  const { client } = await createTestAccount(api, { plan: "lifetime" });
  const [first, second] = [createTestTranslation(), createTestTranslation()];
  await client.post("/sync", { cursor: 0, changes: [first] });

  proxy.dropConnectionsOn("commit");
  expect(await client.post("/sync", { cursor: 0, changes: [second] })).toEqual(
    UNREACHABLE_RESPONSE,
  );
  proxy.reset();

  const { body } = await client.post<SyncResponse>("/sync", { cursor: 0, changes: [second] });
  expect(body.changes).toEqual([first, second]);
});

test("transactions that lose their connection at the start do not exhaust the pool", async () => {
  const client = createTestClient(api);
  proxy.dropConnectionsOn("begin");
  for (let count = 0; count < POOL_SIZE; count++) {
    await client.post("/auth/code", { email: "asha@lehja.test" });
  }
  proxy.reset();

  expect((await client.post("/auth/code", { email: "asha@lehja.test" })).status).toBe(204);
});
