import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { TRANSCRIPTION_PATH } from "../../../dev/fakeModel/speechRoutes";
import { startTestApi, type TestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import {
  getTranscriptionRequests,
  postRecording,
  queueTranscription,
} from "../../../tests/support/test-speech";

const HINDI_TEXT = "स्टेशन कहाँ है?";
const URDU_TEXT = "اسٹیشن کہاں ہے؟";

let api: TestApi;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(() => api.model.reset());
afterAll(() => api.close());

async function requestTranscript(query: Record<string, string> = {}) {
  const { body } = await postRecording(createTestClient(api), { sourceLang: "detect", ...query });
  return body;
}

function getRequestedLanguages() {
  return getTranscriptionRequests(api).map(({ language }) => language);
}

describe("a chosen source language", () => {
  test.each([
    ["fil", "tl"],
    ["hi-Latn", "hi"],
    ["zh-Hant", "zh"],
  ])("sends %s as Whisper's code %s", async (sourceLang, expectedCode) => {
    await requestTranscript({ sourceLang });

    expect(getRequestedLanguages()).toEqual([expectedCode]);
  });

  test("names a language that the recogniser lacks, without calling it", async () => {
    expect(await requestTranscript({ sourceLang: "or" })).toEqual({
      code: "language_unsupported",
      message: "speech recognition does not support Odia (or)",
    });
    expect(api.model.requests).toEqual([]);
  });

  test("refuses a tag with a region", async () => {
    expect(await requestTranscript({ sourceLang: "hi-IN" })).toMatchObject({
      code: "invalid_request",
    });
  });

  test("overrides the pair and the home language", async () => {
    queueTranscription(api, { language: "urdu", text: URDU_TEXT });

    const transcript = await requestTranscript({
      sourceLang: "ur",
      hintLang: "hi",
      homeLang: "hi",
    });

    expect(transcript).toEqual({ text: URDU_TEXT, detectedLang: "ur" });
  });
});

describe("detection", () => {
  test('sends "auto", without which whisper.cpp assumes English', async () => {
    await requestTranscript();

    expect(getRequestedLanguages()).toEqual(["auto"]);
  });

  test('omits the language after vLLM refuses "auto"', async () => {
    const error = { message: "Unsupported language: 'auto'.", type: "BadRequestError" };
    api.model.queueResponse(TRANSCRIPTION_PATH, { status: 400, body: { error } });

    expect(await requestTranscript()).toEqual({
      text: "Where is the station?",
      detectedLang: "en",
    });
    expect(getRequestedLanguages()).toEqual(["auto", undefined]);
  });

  test("reads whisper.cpp's response, which has a language name", async () => {
    queueTranscription(api, {
      language: "hindi",
      text: ` ${HINDI_TEXT}\n`,
      segments: [{ id: 0, text: ` ${HINDI_TEXT}`, no_speech_prob: 0.01 }],
      language_probabilities: { ur: 0.04, hi: 0.95 },
    });

    expect(await requestTranscript()).toEqual({ text: HINDI_TEXT, detectedLang: "hi" });
    expect(getRequestedLanguages()).toEqual(["auto"]);
  });

  test("reads vLLM's response, which has a language code and a null no_speech_prob", async () => {
    queueTranscription(api, {
      language: "hi",
      text: ` ${HINDI_TEXT}`,
      segments: [{ id: 0, text: ` ${HINDI_TEXT}`, no_speech_prob: null }],
      words: null,
    });

    expect(await requestTranscript()).toEqual({ text: HINDI_TEXT, detectedLang: "hi" });
  });

  test("asks for the source below 0.6, with the best candidates first", async () => {
    const probabilities = { en: 0.05, ml: 0.3, ta: 0.5, kn: 0.15 };
    queueTranscription(api, {
      language: "tamil",
      text: "சரி",
      language_probabilities: probabilities,
    });

    expect(await requestTranscript()).toMatchObject({
      code: "language_uncertain",
      candidates: ["ta", "ml", "kn"],
    });
  });

  test("does not ask when the probability is only split between Hindi and Urdu", async () => {
    const probabilities = { hi: 0.5, ur: 0.4, en: 0.1 };
    queueTranscription(api, {
      language: "hindi",
      text: HINDI_TEXT,
      language_probabilities: probabilities,
    });

    expect(await requestTranscript()).toEqual({ text: HINDI_TEXT, detectedLang: "hi" });
  });

  test("asks for the source when the app lacks the detected language", async () => {
    queueTranscription(api, { language: "breton", text: "Demat" });

    expect(await requestTranscript({ hintLang: "fr", homeLang: "hi" })).toMatchObject({
      code: "language_uncertain",
      candidates: ["fr", "hi"],
    });
  });

  test("reports silence as no speech, although its language is uncertain", async () => {
    queueTranscription(api, { language: "nynorsk", text: "", language_probabilities: { nn: 0.3 } });

    expect(await requestTranscript()).toMatchObject({ code: "no_speech" });
  });
});

describe("languages that sound alike", () => {
  test.each([
    { hintLang: "hi", homeLang: "en" },
    { hintLang: "hi", homeLang: "ur" },
    { hintLang: "en", homeLang: "hi" },
  ])("returns speech detected as Urdu in Devanagari for %o", async (query) => {
    queueTranscription(api, { language: "urdu", text: URDU_TEXT });

    expect(await requestTranscript(query)).toEqual({ text: HINDI_TEXT, detectedLang: "hi" });
  });

  test.each([
    { hintLang: "ur", homeLang: "hi" },
    { hintLang: "en", homeLang: "ur" },
    { hintLang: "en", homeLang: "en" },
  ])("keeps speech detected as Urdu for %o", async (query) => {
    queueTranscription(api, { language: "urdu", text: URDU_TEXT });

    expect(await requestTranscript(query)).toEqual({ text: URDU_TEXT, detectedLang: "ur" });
  });

  test("returns Devanagari when the recogniser reports Hindi but writes Arabic script", async () => {
    queueTranscription(api, { language: "hindi", text: URDU_TEXT });

    expect(await requestTranscript()).toEqual({ text: HINDI_TEXT, detectedLang: "hi" });
  });

  test("never labels Arabic script as Hindi", async () => {
    queueTranscription(api, { language: "urdu", text: URDU_TEXT });
    queueTranscription(api, { language: "hindi", text: URDU_TEXT });

    expect(await requestTranscript({ homeLang: "hi" })).toMatchObject({ code: "inference_failed" });
  });

  test.each([
    ["en", "zh-Hans", "简体"],
    ["zh-Hant", "zh-Hant", "繁體"],
  ])(
    "with home language %s, prompts for Chinese in %s",
    async (homeLang, expectedTag, expectedWord) => {
      queueTranscription(api, { language: "chinese", text: "请開門" });

      expect(await requestTranscript({ homeLang })).toMatchObject({ detectedLang: expectedTag });
      expect(getTranscriptionRequests(api)[1]?.prompt).toContain(expectedWord);
    },
  );

  test("keeps a detected language that sounds like neither hint", async () => {
    queueTranscription(api, { language: "tamil", text: "நேராக போங்க." });

    expect(await requestTranscript({ hintLang: "hi", homeLang: "hi" })).toEqual({
      text: "நேராக போங்க.",
      detectedLang: "ta",
    });
  });
});
