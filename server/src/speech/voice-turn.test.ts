import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { SPEECH_PATH, TRANSCRIPTION_PATH } from "../../../dev/fakeModel/speechRoutes";
import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient, type TestClient } from "../../../tests/support/test-client";
import { postRecording, readAudioFixture, runVoiceTurn } from "../../../tests/support/test-speech";
import { fetchRemainingCount } from "../../../tests/support/test-translations";

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi({ settings: { LLM_API_KEY: "language-model-key" } });
});
beforeEach(() => api.model.reset());
afterAll(() => api.close());

async function runVoiceTurns(client: TestClient, turnCount: number) {
  await Promise.all(Array.from({ length: turnCount }, () => runVoiceTurn(api, client)));
}

function findModelRequest(path: string) {
  return api.model.requests.find((request) => request.path === path);
}

test("counts a turn once", async () => {
  const client = createTestClient(api);

  await runVoiceTurn(api, client);

  expect(await fetchRemainingCount(client)).toBe(19);
});

test("counts nothing for silence", async () => {
  const client = createTestClient(api);

  await postRecording(client, { sourceLang: "detect" }, { audio: readAudioFixture("silence.m4a") });

  expect(await fetchRemainingCount(client)).toBe(20);
});

test("speaks the twentieth turn", async () => {
  const client = createTestClient(api);
  await runVoiceTurns(client, 19);

  const { translation, speech } = await runVoiceTurn(api, client);

  expect(translation.body.left).toBe(0);
  expect(speech).toMatchObject({ status: 200, contentType: "audio/wav" });
});

test("refuses the twenty-first recording without calling the recogniser", async () => {
  const client = createTestClient(api);
  await runVoiceTurns(client, 20);
  api.model.reset();

  const response = await postRecording(client, { sourceLang: "detect" });

  expect(response).toMatchObject({ status: 429, body: { code: "quota_exceeded", left: 0 } });
  expect(api.model.requests).toEqual([]);
});

test("transcribes the twenty-first recording on Pro", async () => {
  const { client } = await createTestAccount(api, { plan: "lifetime" });
  await runVoiceTurns(client, 20);

  const { status } = await postRecording(client, { sourceLang: "detect" });

  expect(status).toBe(200);
});

test("asks for the model's default voice when no voice name is set", async () => {
  await runVoiceTurn(api, createTestClient(api));

  expect(findModelRequest(SPEECH_PATH)?.body).toMatchObject({ voice: "" });
});

test.each([TRANSCRIPTION_PATH, SPEECH_PATH])("does not send LLM_API_KEY to %s", async (path) => {
  await runVoiceTurn(api, createTestClient(api));

  expect(findModelRequest(path)?.headers).not.toHaveProperty("authorization");
});

test("logs neither the transcript nor the spoken text", async () => {
  await runVoiceTurn(api, createTestClient(api));

  const log = api.logLines.join("");
  expect(log).toContain("/transcribe");
  expect(log).not.toMatch(/station|स्टेशन/);
});
