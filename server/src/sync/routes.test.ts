import { randomUUID } from "node:crypto";

import type { SyncResponse } from "@lehja/contract";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import type { TestClient } from "../../../tests/support/test-client";
import {
  createTestTombstone,
  createTestTranslation,
  createTestTranslations,
} from "../../../tests/support/test-records";
import { grantPlan } from "../account/entitlements";
import { translations } from "../db/schema/translations";

const EARLIER_TIME = "2026-03-01T09:59:59.999Z";
const RECORD_TIME = "2026-03-01T10:00:00.000Z";
const LATER_TIME = "2026-03-01T10:00:00.001Z";

const record = createTestTranslation({ updatedAt: RECORD_TIME });
const laterEdit = { ...record, starred: true, updatedAt: LATER_TIME };
const tombstone = createTestTombstone(record.id, LATER_TIME);

let api: TestApi;
let client: TestClient;
let email: string;
let userId: string;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  ({ client, email, userId } = await createTestAccount(api, { plan: "pro_monthly" }));
});
afterAll(() => api.close());

async function syncChanges(cursor: number, changes: unknown[] = [], sender = client) {
  return (await sender.post<SyncResponse>("/sync", { cursor, changes })).body;
}

describe("merging", () => {
  test("delivers every field of a record to the user's other device", async () => {
    const otherDevice = await createTestAccount(api, { plan: "pro_monthly", email });
    const fullRecord = createTestTranslation({
      sourceText: 'Rice\nLentils\n\n"2.5 ml" \\u0000 \'; 🙏',
      pronunciation: "chaaval",
      note: "फ़ार्मेसी",
      flags: [{ kind: "critical", span: "2.5 ml", message: "Dose", category: "dosage" }],
    });

    await syncChanges(0, [fullRecord]);

    expect((await syncChanges(0, [], otherDevice.client)).changes).toEqual([fullRecord]);
  });

  test("returns no changes to a client that is up to date", async () => {
    const { checkpointId } = await syncChanges(0, [record]);

    expect(await syncChanges(1)).toEqual({
      cursor: 1,
      checkpointId,
      isReset: false,
      changes: [],
      hasMore: false,
      invalidIds: [],
    });
  });

  test("gives a newer version the next revision", async () => {
    await syncChanges(0, [record]);

    expect(await syncChanges(1, [laterEdit])).toMatchObject({ cursor: 2, changes: [laterEdit] });
  });

  test.each([
    ["an older", 0, EARLIER_TIME],
    ["an older", 1, EARLIER_TIME],
    ["an equally old", 0, RECORD_TIME],
    ["an equally old", 1, RECORD_TIME],
  ])("answers %s version at cursor %i with the server's", async (_age, cursor, updatedAt) => {
    await syncChanges(0, [record]);

    const response = await syncChanges(cursor, [{ ...record, starred: true, updatedAt }]);

    expect(response).toMatchObject({ cursor: 1, changes: [record] });
  });

  test("compares updatedAt as a time, not as text", async () => {
    await syncChanges(0, [{ ...record, updatedAt: "2026-03-01T10:00:00Z" }]);

    expect((await syncChanges(1, [laterEdit])).changes).toEqual([laterEdit]);
  });

  test("keeps the newest of several versions in one request", async () => {
    const upperCaseRecord = { ...record, id: record.id.toUpperCase() };

    const { changes } = await syncChanges(0, [upperCaseRecord, laterEdit, record]);

    expect(changes).toEqual([laterEdit]);
  });

  test("delivers a record from a device whose clock is a year behind", async () => {
    const backdatedRecord = createTestTranslation({ updatedAt: "2025-03-01T10:00:00.000Z" });
    const { cursor } = await syncChanges(0, [record]);

    await syncChanges(0, [backdatedRecord]);

    expect((await syncChanges(cursor)).changes).toEqual([backdatedRecord]);
  });

  test("keeps the records while the user is on Free", async () => {
    await syncChanges(0, [record]);

    await grantPlan(api.dependencies.database, userId, "free", new Date());
    await grantPlan(api.dependencies.database, userId, "lifetime", new Date());

    expect((await syncChanges(0)).changes).toEqual([record]);
  });
});

describe("a tombstone", () => {
  test("erases the record's text, even if the client sends the text with it", async () => {
    await syncChanges(0, [record]);

    await syncChanges(1, [{ ...record, ...tombstone }]);

    const { database } = api.dependencies;
    const rows = await database.select().from(translations).where(eq(translations.userId, userId));
    expect(rows).toEqual([{ userId, id: record.id, revision: 2, change: tombstone }]);
  });

  test("wins over an older version that arrives after it", async () => {
    await syncChanges(0, [tombstone]);

    expect((await syncChanges(1, [record])).changes).toEqual([tombstone]);
  });

  test("loses to a newer edit", async () => {
    await syncChanges(0, [createTestTombstone(record.id, RECORD_TIME)]);

    expect((await syncChanges(1, [laterEdit])).changes).toEqual([laterEdit]);
  });
});

describe("another user who sends the same id", () => {
  let otherClient: TestClient;

  beforeEach(async () => {
    otherClient = (await createTestAccount(api, { plan: "lifetime" })).client;
    await syncChanges(0, [record]);
  });

  test("cannot read the record", async () => {
    const olderTombstone = createTestTombstone(record.id, EARLIER_TIME);

    const { changes } = await syncChanges(0, [olderTombstone], otherClient);

    expect(changes).toEqual([olderTombstone]);
  });

  test("cannot overwrite the record", async () => {
    await syncChanges(0, [tombstone], otherClient);

    expect((await syncChanges(0)).changes).toEqual([record]);
  });
});

describe("a checkpoint", () => {
  test("stays valid after later pushes", async () => {
    const { checkpointId } = await syncChanges(0, [record]);
    await syncChanges(1, [laterEdit]);

    const { body } = await client.post("/sync", { cursor: 2, checkpointId, changes: [] });

    expect(body).toMatchObject({ isReset: false, changes: [] });
  });

  test("that the server lacks restarts the client at revision 0", async () => {
    await syncChanges(0, [record]);

    const request = { cursor: 7, checkpointId: randomUUID(), changes: [] };
    const { body } = await client.post("/sync", request);

    expect(body).toMatchObject({ isReset: true, cursor: 1, changes: [record] });
  });
});

describe("paging", () => {
  const fullPage = createTestTranslations(200);

  test("returns 200 records a page, in revision order", async () => {
    await syncChanges(0, fullPage);
    await syncChanges(200, [record]);

    expect(await syncChanges(0)).toMatchObject({ cursor: 200, changes: fullPage, hasMore: true });
    expect(await syncChanges(200)).toMatchObject({
      cursor: 201,
      changes: [record],
      hasMore: false,
    });
  });

  test("reports no more after a full last page", async () => {
    expect((await syncChanges(0, fullPage)).hasMore).toBe(false);
  });

  test("keeps the cursor when rejected changes fill the page", async () => {
    await syncChanges(0, fullPage);
    await syncChanges(200, [record]);

    const response = await syncChanges(200, fullPage);

    expect(response).toMatchObject({ cursor: 200, changes: fullPage, hasMore: true });
  });

  test("skips no record that is pushed while a client pulls", async () => {
    const records = createTestTranslations(60);
    const pushes = Promise.all(records.map((change) => syncChanges(0, [change])));

    const receivedIds: string[] = [];
    let cursor = 0;
    while (cursor < records.length) {
      const page = await syncChanges(cursor);
      receivedIds.push(...page.changes.map(({ id }) => id));
      cursor = page.cursor;
    }
    await pushes;

    expect(receivedIds.sort()).toEqual(records.map(({ id }) => id).sort());
  });
});
