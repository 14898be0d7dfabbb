import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { createTone, SPEECH_PATH } from "../../../dev/fakeModel/speechRoutes";
import { createTestAccount } from "../../../tests/support/test-accounts";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import { fetchSpeech } from "../../../tests/support/test-speech";

const REQUEST = { text: "स्टेशन कहाँ है?", lang: "hi", voice: "standard" };

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi({
    settings: {
      TTS_STANDARD_VOICE: "plain",
      TTS_PREMIUM_VOICE: "natural",
      TTS_LANGUAGES: "hi, zh-Hant",
    },
  });
});
beforeEach(() => api.model.reset());
afterAll(() => api.close());

describe("audio", () => {
  test("returns the speech server's audio", async () => {
    const audio = createTone(0.01);
    api.model.queueResponse(SPEECH_PATH, { contentType: "audio/wav", body: audio });

    const response = await fetchSpeech(api, createTestClient(api), REQUEST);

    expect(response).toEqual({ status: 200, contentType: "audio/wav", audio });
  });

  test("asks for WAV in the standard voice and the bare language", async () => {
    await fetchSpeech(api, createTestClient(api), { ...REQUEST, text: "請開門", lang: "zh-Hant" });

    expect(api.model.requests[0]?.body).toEqual({
      model: "fake",
      input: "請開門",
      voice: "plain",
      response_format: "wav",
      language: "zh",
    });
  });

  test("corrects the sizes in the header of Ollama's streamed WAV", async () => {
    const streamedAudio = createTone(0.01).fill(0xff, 4, 8).fill(0xff, 40, 44);
    api.model.queueResponse(SPEECH_PATH, { contentType: "audio/wav", body: streamedAudio });

    const { audio } = await fetchSpeech(api, createTestClient(api), REQUEST);

    expect(audio).toEqual(createTone(0.01));
  });

  test("names a language that the voice lacks, without calling the speech server", async () => {
    const response = await createTestClient(api).post("/speak", {
      ...REQUEST,
      text: "ଧନ୍ୟବାଦ",
      lang: "or",
    });

    expect(response).toEqual({
      status: 422,
      body: { code: "language_unsupported", message: "TTS_LANGUAGES lacks Odia (or)" },
    });
    expect(api.model.requests).toEqual([]);
  });
});

describe("plans", () => {
  test("speaks in the premium voice on Pro", async () => {
    const { client } = await createTestAccount(api, { plan: "lifetime" });

    await fetchSpeech(api, client, { ...REQUEST, voice: "premium" });

    expect(api.model.requests[0]?.body).toMatchObject({ voice: "natural" });
  });

  test("refuses the premium voice on Free", async () => {
    const response = await createTestClient(api).post("/speak", { ...REQUEST, voice: "premium" });

    expect(response).toMatchObject({ status: 403, body: { code: "pro_required" } });
  });

  describe.each([
    { plan: "free", maxLength: 1000 },
    { plan: "lifetime", maxLength: 4000 },
  ] as const)("on plan $plan", ({ plan, maxLength }) => {
    test(`speaks ${maxLength} characters`, async () => {
      const { client } = await createTestAccount(api, { plan });

      const { status } = await fetchSpeech(api, client, {
        ...REQUEST,
        text: "क".repeat(maxLength),
      });

      expect(status).toBe(200);
    });

    test(`refuses ${maxLength + 1} characters`, async () => {
      const { client } = await createTestAccount(api, { plan });

      const response = await client.post("/speak", { ...REQUEST, text: "क".repeat(maxLength + 1) });

      expect(response).toMatchObject({ status: 400, body: { code: "text_too_long" } });
    });
  });
});

describe("failures", () => {
  test("refuses blank text", async () => {
    const response = await createTestClient(api).post("/speak", { ...REQUEST, text: " \n" });

    expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
  });

  test.each([
    ["an unknown voice", { status: 400, body: { error: { message: "unknown voice" } } }],
    ["JSON with status 200", { body: { error: "synthesis failed" } }],
    ["an empty body", { contentType: "audio/wav", body: Buffer.alloc(0) }],
    ["a WAV file without samples", { contentType: "audio/wav", body: createTone(0) }],
  ])("reports %s as inference_failed", async (_description, speechResponse) => {
    api.model.queueResponse(SPEECH_PATH, speechResponse);

    const response = await createTestClient(api).post("/speak", REQUEST);

    expect(response).toMatchObject({ status: 502, body: { code: "inference_failed" } });
  });

  test("reports a connection reset as service_unavailable", async () => {
    api.model.queueConnectionReset(SPEECH_PATH);

    const response = await createTestClient(api).post("/speak", REQUEST);

    expect(response).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
  });

  test("aborts the speech server's request when the client cancels", async () => {
    const heldRequest = api.model.holdNextRequest(SPEECH_PATH);
    const controller = new AbortController();
    const response = createTestClient(api).post("/speak", REQUEST, { signal: controller.signal });
    await heldRequest.received;

    controller.abort();

    await expect(response).rejects.toThrow("aborted");
    await expect(heldRequest.closed).resolves.toBeDefined();
  });
});
