import { randomUUID } from "node:crypto";

import { afterAll, expect, test } from "vitest";

import { createTestDatabase } from "../../../tests/support/test-database";
import { connectDatabase } from "../db/connection";
import { createLogger } from "../logger";
import { createReservationStore } from "./reservation-store";

const RESERVATION = {
  createdAt: new Date("2030-03-01T12:00:00Z"),
  expiresAt: new Date("2030-03-01T12:01:00Z"),
  idempotencyKey: undefined,
  requestHash: undefined,
};

const testDatabase = await createTestDatabase();
const database = await connectDatabase(testDatabase.url, createLogger());
afterAll(async () => {
  await database.$client.end();
  await testDatabase.drop();
});

test("concurrent batches that list ten owners in opposite orders reserve 20 records for each", async () => {
  const store = createReservationStore(database);
  const owners = Array.from({ length: 10 }, () => ({ deviceId: randomUUID(), userId: null }));
  const requests = Array.from({ length: 30 }, () => [...owners, ...owners.toReversed()]).flat();

  const results = await Promise.all(
    requests.map((owner) => store.reserveRecord(owner, RESERVATION)),
  );

  const reservedRequests = requests.filter((_, index) => results[index]?.reservedId !== null);
  const counts = owners.map((owner) => reservedRequests.filter((other) => other === owner).length);
  expect(counts).toEqual([20, 20, 20, 20, 20, 20, 20, 20, 20, 20]);
});
