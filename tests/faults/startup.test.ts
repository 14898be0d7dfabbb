import { afterAll, expect, onTestFinished, test } from "vitest";

import { startFakeModelServer } from "../../dev/fakeModel/server";
import { getFakeSettings } from "../../dev/fakeSettings";
import { connectDatabase } from "../../server/src/db/connection";
import { createLogger } from "../../server/src/logger";
import { createTestClient } from "../support/test-client";
import { createTestDatabase } from "../support/test-database";
import { requestTranslation } from "../support/test-translations";
import { startDatabaseProxy } from "./database-proxy";
import { DEV_ENTRY, RELEASE_ENTRY, spawnServer, startServer } from "./server-process";

const model = await startFakeModelServer();
afterAll(() => model.close());

/** Returns complete settings, with an empty database that lasts until the test ends. */
async function createSettings() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return { ...getFakeSettings(model.baseUrl), DATABASE_URL: database.url };
}

test("two instances that start together on an empty database both translate", async () => {
  const settings = await createSettings();

  const servers = await Promise.all([
    startServer(RELEASE_ENTRY, settings),
    startServer(RELEASE_ENTRY, settings),
  ]);

  const responses = await Promise.all(
    servers.map((server) => requestTranslation(createTestClient(server))),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

// Two processes seldom reach the migrations in the same millisecond, as these calls do.
test("concurrent migrations of an empty database all succeed", async () => {
  const { DATABASE_URL } = await createSettings();
  const migrateDatabase = async () =>
    (await connectDatabase(DATABASE_URL, createLogger())).$client.end();

  const results = await Promise.allSettled([
    migrateDatabase(),
    migrateDatabase(),
    migrateDatabase(),
  ]);

  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "fulfilled", "fulfilled"]);
});

test("the release server names each missing setting", async () => {
  expect(await spawnServer(RELEASE_ENTRY, {}).exited).toEqual({
    exitCode: 1,
    stderr: `Invalid server settings:
  DATABASE_URL: is missing
  AUTH_SECRET: is missing
  SMTP_URL: is missing
  MAIL_FROM: is missing
  LLM_BASE_URL: is missing
  LLM_MODEL: is missing
`,
  });
});

test.each([RELEASE_ENTRY, DEV_ENTRY])(
  "%s names DATABASE_URL if PostgreSQL is unreachable",
  async (entry) => {
    const settings = await createSettings();
    const proxy = await startDatabaseProxy(settings.DATABASE_URL);
    await proxy.close();

    expect(await spawnServer(entry, { ...settings, DATABASE_URL: proxy.url }).exited).toEqual({
      exitCode: 1,
      stderr: `Cannot connect to PostgreSQL (connect ECONNREFUSED ${new URL(proxy.url).host}). Check that it is running, and that DATABASE_URL is correct.\n`,
    });
  },
);

test("the server names PORT if the port is in use", async () => {
  const { host, port } = new URL(model.baseUrl);

  expect(
    await spawnServer(RELEASE_ENTRY, { ...(await createSettings()), PORT: port }).exited,
  ).toEqual({
    exitCode: 1,
    stderr: `Cannot listen (listen EADDRINUSE: address already in use ${host}). Set another PORT or HOST.\n`,
  });
});

test("the dev entry creates a missing database", async () => {
  const database = await createTestDatabase();
  await database.drop();
  onTestFinished(database.drop);

  const server = await startServer(DEV_ENTRY, { DATABASE_URL: database.url });

  expect((await requestTranslation(createTestClient(server))).body.left).toBe(19);
});
