import { MODES } from "@lehja/contract";
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { z } from "zod";

import { createTestAccount } from "../support/test-accounts";
import { startTestApi, type TestApi } from "../support/test-api";
import { createTestClient, type TestClient } from "../support/test-client";
import { readScanFixture, requestScan } from "../support/test-scans";
import { requestTranslation } from "../support/test-translations";
import { isLlamaServerInstalled, startLlamaServer } from "./llama-server";

type ChatBody = { response_format: { json_schema: { schema: z.core.JSONSchema.JSONSchema } } };
type Completion = { choices: [{ finish_reason: string; message: { content: string } }] };

const isInstalled = isLlamaServerInstalled();
if (!isInstalled) {
  process.stderr.write("llama-server is not on PATH, so the model contract tests are skipped.\n");
}

// A random-weight model knows no JSON. A reply that fits the schema shows that the grammar is enforced.
describe.skipIf(!isInstalled)("llama-server with a random-weight model", () => {
  let llamaServer: Awaited<ReturnType<typeof startLlamaServer>>;
  let api: TestApi;
  let client: TestClient;

  beforeAll(async () => {
    api = await startTestApi();
    ({ client } = await createTestAccount(api, { plan: "lifetime" }));
    llamaServer = await startLlamaServer();
  });
  afterAll(() => Promise.all([api.close(), llamaServer.close()]));
  beforeEach(() => api.model.reset());

  /** Returns the request that the API last sent to the fake model server. */
  function getRecordedBody() {
    return api.model.requests.at(-1)?.body as ChatBody;
  }

  async function fetchChoice(body: object) {
    const response = await fetch(`${llamaServer.baseUrl}/chat/completions`, {
      method: "POST",
      body: JSON.stringify(body),
    });
    expect(response.status).toBe(200);
    return ((await response.json()) as Completion).choices[0];
  }

  /** Sends the recorded request to llama-server, and returns the fields of a reply that fits its schema. */
  async function fetchReplyFields() {
    const body = getRecordedBody();
    const { message } = await fetchChoice(body);
    const reply = JSON.parse(message.content) as object;
    z.fromJSONSchema(body.response_format.json_schema.schema).parse(reply);
    return Object.keys(reply);
  }

  test.each(MODES)("enforces the translation schema in mode %s", async (mode) => {
    await requestTranslation(client, { mode });

    expect(await fetchReplyFields()).toContain("targetText");
  });

  test("enforces the smallest translation schema", async () => {
    await requestTranslation(client, { targetLang: "fr" });

    expect(await fetchReplyFields()).toEqual(["targetText"]);
  });

  test("enforces the largest translation schema, in field order", async () => {
    await requestTranslation(client, { text: "xq zv", sourceLang: "detect", mode: "medical" });

    const fields = await fetchReplyFields();

    expect(fields).toEqual(["detectedLang", "confidence", "targetText", "pronunciation", "flags"]);
  });

  test("enforces the explanation schema", async () => {
    await requestTranslation(client, { includeExplanation: true });

    expect(await fetchReplyFields()).toEqual(["rationale", "alternatives", "culturalNotes"]);
  });

  test("enforces the scan schema", async () => {
    await requestScan(client, readScanFixture("bilingual-sign.png"), { sourceLang: "hi" });

    expect(await fetchReplyFields()).toEqual(["detectedLang", "blocks", "sceneNotes"]);
  });

  test("fits 2,000 Malayalam characters in the context, at one token a byte", async () => {
    const text = "മലയാളം ".repeat(285);
    await requestTranslation(client, { text, sourceLang: "ml", mode: "medical" });

    expect(await fetchReplyFields()).toEqual(["targetText", "flags"]);
  });

  test("without a schema, runs to the token limit and writes no JSON object", async () => {
    await requestTranslation(client);

    const body = { ...getRecordedBody(), response_format: undefined, max_tokens: 8 };

    expect(await fetchChoice(body)).toMatchObject({
      finish_reason: "length",
      message: { content: '""""""""' },
    });
  });

  test("the API reads the model's replies, and rejects them as no translation", async () => {
    const { DATABASE_URL } = api.dependencies.config;
    const connectedApi = await startTestApi({
      settings: { DATABASE_URL, LLM_BASE_URL: llamaServer.baseUrl },
    });
    onTestFinished(() => connectedApi.close());

    const { body } = await requestTranslation(createTestClient(connectedApi));

    expect(body.message).toBe("both model replies were rejected: wrong_script, wrong_script");
  });
});
