import { execFile } from "node:child_process";
import { join } from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { createTestAccount } from "../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../tests/support/test-api";

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.close());

/** Runs the command with DATABASE_URL as its only setting. */
function runGrantPlan(args: string[], databaseUrl = api.dependencies.config.DATABASE_URL) {
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      ["--import", "tsx", join(import.meta.dirname, "grant-plan.ts"), ...args],
      { env: { NODE_ENV: "production", DATABASE_URL: databaseUrl } },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test("grants a plan that does not renew", async () => {
  const { client } = await createTestAccount(api, { plan: "free", email: "asha@lehja.test" });

  const { exitCode, stdout } = await runGrantPlan(["Asha@Lehja.test", "pro_yearly"]);

  expect(exitCode).toBe(0);
  expect(stdout).toContain("asha@lehja.test is on pro_yearly until");
  expect((await client.get("/me")).body).toMatchObject({
    entitlement: { plan: "pro_yearly", status: "cancelled" },
    left: null,
  });
});

test("returns an account to Free", async () => {
  const { client, email } = await createTestAccount(api, { plan: "lifetime" });

  await runGrantPlan([email, "free"]);

  expect((await client.get("/me")).body).toMatchObject({ entitlement: { plan: "free" }, left: 20 });
});

test("fails for an address without an account", async () => {
  const { exitCode, stderr } = await runGrantPlan(["unknown@lehja.test", "lifetime"]);

  expect(exitCode).toBe(1);
  expect(stderr).toContain("No account has the email unknown@lehja.test.");
});

test("lists the plans when the plan is unknown", async () => {
  const { exitCode, stderr } = await runGrantPlan(["asha@lehja.test", "pro"]);

  expect(exitCode).toBe(1);
  expect(stderr).toContain("<email> <free|pro_monthly|pro_yearly|lifetime>");
});

test("names DATABASE_URL when it is missing", async () => {
  const { exitCode, stderr } = await runGrantPlan(["asha@lehja.test", "lifetime"], "");

  expect(exitCode).toBe(1);
  expect(stderr).toContain("DATABASE_URL is missing.");
});
