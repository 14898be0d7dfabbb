import assert from "node:assert";

import { syncResponseSchema, type SyncRequest, type Translation } from "@lehja/contract";

import { openDatabase } from "../../src/lib/data/open-database";
import { upsertRows } from "../../src/lib/data/record-writes";
import { syncRecords, type SyncOptions } from "../../src/lib/data/sync-client";
import { listTranslations, type ListFilter } from "../../src/lib/data/translation-lists";
import { toRow } from "../../src/lib/data/translation-rows";
import { createSqliteConnection } from "./sqlite-connection";
import type { TestClient } from "./test-client";

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** Returns the app's data layer over an empty database, as the user `ownerId` sees it. */
export async function createTestDevice(ownerId = "owner", connection = createSqliteConnection()) {
  const database = await openDatabase(connection);
  const scope = { ownerId, hiddenIds: [] };

  return {
    database,
    ownerId,
    scope,
    async saveTranslations(translations: Translation[]) {
      const rows = translations.map((translation) => toRow(ownerId, translation, "pending"));
      await upsertRows(database, "translations", rows);
    },
    listAll: (filter: Partial<ListFilter> = {}) =>
      listTranslations(
        database,
        scope,
        { listName: "history", query: "", ...filter },
        { limit: 1_000_000 },
      ),
  };
}

/** Returns a device that runs the app's sync client against the API, as the user of `client`. */
export async function createSyncDevice(
  { userId, client }: { userId: string; client: TestClient },
  connection = createSqliteConnection(),
) {
  const device = await createTestDevice(userId, connection);

  async function sendRequest(request: SyncRequest) {
    const { status, body } = await client.post("/sync", request);
    assert.equal(status, 200);
    return syncResponseSchema.parse(body);
  }

  return {
    ...device,
    sendRequest,
    runSync: (options: Partial<SyncOptions> = {}) =>
      syncRecords({ database: device.database, ownerId: userId, sendRequest, ...options }),
  };
}
