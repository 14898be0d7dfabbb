import type { Account, Tokens } from "@lehja/contract";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { createTestAccount, createTestEmail } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import { signInCodes } from "../db/schema/sessions";
import { usageRecords } from "../db/schema/usage";

let api: TestApi;
let email: string;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(() => {
  api.clock.time = new Date("2026-03-01T10:00:00Z");
  email = createTestEmail();
});
afterAll(() => api.close());

/** Returns the code that the server mailed. */
async function requestCode(address = email) {
  await createTestClient(api).post("/auth/code", { email: address });
  return api.sentCodes.at(-1)!.code;
}

function verifyCode(code: string, address = email, client = createTestClient(api)) {
  return client.post<Tokens & { code?: string }>("/auth/verify", { email: address, code });
}

function verifyCodeConcurrently(code: string, requestCount: number) {
  return Promise.all(Array.from({ length: requestCount }, () => verifyCode(code)));
}

function getWrongCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

async function getAccount({ sessionToken }: Tokens) {
  return (await createTestClient(api, { sessionToken }).get<Account>("/me")).body;
}

describe("requesting a code", () => {
  test("mails a code of six digits", async () => {
    expect(await requestCode()).toMatch(/^[0-9]{6}$/);
  });

  test("answers the same whether or not the account exists", async () => {
    const account = await createTestAccount(api, { plan: "free" });
    const client = createTestClient(api);

    const knownResponse = await client.post("/auth/code", { email: account.email });
    const unknownResponse = await client.post("/auth/code", { email });

    expect(knownResponse).toEqual({ status: 204, body: {} });
    expect(unknownResponse).toEqual({ status: 204, body: {} });
  });

  test("stores neither the code nor the address", async () => {
    const code = await requestCode();

    const rows = JSON.stringify(await api.dependencies.database.select().from(signInCodes));

    expect(rows).toContain("codeHash");
    expect(rows).not.toContain(code);
    expect(rows).not.toContain(email);
  });

  test("ignores an invalid session token", async () => {
    const client = createTestClient(api, { sessionToken: "revoked" });

    expect((await client.post("/auth/code", { email })).status).toBe(204);
  });
});

describe("verifying a code", () => {
  test("creates a Free account on the first sign-in", async () => {
    const { body: tokens } = await verifyCode(await requestCode());

    expect(await getAccount(tokens)).toMatchObject({
      user: { email },
      entitlement: { plan: "free" },
    });
  });

  test("opens the same account whatever the case and padding of the address", async () => {
    const { userId } = await createTestAccount(api, { plan: "free", email: "user@example.com" });
    const code = await requestCode(" User@Example.COM ");

    const { body: tokens } = await verifyCode(code, "USER@example.com");

    expect((await getAccount(tokens)).user?.id).toBe(userId);
  });

  test("accepts a code pasted with a space", async () => {
    const code = await requestCode();

    expect((await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  test.each(["०१२३४५६७८९", "௦௧௨௩௪௫௬௭௮௯"])("accepts a code typed in %s", async (digits) => {
    const code = (await requestCode()).replace(/./g, (digit) => digits[Number(digit)]!);

    expect((await verifyCode(code)).status).toBe(200);
  });

  test("moves the guest's usage of the day to the account", async () => {
    const guest = createTestClient(api);
    await api.dependencies.database
      .insert(usageRecords)
      .values({ deviceId: guest.deviceId, date: "2026-03-01", createdAt: api.clock.time! });

    const { body: tokens } = await verifyCode(await requestCode(), email, guest);

    expect((await getAccount(tokens)).left).toBe(19);
  });

  test("refuses a wrong code", async () => {
    const response = await verifyCode(getWrongCode(await requestCode()));

    expect(response).toMatchObject({ status: 400, body: { code: "code_invalid" } });
  });

  test("refuses the code of another address", async () => {
    const code = await requestCode(createTestEmail());

    expect((await verifyCode(code)).body.code).toBe("code_expired");
  });

  test("refuses a code that was used", async () => {
    const code = await requestCode();
    await verifyCode(code);

    expect((await verifyCode(code)).body.code).toBe("code_expired");
  });

  test("accepts one of 20 concurrent uses of a code", async () => {
    const responses = await verifyCodeConcurrently(await requestCode(), 20);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test("refuses a code that a resend replaced", async () => {
    const firstCode = await requestCode();
    await requestCode();

    expect((await verifyCode(firstCode)).body.code).toBe("code_invalid");
  });

  test("refuses a replaced code after its replacement was used", async () => {
    const firstCode = await requestCode();
    await verifyCode(await requestCode());

    expect((await verifyCode(firstCode)).body.code).toBe("code_expired");
  });

  test("accepts a code until 10 minutes have passed", async () => {
    const code = await requestCode();
    api.clock.time = new Date("2026-03-01T10:09:59.999Z");

    expect((await verifyCode(code)).status).toBe(200);
  });

  test("refuses a code after 10 minutes", async () => {
    const code = await requestCode();
    api.clock.time = new Date("2026-03-01T10:10:00Z");

    expect((await verifyCode(code)).body.code).toBe("code_expired");
  });
});

describe("the attempt limit", () => {
  test("accepts the right code on the fifth attempt", async () => {
    const code = await requestCode();
    await verifyCodeConcurrently(getWrongCode(code), 4);

    expect((await verifyCode(code)).status).toBe(200);
  });

  test("refuses the right code on the sixth attempt", async () => {
    const code = await requestCode();
    await verifyCodeConcurrently(getWrongCode(code), 5);

    expect((await verifyCode(code)).body.code).toBe("code_expired");
  });

  test("evaluates 5 of 200 concurrent wrong guesses", async () => {
    const responses = await verifyCodeConcurrently(getWrongCode(await requestCode()), 200);

    expect(responses.filter(({ body }) => body.code === "code_invalid")).toHaveLength(5);
    expect(responses.filter(({ body }) => body.code === "code_expired")).toHaveLength(195);
  });

  test("does not count a code of the wrong length", async () => {
    const code = await requestCode();
    await verifyCodeConcurrently("12345", 5);

    expect((await verifyCode(code)).status).toBe(200);
  });

  test("starts again with a new code", async () => {
    await verifyCodeConcurrently(getWrongCode(await requestCode()), 5);

    expect((await verifyCode(await requestCode())).status).toBe(200);
  });
});
