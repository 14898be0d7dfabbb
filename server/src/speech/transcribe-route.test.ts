import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { createTone, TRANSCRIPTION_PATH } from "../../../dev/fakeModel/speechRoutes";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import {
  getTranscriptionRequests,
  postRecording,
  queueTranscription,
  readAudioFixture,
} from "../../../tests/support/test-speech";

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(() => api.model.reset());
afterAll(() => api.close());

function postEnglishRecording(options?: Parameters<typeof postRecording>[2]) {
  return postRecording(createTestClient(api), { sourceLang: "en" }, options);
}

describe("uploads", () => {
  test.each([
    ["speech.m4a", "audio/mp4"],
    ["speech.m4a", "audio/x-m4a"],
    ["speech.webm", "audio/webm;codecs=opus"],
  ])("transcribes %s sent as %s", async (fileName, contentType) => {
    const response = await postEnglishRecording({ audio: readAudioFixture(fileName), contentType });

    expect(response).toEqual({
      status: 200,
      body: { text: "Where is the station?", detectedLang: "en" },
    });
  });

  test("passes the recording to the recogniser unchanged", async () => {
    await postEnglishRecording();

    expect(getTranscriptionRequests(api)[0]?.file).toEqual(readAudioFixture("speech.m4a"));
  });

  test("asks for segments that whisper.cpp does not split inside a word", async () => {
    await postEnglishRecording();

    expect(getTranscriptionRequests(api)).toMatchObject([
      { response_format: "verbose_json", max_len: "100000" },
    ]);
  });

  test("returns a transcript over the Free length limit whole", async () => {
    const text = "Go straight. ".repeat(50).trim();
    queueTranscription(api, { text });

    expect((await postEnglishRecording()).body.text).toBe(text);
  });

  test.each([
    ["audio over 2 MB", createTone(45), 413],
    ["audio over 65 s", createTone(66, 8000), 413],
    ["text labelled as audio", Buffer.from("Where is the station?"), 415],
  ])("refuses %s without calling the recogniser", async (_description, audio, expectedStatus) => {
    const { status } = await postEnglishRecording({ audio, contentType: "audio/wav" });

    expect(status).toBe(expectedStatus);
    expect(api.model.requests).toEqual([]);
  });

  test.each(["application/json", "image/jpeg"])("refuses Content-Type %s", async (contentType) => {
    const response = await postEnglishRecording({ contentType });

    expect(response).toMatchObject({ status: 415, body: { code: "unsupported_media" } });
  });
});

describe("silence", () => {
  test("reports no speech for a silent recording", async () => {
    const response = await postEnglishRecording({ audio: readAudioFixture("silence.m4a") });

    expect(response).toMatchObject({ status: 422, body: { code: "no_speech" } });
  });

  test('reports no speech for "Thanks for watching" with no_speech_prob 0.9', async () => {
    const text = " Thanks for watching";
    queueTranscription(api, { text, segments: [{ text, no_speech_prob: 0.9 }] });

    expect(await postEnglishRecording()).toMatchObject({
      status: 422,
      body: { code: "no_speech" },
    });
  });

  test('transcribes a spoken "Thank you"', async () => {
    const text = " Thank you";
    queueTranscription(api, { text, segments: [{ text, no_speech_prob: 0.05 }] });

    expect((await postEnglishRecording()).body.text).toBe("Thank you");
  });
});

describe("recogniser failures", () => {
  test.each([
    { status: 200, body: { error: "FFmpeg conversion failed." }, expectedCode: "inference_failed" },
    { status: 500, body: { error: "failed to process audio" }, expectedCode: "inference_failed" },
    { status: 503, body: { status: "loading model" }, expectedCode: "service_unavailable" },
  ])("maps status $status with $body to $expectedCode", async ({ status, body, expectedCode }) => {
    api.model.queueResponse(TRANSCRIPTION_PATH, { status, body });

    expect((await postEnglishRecording()).body.code).toBe(expectedCode);
  });

  test("aborts the recogniser's request when the client cancels", async () => {
    const heldRequest = api.model.holdNextRequest(TRANSCRIPTION_PATH);
    const controller = new AbortController();
    const response = postEnglishRecording({ signal: controller.signal });
    await heldRequest.received;

    controller.abort();

    await expect(response).rejects.toThrow("aborted");
    await expect(heldRequest.closed).resolves.toBeDefined();
  });
});
