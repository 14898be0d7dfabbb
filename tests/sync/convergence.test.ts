import type { SyncRequest } from "@lehja/contract";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { getSyncSummary } from "@/src/lib/data/sync-state";
import { deleteTranslation, updateTranslation } from "@/src/lib/data/translations";
import { createServerBackup } from "@/tests/support/server-backup";
import { createTestAccount } from "@/tests/support/test-accounts";
import { startTestApi, type TestApi } from "@/tests/support/test-api";
import { createSyncDevice, type SyncDevice } from "@/tests/support/test-device";
import { createTestTranslation } from "@/tests/support/test-records";

const START_TIME = Date.parse("2026-03-01T10:00:00.000Z");
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const NETWORK_ERROR = new Error("the network dropped the message");

// Equal clocks produce ties.
const clockOffset = fc.oneof(fc.constantFrom(0, YEAR_MS), fc.integer({ min: 0, max: YEAR_MS }));
const deviceIndex = fc.constantFrom(0, 1, 2);
const write = fc.record({
  kind: fc.constantFrom("create", "edit", "edit", "delete"),
  recordIndex: fc.nat(2),
});
const writeStep = fc.record({ type: fc.constant("write"), deviceIndex, write });
const syncStep = fc.record({
  type: fc.constant("sync"),
  deviceIndexes: fc.uniqueArray(deviceIndex, { minLength: 1, maxLength: 3 }),
  fault: fc.constantFrom("none", "none", "lostRequest", "lostResponse"),
  writeInFlight: fc.option(write, { freq: 2 }),
});
const operatorStep = fc.record({ type: fc.constantFrom("backup", "restore") });

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = Generated<typeof writeStep | typeof syncStep | typeof operatorStep>;

/** One write to a record. Each has its own `note`, which is null for a deletion. */
type Version = { id: string; time: number; note: string | null };
type Phone = SyncDevice & { clockTime: number; versions: Version[] };

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.close());

async function applyWrite(phone: Phone, { kind, recordIndex }: Generated<typeof write>) {
  const { database, ownerId, clockTime, versions } = phone;
  const now = new Date(clockTime);
  const records = await phone.listAll();
  const record = records.at(-1 - (recordIndex % records.length));
  const note = `version ${versions.length}`;

  if (kind === "create" || !record) {
    const createdAt = now.toISOString();
    // Ids break ties in the list's order, so random ones would make a seed unrepeatable.
    const id = `00000000-0000-4000-8000-${String(versions.length).padStart(12, "0")}`;
    versions.push({ id, time: clockTime, note });
    await phone.saveTranslations([
      createTestTranslation({ id, note, createdAt, updatedAt: createdAt }),
    ]);
    return;
  }
  const time = Math.max(clockTime, Date.parse(record.updatedAt) + 1);
  versions.push({ id: record.id, time, note: kind === "edit" ? note : null });
  await (kind === "edit"
    ? updateTranslation(database, ownerId, record.id, { note }, now)
    : deleteTranslation(database, ownerId, record.id, now));
}

async function syncWithFault(phone: Phone, { fault, writeInFlight }: Generated<typeof syncStep>) {
  const pendingWrites = writeInFlight ? [writeInFlight] : [];
  async function sendRequest(request: SyncRequest) {
    const response = fault === "lostRequest" ? null : await phone.sendRequest(request);
    for (const pendingWrite of pendingWrites.splice(0)) {
      await applyWrite(phone, pendingWrite);
    }
    if (response === null || fault === "lostResponse") {
      throw NETWORK_ERROR;
    }
    return response;
  }
  await phone.runSync({ sendRequest }).catch((error) => expect(error).toBe(NETWORK_ERROR));
}

/** Runs `steps` on three phones of a new account, then lets each of them sync twice without faults. */
async function runScenario(clockOffsets: number[], steps: Step[]) {
  const account = await createTestAccount(api, { plan: "lifetime" });
  const versions: Version[] = [];
  const phones: Phone[] = [];
  for (const offset of clockOffsets) {
    phones.push({ ...(await createSyncDevice(account)), clockTime: START_TIME + offset, versions });
  }
  let restoreBackup = await createServerBackup(api.dependencies.database, account.userId);

  for (const step of steps) {
    phones.forEach((phone) => (phone.clockTime += 1));
    if (step.type === "write") {
      await applyWrite(phones[step.deviceIndex]!, step.write);
    } else if (step.type === "sync") {
      await Promise.all(step.deviceIndexes.map((index) => syncWithFault(phones[index]!, step)));
    } else if (step.type === "backup") {
      restoreBackup = await createServerBackup(api.dependencies.database, account.userId);
    } else {
      await restoreBackup();
    }
  }

  const newPhone = await createSyncDevice(account);
  for (const phone of [...phones, ...phones, newPhone]) {
    await phone.runSync();
  }
  return { phones, versions, serverRecords: await newPhone.listAll() };
}

async function expectConvergence(clockOffsets: number[], steps: Step[]) {
  const { phones, versions, serverRecords } = await runScenario(clockOffsets, steps);

  for (const phone of phones) {
    expect(await phone.listAll()).toEqual(serverRecords);
    expect(await getSyncSummary(phone.database, phone)).toMatchObject({ pendingCount: 0 });
  }
  for (const id of new Set(versions.map((version) => version.id))) {
    const recordVersions = versions.filter((version) => version.id === id);
    const latestTime = Math.max(...recordVersions.map(({ time }) => time));
    const note = serverRecords.find((record) => record.id === id)?.note ?? null;
    expect(recordVersions).toContainEqual({ id, time: latestTime, note });
  }
}

test.each([
  ["lost messages and edits in flight", fc.oneof(writeStep, syncStep)],
  ["restored server backups as well", fc.oneof(writeStep, syncStep, syncStep, operatorStep)],
])("three phones end with the latest write of every record, despite %s", async (_faults, step) => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(clockOffset, clockOffset, clockOffset),
      fc.array<Step>(step, { maxLength: 30, size: "max" }),
      expectConvergence,
    ),
    { seed: 1, numRuns: 30 },
  );
});
