import type { SyncRequest } from "@lehja/contract";
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";

import { findExplanation, saveExplanation } from "@/src/lib/data/explanations";
import { getSyncSummary } from "@/src/lib/data/sync-state";
import {
  deleteTranslation,
  insertTranslation,
  restoreTranslation,
  updateTranslation,
} from "@/src/lib/data/translations";
import { createServerBackup } from "@/tests/support/server-backup";
import { createTestAccount } from "@/tests/support/test-accounts";
import { startTestApi, type TestApi } from "@/tests/support/test-api";
import { createSyncDevice, type SyncDevice } from "@/tests/support/test-device";
import { createTestTranslation, createTestTranslations } from "@/tests/support/test-records";

const record = createTestTranslation();

let api: TestApi;
let phone: SyncDevice;
let tablet: SyncDevice;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  const account = await createTestAccount(api, { plan: "lifetime" });
  phone = await createSyncDevice(account);
  tablet = await createSyncDevice(account);
  await phone.saveTranslations([record]);
});
afterAll(() => api.close());

async function syncDevicesInOrder(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.runSync();
  }
}

function editNote({ database, ownerId }: SyncDevice, note: string, time = new Date()) {
  return updateTranslation(database, ownerId, record.id, { note }, time);
}

test("delivers every field of a record", async () => {
  const fullRecord = createTestTranslation({
    sourceText: 'Rice\n\n"2.5 ml" \\u0000 \'; 🙏',
    targetText: "007",
    pronunciation: "null",
    note: '{"a": 1}',
    starred: true,
    flags: [{ kind: "critical", span: "2.5 ml", message: "Dose", category: "dosage" }],
  });
  await phone.saveTranslations([fullRecord]);

  await syncDevicesInOrder(phone, tablet);

  expect(await tablet.listAll()).toContainEqual(fullRecord);
});

test("moves several pages in one sync", async () => {
  await phone.saveTranslations(createTestTranslations(450));

  await syncDevicesInOrder(phone, tablet);

  expect(await tablet.listAll()).toHaveLength(451);
});

test("pushes long texts in smaller pages", async () => {
  const targetText = "क".repeat(12_000);
  await tablet.saveTranslations(createTestTranslations(20).map((row) => ({ ...row, targetText })));
  const sendRequest = vi.fn(tablet.sendRequest);

  await tablet.runSync({ sendRequest });

  expect(sendRequest.mock.calls.map(([{ changes }]) => changes.length)).toEqual([16, 4]);
});

test("keeps an invalid record on the phone, and syncs the rest", async () => {
  await phone.saveTranslations([createTestTranslation({ sourceText: "a".repeat(2001) })]);

  await syncDevicesInOrder(phone, tablet);

  expect(await tablet.listAll()).toMatchObject([record]);
  expect(await getSyncSummary(phone.database, phone)).toMatchObject({
    pendingCount: 0,
    refusedCount: 1,
  });
});

test("does not upload the records of another account on the same phone", async () => {
  await insertTranslation(phone.database, "other user", createTestTranslation());

  await syncDevicesInOrder(phone, tablet);

  expect(await tablet.listAll()).toMatchObject([record]);
});

test("does not restore a record that left no tombstone", async () => {
  await restoreTranslation(tablet.database, tablet.ownerId, record, new Date());

  expect(await tablet.listAll()).toEqual([]);
});

test("reports no change when the server returns only what the phone pushed", async () => {
  const onTranslationsChanged = vi.fn();

  await phone.runSync({ onTranslationsChanged });

  expect(onTranslationsChanged).not.toHaveBeenCalled();
});

test("discards a response that arrives after the abort", async () => {
  await phone.runSync();
  const controller = new AbortController();
  function sendRequest(request: SyncRequest) {
    controller.abort();
    return tablet.sendRequest(request);
  }

  await tablet.runSync({ sendRequest, signal: controller.signal });

  expect(await tablet.listAll()).toEqual([]);
});

test("sends nothing after the abort", async () => {
  const sendRequest = vi.fn(phone.sendRequest);

  await phone.runSync({ sendRequest, signal: AbortSignal.abort() });

  expect(sendRequest).not.toHaveBeenCalled();
});

describe("with a record on both devices", () => {
  beforeEach(() => syncDevicesInOrder(phone, tablet));

  test("an idle sync sends one request and reports no change", async () => {
    const options = { sendRequest: vi.fn(tablet.sendRequest), onTranslationsChanged: vi.fn() };

    await tablet.runSync(options);

    expect(options.sendRequest).toHaveBeenCalledOnce();
    expect(options.onTranslationsChanged).not.toHaveBeenCalled();
  });

  test("an edit wins over the version that it saw, even with a clock a year behind", async () => {
    await editNote(tablet, "Platform 4", new Date("2025-03-01"));

    await syncDevicesInOrder(tablet, phone);

    expect(await phone.listAll()).toMatchObject([
      { note: "Platform 4", updatedAt: "2026-03-01T10:00:00.001Z" },
    ]);
  });

  test("the first of two simultaneous edits to reach the server wins", async () => {
    const time = new Date();
    await editNote(phone, "from the phone", time);
    await editNote(tablet, "from the tablet", time);

    await syncDevicesInOrder(tablet, phone);

    expect(await phone.listAll()).toMatchObject([{ note: "from the tablet" }]);
  });

  test("a restored record wins over its deletion, even with a clock a year behind", async () => {
    await deleteTranslation(phone.database, phone.ownerId, record.id, new Date());
    await syncDevicesInOrder(phone, tablet);
    await restoreTranslation(tablet.database, tablet.ownerId, record, new Date("2025-03-01"));

    await syncDevicesInOrder(tablet, phone);

    expect(await phone.listAll()).toMatchObject([{ id: record.id }]);
  });

  test("a pulled edit keeps the stored explanation", async () => {
    const explanation = { rationale: "Polite form", alternatives: [], culturalNotes: [] };
    const key = { ownerId: phone.ownerId, translationId: record.id, homeLang: "en" };
    await saveExplanation(phone.database, key, explanation);
    await editNote(tablet, "Platform 4");

    await syncDevicesInOrder(tablet, phone);

    expect(await findExplanation(phone.database, key)).toEqual(explanation);
  });
});

describe("after the restore of an older server backup", () => {
  let restoreBackup: () => Promise<void>;

  beforeEach(async () => {
    await syncDevicesInOrder(phone, tablet);
    restoreBackup = await createServerBackup(api.dependencies.database, phone.ownerId);
  });

  test("a phone uploads the record that the server lost", async () => {
    await phone.saveTranslations(createTestTranslations(1));
    await phone.runSync();
    await restoreBackup();

    await syncDevicesInOrder(phone, tablet);

    expect(await tablet.listAll()).toHaveLength(2);
  });

  test("a phone repeats the deletion that the server lost", async () => {
    await deleteTranslation(phone.database, phone.ownerId, record.id, new Date());
    await phone.runSync();
    await restoreBackup();

    await syncDevicesInOrder(phone, tablet);

    expect(await tablet.listAll()).toEqual([]);
  });

  test("nothing is lost when another device has already pushed past the phone's cursor", async () => {
    await phone.saveTranslations(createTestTranslations(2));
    await phone.runSync();
    await restoreBackup();
    await tablet.saveTranslations(createTestTranslations(5));

    await syncDevicesInOrder(tablet, phone, tablet);

    expect(await phone.listAll()).toHaveLength(8);
    expect(await tablet.listAll()).toHaveLength(8);
  });
});
