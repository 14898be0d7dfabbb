import { afterAll, beforeEach, expect, onTestFinished, test } from "vitest";

import { CHAT_PATH } from "../../../dev/fakeModel/server";
import { startTestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import { fetchRemainingCount, requestTranslation } from "../../../tests/support/test-translations";

const api = await startTestApi();
afterAll(() => api.close());
beforeEach(() => api.model.reset());

async function translateAsNewGuest(testApi = api) {
  const client = createTestClient(testApi);
  const { status, body } = await requestTranslation(client);
  return { status, code: body.code, left: await fetchRemainingCount(client) };
}

test("a model server that hangs gives inference_timeout", async () => {
  const shortTimeoutApi = await startTestApi({
    settings: { DATABASE_URL: api.dependencies.config.DATABASE_URL, INFERENCE_TIMEOUT_MS: "200" },
  });
  onTestFinished(() => shortTimeoutApi.close());
  shortTimeoutApi.model.holdNextRequest(CHAT_PATH);

  const outcome = await translateAsNewGuest(shortTimeoutApi);

  expect(outcome).toEqual({ status: 504, code: "inference_timeout", left: 20 });
});

test("a connection reset gives service_unavailable", async () => {
  api.model.queueConnectionReset(CHAT_PATH);

  const outcome = await translateAsNewGuest();

  expect(outcome).toEqual({ status: 503, code: "service_unavailable", left: 20 });
});

test.each([
  ["is loading", 503, { status: 503, code: "service_unavailable", left: 20 }],
  ["has a full queue", 429, { status: 503, code: "service_unavailable", left: 20 }],
  ["refuses the prompt", 400, { status: 502, code: "inference_failed", left: 20 }],
  ["refuses the API key", 401, { status: 502, code: "inference_failed", left: 20 }],
  ["fails", 500, { status: 502, code: "inference_failed", left: 20 }],
])("a model server that %s (%i) is reported and uses no quota", async (_, status, expected) => {
  api.model.queueResponse(CHAT_PATH, { status, body: { error: { message: "details" } } });

  expect(await translateAsNewGuest()).toEqual(expected);
});

test.each([
  ["HTML", { contentType: "text/html", body: "<html>Welcome</html>" }],
  ["invalid JSON", { body: '{"choices": [' }],
  ["an empty body", { body: "" }],
  ["no choices", { body: { choices: [] } }],
  ["null content", { body: { choices: [{ message: { content: null } }] } }],
  ["prose", { body: { choices: [{ message: { content: "It is over there." } }] } }],
  ["other fields", { body: { choices: [{ message: { content: '{"text": "स्टेशन"}' } }] } }],
])("a response with %s gives inference_failed", async (_, response) => {
  api.model.queueResponse(CHAT_PATH, response);
  api.model.queueResponse(CHAT_PATH, response);

  expect(await translateAsNewGuest()).toEqual({ status: 502, code: "inference_failed", left: 20 });
});

test("a model server's error text stays out of the response and the log", async () => {
  const error = { message: "cannot process: Where is the station?" };
  api.model.queueResponse(CHAT_PATH, { status: 400, body: { error } });

  const { body } = await requestTranslation(createTestClient(api));

  expect(body.message).toBe("the model server responded with status 400");
  expect(api.logLines.join()).not.toContain("the station");
});

test("a valid reply takes one model call", async () => {
  await translateAsNewGuest();

  expect(api.model.requests).toHaveLength(1);
});

test("the request turns reasoning off", async () => {
  await translateAsNewGuest();

  expect(api.model.requests[0]?.body).toMatchObject({ reasoning_effort: "none" });
});

test("the request has a strict schema", async () => {
  await translateAsNewGuest();

  expect(api.model.requests[0]?.body).toMatchObject({
    response_format: { type: "json_schema", json_schema: { name: "translation", strict: true } },
  });
});

test("the retry keeps the system prompt", async () => {
  api.model.queueChatReply("It is over there.");

  await translateAsNewGuest();

  const [first, retry] = api.model.getChatRequests();
  expect(retry?.systemPrompt).toBe(first?.systemPrompt);
});

test("the retry lists the corrections", async () => {
  api.model.queueChatReply("It is over there.");

  await translateAsNewGuest();

  const [, retry] = api.model.getChatRequests();
  expect(retry?.data.corrections).toEqual([
    "The reply was not the JSON object described. Reply with that object only.",
  ]);
});

test.each([
  ["a code fence", '```json\n{"targetText": "स्टेशन किधर है?"}\n```'],
  ["a preamble", 'Here you go: {"targetText": "स्टेशन किधर है?"}'],
  ["reasoning", '<think>Maybe {"targetText": "कहाँ?"}</think>{"targetText": "स्टेशन किधर है?"}'],
])("%s around the JSON is ignored", async (_, content) => {
  api.model.queueChatReply(content);

  const { body } = await requestTranslation(createTestClient(api));

  expect(body.targetText).toBe("स्टेशन किधर है?");
});
