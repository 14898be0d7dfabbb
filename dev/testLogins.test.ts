import type { Tokens } from "@lehja/contract";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";

import { startTestApi, type TestApi } from "../tests/support/test-api";
import { createTestClient } from "../tests/support/test-client";
import { fakeMailer } from "./fakeMailer";
import { seedTestLogins } from "./testLogins";

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi({ dependencies: { mailer: fakeMailer } });
});
afterAll(() => api.close());

test.each([
  ["free@lehja.test", "free"],
  ["pro@lehja.test", "pro_yearly"],
])("signs %s in to the plan %s with the printed code", async (email, plan) => {
  const consoleLog = vi.spyOn(console, "log").mockReturnValue();
  onTestFinished(() => consoleLog.mockRestore());
  await seedTestLogins(api.dependencies.database);
  const guest = createTestClient(api);

  await guest.post("/auth/code", { email });
  const code = String(consoleLog.mock.lastCall).slice(-6);
  const { body: tokens } = await guest.post<Tokens>("/auth/verify", { email, code });

  const { body } = await createTestClient(api, tokens).get("/me");
  expect(body.entitlement).toMatchObject({ plan });
});
