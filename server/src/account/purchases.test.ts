import type { Account } from "@lehja/contract";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { createFakePurchase, createFakeReceipt, type FakePurchase } from "../../../dev/fakeReceipt";
import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import type { TestClient } from "../../../tests/support/test-client";

const CURRENT_TIME = new Date("2026-03-01T10:00:00Z");

let api: TestApi;
let client: TestClient;
let otherClient: TestClient;

beforeAll(async () => {
  api = await startTestApi();
  api.clock.time = CURRENT_TIME;
});
beforeEach(async () => {
  client = (await createTestAccount(api, { plan: "free" })).client;
  otherClient = (await createTestAccount(api, { plan: "free" })).client;
});
afterAll(() => api.close());

function sendReceipt(purchase: FakePurchase, sender = client) {
  const receipt = createFakeReceipt(purchase);
  return sender.post<Account>("/purchases", { productId: purchase.productId, receipt });
}

test.each([
  ["monthly", "pro_monthly", "2026-03-31T10:00:00.000Z", "subscription"],
  ["yearly", "pro_yearly", "2027-03-01T10:00:00.000Z", "subscription"],
  ["lifetime", "lifetime", null, "one_time"],
] as const)(
  "unlocks Pro with the %s product",
  async (productId, plan, currentPeriodEnd, source) => {
    const { body } = await sendReceipt(createFakePurchase(productId, CURRENT_TIME));

    expect(body).toMatchObject({
      entitlement: { plan, status: "active", currentPeriodEnd, source },
      left: null,
    });
  },
);

test("keeps Pro for the paid period when the renewal is cancelled", async () => {
  const purchase = createFakePurchase("monthly", CURRENT_TIME);
  await sendReceipt(purchase);

  await sendReceipt({ ...purchase, isRenewalCancelled: true });

  const { body } = await client.get("/me");
  expect(body).toMatchObject({ entitlement: { status: "cancelled" }, left: null });
});

test("reports a restored subscription whose period has ended as expired", async () => {
  const { body } = await sendReceipt(createFakePurchase("monthly", new Date("2026-01-01")));

  expect(body).toMatchObject({ entitlement: { status: "expired" }, left: 20 });
});

test.each([
  ["monthly", "yearly", "pro_yearly"],
  ["yearly", "lifetime", "lifetime"],
  ["yearly", "monthly", "pro_yearly"],
  ["lifetime", "yearly", "lifetime"],
] as const)("after %s and then %s, the plan is %s", async (firstId, secondId, expectedPlan) => {
  await sendReceipt(createFakePurchase(firstId, CURRENT_TIME));

  const { body } = await sendReceipt(createFakePurchase(secondId, CURRENT_TIME));

  expect(body.entitlement.plan).toBe(expectedPlan);
});

test("keeps the current period when an older purchase is restored", async () => {
  await sendReceipt(createFakePurchase("monthly", CURRENT_TIME));

  const { body } = await sendReceipt(createFakePurchase("yearly", new Date("2025-03-02")));

  expect(body.entitlement.currentPeriodEnd).toBe("2026-03-31T10:00:00.000Z");
});

test("refuses a receipt that is for another product", async () => {
  const receipt = createFakeReceipt(createFakePurchase("monthly", CURRENT_TIME));

  const response = await client.post("/purchases", { productId: "lifetime", receipt });

  expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
});

test("refuses a receipt that another account has used", async () => {
  const purchase = createFakePurchase("lifetime");
  await sendReceipt(purchase);

  const response = await sendReceipt(purchase, otherClient);

  expect(response).toMatchObject({ status: 409, body: { code: "subscription_active" } });
  expect((await otherClient.get<Account>("/me")).body.entitlement.plan).toBe("free");
});

test("keeps a receipt with its account after an upgrade", async () => {
  const purchase = createFakePurchase("monthly", CURRENT_TIME);
  await sendReceipt(purchase);
  await sendReceipt(createFakePurchase("lifetime"));

  expect((await sendReceipt(purchase, otherClient)).status).toBe(409);
});

test("unlocks one of two accounts that send a receipt concurrently", async () => {
  const purchase = createFakePurchase("lifetime");

  const responses = await Promise.all([sendReceipt(purchase), sendReceipt(purchase, otherClient)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("restores a purchase on a new account after its first account is deleted", async () => {
  const purchase = createFakePurchase("lifetime");
  await sendReceipt(purchase);
  await client.sendRequest("DELETE", "/me");

  expect((await sendReceipt(purchase, otherClient)).body.entitlement.plan).toBe("lifetime");
});
