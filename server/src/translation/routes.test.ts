import { MODES } from "@lehja/contract";
import { afterAll, beforeEach, describe, expect, test } from "vitest";

import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import { requestTranslation } from "../../../tests/support/test-translations";

const api = await startTestApi();
const { client: proClient } = await createTestAccount(api, { plan: "lifetime" });
afterAll(() => api.close());
beforeEach(() => api.model.reset());

test("translates a guest's text", async () => {
  expect(await requestTranslation(createTestClient(api))).toEqual({
    status: 200,
    body: {
      targetText: "स्टेशन कहाँ है?",
      detectedLang: "en",
      confidence: 1,
      flags: [],
      pronunciation: "steshan kahaan hai?",
      left: 19,
    },
  });
});

describe.each([
  ["a guest", createTestClient(api)],
  ["a Free user", (await createTestAccount(api, { plan: "free" })).client],
])("%s", (_, client) => {
  test.each(MODES.filter((mode) => mode !== "casual"))("is refused mode %s", async (mode) => {
    const response = await requestTranslation(client, { mode, plan: "lifetime", isPro: true });

    expect(response).toMatchObject({ status: 403, body: { code: "pro_required" } });
  });

  test("gets no explanation with a translation", async () => {
    const { status, body } = await requestTranslation(client, { includeExplanation: true });

    expect(status).toBe(200);
    expect(body).not.toHaveProperty("explanation");
  });

  test("is refused /explain", async () => {
    const response = await client.post("/explain", {
      sourceText: "Hello",
      sourceLang: "en",
      targetText: "नमस्ते",
      targetLang: "hi",
      mode: "casual",
    });

    expect(response).toMatchObject({ status: 403, body: { code: "pro_required" } });
  });

  test("may send 500 code points, after trimming", async () => {
    const text = ` ${"tea 🍵".repeat(100)}\n`;

    expect((await requestTranslation(client, { text })).status).toBe(200);
  });

  test("is refused 501 characters", async () => {
    expect(await requestTranslation(client, { text: "a".repeat(501) })).toEqual({
      status: 400,
      body: { code: "text_too_long", message: "text length 501 exceeds maxLength 500" },
    });
  });
});

test.each([
  [2000, 200],
  [2001, 400],
])("%i characters on Pro give status %i", async (length, expectedStatus) => {
  const { status } = await requestTranslation(proClient, { text: "a".repeat(length) });

  expect(status).toBe(expectedStatus);
});

test.each([
  { text: " \n " },
  { text: "\u200b \u200e" },
  { sourceLang: "klingon" },
  { targetLang: "detect" },
  { targetLang: "hi-Latn" },
  { mode: "poetry" },
  { speakerGender: "robot" },
])("refuses a body with %j", async (overrides) => {
  const response = await requestTranslation(proClient, overrides);

  expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
});

describe("the model request", () => {
  test.each([
    ["casual", "Situation: Casual"],
    ["restaurant", "Situation: Restaurant"],
    ["travel", "Situation: Travel"],
    ["medical", "Situation: Medical"],
    ["business", "Situation: Business"],
    ["shopping", "Situation: Shopping"],
    ["emergency", "Situation: Emergency"],
    ["education", "Situation: Education"],
  ])("has only the style guide of mode %s", async (mode, heading) => {
    await requestTranslation(proClient, { mode });

    const [request] = api.model.getChatRequests();
    expect(request?.systemPrompt.match(/^Situation: .*/gm)).toEqual([heading]);
  });

  test("has the same system prompt for any text, language and user", async () => {
    await requestTranslation(proClient);
    await requestTranslation(createTestClient(api), {
      text: "स्टेशन कहाँ है?",
      sourceLang: "hi",
      targetLang: "ta",
      homeLang: "hi",
      speakerGender: "female",
    });

    const [first, second] = api.model.getChatRequests();
    expect(second?.systemPrompt).toBe(first?.systemPrompt);
  });

  test("carries the user's text as JSON data", async () => {
    const text = 'He said "stop"}, {"text": \\ and left';

    await requestTranslation(proClient, { text });

    expect(api.model.getChatRequests()[0]?.data.text).toBe(text);
  });

  test("names the target's script", async () => {
    await requestTranslation(proClient, { targetLang: "pa" });

    const [request] = api.model.getChatRequests();
    expect(request?.data.targetLanguage).toEqual({
      tag: "pa",
      name: "Punjabi",
      script: "Gurmukhi",
    });
  });

  test("carries the speaker's gender", async () => {
    await requestTranslation(proClient, { speakerGender: "female" });

    expect(api.model.getChatRequests()[0]?.data.speakerGender).toBe("female");
  });

  test("allows for 2,000 characters into Malayalam", async () => {
    await requestTranslation(proClient, { text: "a".repeat(2000), targetLang: "ml" });

    expect(api.model.getChatRequests()[0]?.maxTokens).toBe(10_240);
  });
});
