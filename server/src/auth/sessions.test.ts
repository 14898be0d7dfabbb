import type { Tokens } from "@lehja/contract";
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";

import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import { tokenPairs } from "../db/schema/sessions";

const UNAUTHORIZED_RESPONSE = { status: 401, body: { code: "unauthorized" } };

let api: TestApi;
let email: string;
let tokens: Tokens;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  api.clock.time = new Date("2026-01-01T10:00:00Z");
  ({ email, tokens } = await createTestAccount(api, { plan: "free" }));
});
afterAll(() => api.close());

function getAccount({ sessionToken }: Tokens) {
  return createTestClient(api, { sessionToken }).get("/me");
}

function refreshTokens({ sessionToken, refreshToken }: Tokens) {
  return createTestClient(api, { sessionToken }).post<Tokens>("/auth/refresh", { refreshToken });
}

function signOut({ sessionToken }: Tokens) {
  return createTestClient(api, { sessionToken }).post("/auth/sign-out");
}

describe("a session token", () => {
  test("identifies the user for an hour", async () => {
    api.clock.time = new Date("2026-01-01T10:59:59.999Z");

    expect((await getAccount(tokens)).body).toMatchObject({ user: { email } });
  });

  test("is refused, and not treated as a guest, after an hour", async () => {
    api.clock.time = new Date("2026-01-01T11:00:00Z");

    expect(await getAccount(tokens)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test.each(["Bearer unknown", "Bearer", "Basic YTpi", ""])("is refused as %j", async (value) => {
    const options = { headers: { Authorization: value } };

    const response = await createTestClient(api).sendRequest("GET", "/me", undefined, options);

    expect(response).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test("is not interchangeable with the refresh token", async () => {
    const swappedTokens = { sessionToken: tokens.refreshToken, refreshToken: tokens.sessionToken };

    expect(await getAccount(swappedTokens)).toMatchObject(UNAUTHORIZED_RESPONSE);
    expect(await refreshTokens(swappedTokens)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test("is stored only as a hash, like the refresh token", async () => {
    const rows = JSON.stringify(await api.dependencies.database.select().from(tokenPairs));

    expect(rows).toContain("sessionTokenHash");
    expect(rows).not.toContain(tokens.sessionToken);
    expect(rows).not.toContain(tokens.refreshToken);
  });

  test("yields the user and the plan in one query", async () => {
    const query = vi.spyOn(api.dependencies.database.$client, "query");
    onTestFinished(() => query.mockRestore());

    const response = await createTestClient(api, tokens).post("/sync", { cursor: 0, changes: [] });

    expect(response.body.code).toBe("pro_required");
    expect(query).toHaveBeenCalledOnce();
  });
});

describe("a refresh", () => {
  test("replaces an expired session token", async () => {
    api.clock.time = new Date("2026-01-02T10:00:00Z");

    const { body: newTokens } = await refreshTokens(tokens);

    expect((await getAccount(newTokens)).body).toMatchObject({ user: { email } });
  });

  test("leaves the previous session token valid for requests in flight", async () => {
    await refreshTokens(tokens);

    expect((await getAccount(tokens)).status).toBe(200);
  });

  test("can be repeated after its response is lost", async () => {
    await refreshTokens(tokens);

    const { body: newTokens } = await refreshTokens(tokens);

    expect((await getAccount(newTokens)).status).toBe(200);
  });

  test("stays valid when a delayed duplicate of the request arrives", async () => {
    const { body: newTokens } = await refreshTokens(tokens);
    await refreshTokens(tokens);

    expect((await refreshTokens(newTokens)).status).toBe(200);
  });

  test("gives working tokens to each of several concurrent requests", async () => {
    const refreshes = await Promise.all([tokens, tokens, tokens].map(refreshTokens));

    const responses = await Promise.all(refreshes.map(({ body }) => getAccount(body)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test("revokes the previous refresh token when its successor is used", async () => {
    const { body: newTokens } = await refreshTokens(tokens);
    await refreshTokens(newTokens);

    expect(await refreshTokens(tokens)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test("revokes the tokens of a lost response when their replacement is used", async () => {
    const { body: lostTokens } = await refreshTokens(tokens);
    const { body: newTokens } = await refreshTokens(tokens);
    await refreshTokens(newTokens);

    expect(await refreshTokens(lostTokens)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test("is refused after 180 idle days", async () => {
    api.clock.time = new Date("2026-06-30T10:00:00Z");

    expect(await refreshTokens(tokens)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test("extends the session", async () => {
    api.clock.time = new Date("2026-06-30T09:59:59.999Z");
    const { body: newTokens } = await refreshTokens(tokens);
    api.clock.time = new Date("2026-12-01T10:00:00Z");

    expect((await refreshTokens(newTokens)).status).toBe(200);
  });
});

describe("a sign-out", () => {
  test("revokes the session token", async () => {
    await signOut(tokens);

    expect(await getAccount(tokens)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test("revokes the current and the previous refresh token", async () => {
    const { body: newTokens } = await refreshTokens(tokens);

    await signOut(newTokens);

    expect(await refreshTokens(newTokens)).toMatchObject(UNAUTHORIZED_RESPONSE);
    expect(await refreshTokens(tokens)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test("accepts an expired session token", async () => {
    api.clock.time = new Date("2026-01-02T10:00:00Z");

    await signOut(tokens);

    expect(await refreshTokens(tokens)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test("leaves the user's other device signed in", async () => {
    const otherDevice = await createTestAccount(api, { plan: "free", email });

    await signOut(tokens);

    expect((await getAccount(otherDevice.tokens)).status).toBe(200);
  });

  test("can be repeated", async () => {
    await signOut(tokens);

    expect((await signOut(tokens)).status).toBe(204);
  });
});
