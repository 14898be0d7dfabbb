import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import { postRecording } from "../../../tests/support/test-speech";

let api: TestApi;

const ENDPOINTS = [
  {
    path: "/transcribe",
    sendRequest: () => postRecording(createTestClient(api), { sourceLang: "en" }),
  },
  {
    path: "/speak",
    sendRequest: () =>
      createTestClient(api).post("/speak", { text: "Hello", lang: "en", voice: "standard" }),
  },
];

describe("without the speech settings", () => {
  beforeAll(async () => {
    api = await startTestApi({ settings: { STT_BASE_URL: "", TTS_MODEL: "" } });
  });
  afterAll(() => api.close());

  test.each(ENDPOINTS)("$path answers 503", async ({ sendRequest }) => {
    expect(await sendRequest()).toMatchObject({
      status: 503,
      body: { code: "service_unavailable" },
    });
  });
});

describe("with speech servers slower than INFERENCE_TIMEOUT_MS", () => {
  beforeAll(async () => {
    api = await startTestApi({ settings: { INFERENCE_TIMEOUT_MS: "50" } });
    api.model.setDelay(2000);
  });
  afterAll(() => api.close());

  test.each(ENDPOINTS)("$path answers 504", async ({ sendRequest }) => {
    expect(await sendRequest()).toMatchObject({ status: 504, body: { code: "inference_timeout" } });
  });
});
