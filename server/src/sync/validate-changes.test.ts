import { randomUUID } from "node:crypto";

import type { Flag, SyncResponse } from "@lehja/contract";
import fc from "fast-check";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import type { TestClient } from "../../../tests/support/test-client";
import { createTestTranslation, createTestTranslations } from "../../../tests/support/test-records";

const record = createTestTranslation({ pronunciation: "steshan kahaan hai?", note: "Delhi" });

let api: TestApi;
let client: TestClient;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  ({ client } = await createTestAccount(api, { plan: "pro_monthly" }));
});
afterAll(() => api.close());

function sendChanges(changes: unknown[], cursor = 0) {
  return client.post<SyncResponse>("/sync", { cursor, changes });
}

test.each([
  ["an id that is not a UUID", { id: "row-7" }],
  ["an unknown mode", { mode: "poetry" }],
  ["an empty source", { sourceText: " \u0000 " }],
  ["a source over the limit", { sourceText: "a".repeat(2001) }],
  ["an impossible date", { updatedAt: "2026-02-30T10:00:00.000Z" }],
  ["a malformed deletedAt", { deletedAt: "yesterday" }],
])("reports a record with %s, and stores the others", async (_description, fields) => {
  const invalidRecord = { ...createTestTranslation(), ...fields };

  const { body } = await sendChanges([invalidRecord, record]);

  expect(body).toMatchObject({ changes: [record], invalidIds: [invalidRecord.id] });
});

test("skips changes without an id, and stores the others", async () => {
  const { body } = await sendChanges([null, "text", { id: 7 }, record]);

  expect(body).toMatchObject({ changes: [record], invalidIds: [] });
});

test("drops the fields that only the phone uses", async () => {
  const localRecord = { ...record, userId: randomUUID(), syncState: "pending", deletedAt: null };

  expect((await sendChanges([localRecord])).body.changes).toEqual([record]);
});

test("removes NUL and lone surrogates, which PostgreSQL cannot store", async () => {
  const flags = [{ kind: "dish", span: "d\ud800al", message: "Lentils\u0000" }];

  const { body } = await sendChanges([{ ...record, note: "De\u0000lhi\udc00", flags }]);

  expect(body.changes).toEqual([
    { ...record, flags: [{ kind: "dish", span: "dal", message: "Lentils" }] },
  ]);
});

test("answers 200 whatever value one field of a record holds", async () => {
  const fieldName = fc.constantFrom(...Object.keys(record), "deletedAt");
  const fieldValue = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: fc.constantFrom("a", "\u0000", "\ud800", "\udc00", "\\", '"') }),
    fc.constantFrom("0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999Z"),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fieldName, fieldValue)), async (fields) => {
      const changes = fields.map(([name, value]) => createTestTranslation({ [name]: value }));

      expect((await sendChanges(changes)).status).toBe(200);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("refuses a request of 201 changes", async () => {
  const response = await sendChanges(createTestTranslations(201));

  expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
});

test.each([-1, 1.5, 2 ** 63])("refuses the cursor %d", async (cursor) => {
  expect((await sendChanges([], cursor)).status).toBe(400);
});

test("accepts 200 records whose every field is at its limit", async () => {
  const emptyFlag: Flag = { kind: "critical", span: "", message: "", category: "number_mismatch" };
  const maximalRecord = createTestTranslation({
    sourceText: "🙏".repeat(2000),
    targetText: "🙏".repeat(12_000),
    pronunciation: "🙏".repeat(12_000),
    note: "🙏".repeat(500),
    flags: [...Array<Flag>(299).fill(emptyFlag), { ...emptyFlag, span: "🙏".repeat(20_000) }],
  });
  const records = Array.from({ length: 200 }, () => ({ ...maximalRecord, id: randomUUID() }));

  // At cursor 199, the response holds the last record only.
  const { body } = await sendChanges(records, 199);

  expect(body).toMatchObject({ cursor: 200, invalidIds: [] });
});
