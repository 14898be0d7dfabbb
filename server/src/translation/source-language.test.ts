import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";

import { startTestApi } from "../../../tests/support/test-api";
import { createTestClient } from "../../../tests/support/test-client";
import { fetchRemainingCount, requestTranslation } from "../../../tests/support/test-translations";

const api = await startTestApi();
afterAll(() => api.close());
beforeEach(() => {
  api.model.reset();
  vi.restoreAllMocks();
});

async function translateAsGuest(text: string, sourceLang: string, targetLang: string) {
  return (await requestTranslation(createTestClient(api), { text, sourceLang, targetLang })).body;
}

describe("on Detect", () => {
  test.each([
    ["hello friend", "hi", { detectedLang: "en", targetText: "हैलो दोस्त" }],
    ["bhaiya station kitni door hai", "en", { detectedLang: "hi-Latn", left: 19 }],
    ["station kahan hai", "hi", { detectedLang: "hi-Latn", targetText: "स्टेशन कहाँ है?" }],
    ["mujhe 50 µg wali dawai chahiye", "hi", { detectedLang: "hi-Latn", left: 19 }],
    ["bhaiya mujhe yeh दवा jaldi chahiye", "hi", { detectedLang: "hi-Latn", left: 19 }],
    ["请开门", "zh-Hant", { detectedLang: "zh-Hans", targetText: "請開門" }],
  ])("translates %j into %s", async (text, targetLang, expected) => {
    expect(await translateAsGuest(text, "detect", targetLang)).toMatchObject(expected);
  });

  test.each(["pain", "12345"])(
    "asks for the source of %j, without a model call or quota",
    async (text) => {
      const client = createTestClient(api);

      const response = await requestTranslation(client, { text, sourceLang: "detect" });

      expect(response).toMatchObject({ status: 422, body: { code: "language_uncertain" } });
      expect(api.model.requests).toEqual([]);
      expect(await fetchRemainingCount(client)).toBe(20);
    },
  );

  test("reports text that is already in the target language, without using quota", async () => {
    const client = createTestClient(api);

    const { body } = await requestTranslation(client, { sourceLang: "detect", targetLang: "en" });

    expect(body).toMatchObject({ code: "same_language", detectedLang: "en" });
    expect(await fetchRemainingCount(client)).toBe(20);
  });
});

describe("the model's detection", () => {
  const TEXT = "सोमवार मंगलवार";

  function stubDetection(confidence: number) {
    const detection = { tag: "hi", confidence, candidates: ["hi", "mr"] };
    vi.spyOn(api.dependencies.languageDetector, "detectLanguage").mockReturnValue(detection);
  }

  function queueModelDetection(
    detectedLang: string,
    confidence: number,
    targetText = "Monday Tuesday",
  ) {
    api.model.queueChatReply({ detectedLang, confidence, targetText });
  }

  test("is ignored at a detector confidence of 0.6", async () => {
    stubDetection(0.6);
    queueModelDetection("ne", 0.9);

    const body = await translateAsGuest(TEXT, "detect", "en");

    expect(body).toMatchObject({ detectedLang: "hi", confidence: 0.6 });
  });

  test("decides below that, in the call that translates", async () => {
    stubDetection(0.59);
    queueModelDetection("ne", 0.7);

    const body = await translateAsGuest(TEXT, "detect", "en");

    expect(body).toMatchObject({ detectedLang: "ne", confidence: 0.7 });
    expect(api.model.getChatRequests()).toMatchObject([{ data: { sourceLanguage: null } }]);
  });

  test.each([
    ["below 0.6", "mr", 0.5, ["mr", "hi"]],
    ["undetermined", "und", 0.9, ["hi", "mr"]],
    ["an unsupported language", "tlh", 0.9, ["hi", "mr"]],
  ])("leaves the choice to the user if it is %s", async (_, tag, confidence, candidates) => {
    stubDetection(0.4);
    queueModelDetection(tag, confidence);

    const body = await translateAsGuest(TEXT, "detect", "en");

    expect(body).toMatchObject({ code: "language_uncertain", candidates });
  });

  test("gives same_language if it is the target language", async () => {
    stubDetection(0.4);
    queueModelDetection("hi", 0.9, TEXT);

    const body = await translateAsGuest(TEXT, "detect", "hi");

    expect(body).toMatchObject({ code: "same_language", detectedLang: "hi" });
  });

  test("is read as romanised for text in Latin letters", async () => {
    stubDetection(0.4);
    queueModelDetection("hi", 0.9, "कल मिलते हैं");

    const body = await translateAsGuest("kal milte hain", "detect", "hi");

    expect(body).toMatchObject({ detectedLang: "hi-Latn", targetText: "कल मिलते हैं" });
  });

  test("is asked about several words in a script without spaces", async () => {
    stubDetection(0.4);

    expect((await translateAsGuest("駅はどこですか", "detect", "en")).detectedLang).toBe("ja");
  });
});

describe("a chosen source language", () => {
  test("equal to the target gives same_language without a model call", async () => {
    expect((await translateAsGuest("स्टेशन कहाँ है?", "hi", "hi")).code).toBe("same_language");
    expect(api.model.requests).toEqual([]);
  });

  test("typed in Latin letters is translated into its own script", async () => {
    const body = await translateAsGuest("station kahan hai", "hi", "hi");

    expect(body).toMatchObject({ detectedLang: "hi-Latn", targetText: "स्टेशन कहाँ है?" });
  });

  test("that is swapped with the target gives same_language", async () => {
    const text = "நாளைக்கு பார்க்கலாம்";
    api.model.queueChatReply({ targetText: text });

    const body = await translateAsGuest(text, "en", "ta");

    expect(body).toMatchObject({ code: "same_language", detectedLang: "ta" });
  });
});
