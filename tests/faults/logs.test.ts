import { randomUUID } from "node:crypto";

import type { Tokens } from "@lehja/contract";
import { afterAll, afterEach, expect, onTestFinished, test, vi } from "vitest";

import { createTestAccount } from "../support/test-accounts";
import { startTestApi } from "../support/test-api";
import { createTestClient } from "../support/test-client";
import { createTestTranslation } from "../support/test-records";
import {
  ENDPOINTS,
  SAMPLE_EMAIL,
  SAMPLE_TEXT,
  SAMPLE_TRANSLATION,
  sendSampleRequest,
} from "./endpoints";

const api = await startTestApi();
const { database, mailer } = api.dependencies;
afterAll(() => api.close());
afterEach(() => {
  api.logLines.length = 0;
  vi.restoreAllMocks();
});

/** Omits the fields of every line whose digits could match a sign-in code by chance. */
function getLogText() {
  return api.logLines.join("").replaceAll(/"(time|pid|hostname)":[^,]+/g, "");
}

function findLoggedValues(values: string[]) {
  return values.filter((value) => getLogText().includes(value));
}

test("a request is logged as its route, status and duration alone", async () => {
  await createTestClient(api).get("/me?text=confidential");

  expect(JSON.parse(api.logLines.at(-1) ?? "")).toEqual({
    level: 30,
    time: expect.any(Number) as number,
    pid: process.pid,
    hostname: expect.any(String) as string,
    reqId: expect.any(String) as string,
    method: "GET",
    route: "/me",
    status: 200,
    durationMs: expect.any(Number) as number,
    msg: "request completed",
  });
});

test.each(ENDPOINTS)("$method $path logs no text, address, id or token", async (endpoint) => {
  const { client, email, userId, tokens } = await createTestAccount(api, { plan: "lifetime" });

  await sendSampleRequest(api, client, endpoint);

  expect(getLogText()).toContain(`"route":"${endpoint.path}"`);
  expect(findLoggedValues([SAMPLE_TEXT, SAMPLE_TRANSLATION, SAMPLE_EMAIL])).toEqual([]);
  expect(findLoggedValues([email, userId, client.deviceId, tokens.sessionToken])).toEqual([]);
});

test("a sign-in and a refresh log no code or token", async () => {
  const client = createTestClient(api);
  await client.post("/auth/code", { email: SAMPLE_EMAIL });
  const sentCode = api.sentCodes.at(-1)!;

  const { body: tokens } = await client.post<Tokens>("/auth/verify", sentCode);
  const { status } = await client.post("/auth/refresh", tokens);

  expect(status).toBe(200);
  expect(findLoggedValues([sentCode.code, tokens.sessionToken, tokens.refreshToken])).toEqual([]);
});

test("a failed statement is logged by its SQLSTATE, without the row", async () => {
  const { client } = await createTestAccount(api, { plan: "lifetime" });
  await database.execute(
    "alter table translations add constraint refuse_all check (false) not valid",
  );
  onTestFinished(async () => {
    await database.execute("alter table translations drop constraint refuse_all");
  });

  await client.post("/sync", {
    cursor: 0,
    changes: [createTestTranslation({ note: "confidential" })],
  });

  expect(findLoggedValues(['"code":"23514"', "confidential"])).toEqual(['"code":"23514"']);
});

test("a query parameter that looks like a stack frame is not logged", async () => {
  const secret = randomUUID();
  const error: unknown = await database.$client
    .query("select $1::uuid", [`Meet me\n    at ${secret}`])
    .catch((cause: unknown) => cause);

  api.dependencies.logger.error({ err: error }, "query failed");

  expect(findLoggedValues(['"code":"22P02"', secret])).toEqual(['"code":"22P02"']);
});

test("an SMTP error that quotes the message is logged without the address or the code", async () => {
  const sendSignInCode = vi
    .spyOn(mailer, "sendSignInCode")
    .mockImplementation((email, code) =>
      Promise.reject(new Error(`554 "${code}" to ${email} is spam`)),
    );

  await createTestClient(api).post("/auth/code", { email: "ravi@lehja.test" });

  expect(getLogText()).toContain("the SMTP server did not accept the message");
  expect(findLoggedValues(sendSignInCode.mock.calls.flat())).toEqual([]);
});

test.each([
  ["an unknown path", { path: "/confidential" }],
  ["a malformed path", { path: "/confidential%zz" }],
  ["malformed JSON", { path: "/translate", bytes: Buffer.from('{"text": confidential') }],
])("%s is refused without being quoted in the log", async (_, request) => {
  const { body } = await sendSampleRequest(api, createTestClient(api), {
    method: "POST",
    json: {},
    ...request,
  });

  expect(body?.code).toBeDefined();
  expect(getLogText()).not.toContain("confidential");
});
