import { randomUUID } from "node:crypto";

import { afterAll, beforeEach, expect, test } from "vitest";

import { CHAT_PATH } from "../../dev/fakeModel/server";
import { getFakeSettings } from "../../dev/fakeSettings";
import { connectClient } from "../../server/src/db/connection";
import { createTestAccount } from "../support/test-accounts";
import { startTestApi } from "../support/test-api";
import { createTestClient } from "../support/test-client";
import { createTestTranslation } from "../support/test-records";
import { fetchRemainingCount, requestTranslation } from "../support/test-translations";
import { RELEASE_ENTRY, startServer } from "./server-process";

const POLL_OPTIONS = { timeout: 20_000 };
const RESERVATION_TTL_MS = 65_000;

/** Keeps running on the same database as each process that a test stops. */
const otherInstance = await startTestApi();
const { DATABASE_URL } = otherInstance.dependencies.config;
const { model } = otherInstance;
afterAll(() => otherInstance.close());
beforeEach(() => {
  otherInstance.clock.time = null;
});

function startReleaseServer() {
  return startServer(RELEASE_ENTRY, { ...getFakeSettings(model.baseUrl), DATABASE_URL });
}

function isAcceptingRequests(url: string) {
  return fetch(`${url}/health`).then(
    () => true,
    () => false,
  );
}

async function countBlockedStatements() {
  const { rowCount } = await otherInstance.dependencies.database.execute(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

test("on SIGTERM the server stops listening, finishes a translation in flight, and exits", async () => {
  const server = await startReleaseServer();
  const modelRequest = model.holdNextRequest(CHAT_PATH);
  const response = requestTranslation(createTestClient(server));
  await modelRequest.received;

  server.child.kill("SIGTERM");
  await expect.poll(() => isAcceptingRequests(server.url), POLL_OPTIONS).toBe(false);
  modelRequest.release();

  expect(await response).toMatchObject({ status: 200, body: { left: 19 } });
  // The client keeps its connection alive for over a minute, so the server must close it.
  await expect.poll(() => server.child.exitCode, POLL_OPTIONS).toBe(0);
});

test("a translation in flight when the server is killed is counted only by its retry", async () => {
  const server = await startReleaseServer();
  const identity = { deviceId: randomUUID() };
  const options = { headers: { "Idempotency-Key": randomUUID() } };
  const modelRequest = model.holdNextRequest(CHAT_PATH);
  const response = requestTranslation(createTestClient(server, identity), {}, options);
  await modelRequest.received;

  server.child.kill("SIGKILL");
  await expect(response).rejects.toThrow();

  const client = createTestClient(otherInstance, identity);
  expect(await fetchRemainingCount(client)).toBe(20);
  otherInstance.clock.time = new Date(Date.now() + RESERVATION_TTL_MS);
  expect((await requestTranslation(client, {}, options)).body.left).toBe(19);
});

test("a sync in flight when the server is killed can be repeated, and no record is lost", async () => {
  const server = await startReleaseServer();
  const { client, tokens } = await createTestAccount(otherInstance, { plan: "lifetime" });
  const [first, second] = [createTestTranslation(), createTestTranslation()];
  await createTestClient(server, tokens).post("/sync", { cursor: 0, changes: [first] });
  // The lock holds the next push in the middle of its transaction.
  const lockClient = await connectClient(DATABASE_URL);
  await lockClient.query("begin; lock table translations in share mode");
  const response = createTestClient(server, tokens).post("/sync", { cursor: 0, changes: [second] });
  await expect.poll(countBlockedStatements, POLL_OPTIONS).toBe(1);

  server.child.kill("SIGKILL");
  await expect(response).rejects.toThrow();
  await lockClient.end();

  const { body } = await client.post("/sync", { cursor: 0, changes: [second] });
  expect(body.changes).toEqual([first, second]);
});
