import fc from "fast-check";
import sharp from "sharp";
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
import { createTestClient, type TestClient } from "../../../tests/support/test-client";
import { readScanFixture, requestScan } from "../../../tests/support/test-scans";
import { fetchRemainingCount } from "../../../tests/support/test-translations";
import { MAX_PENDING_TASK_COUNT } from "./ocr-engine";

const PEANUT_LABEL = readScanFixture("peanut-label.jpg");
const JAPANESE_MENU = readScanFixture("japanese-menu.jpg");
const SIGN_PNG = readScanFixture("light-on-dark.png");

let api: TestApi;
let client: TestClient;

beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.close());
beforeEach(() => {
  api.model.reset();
  client = createTestClient(api);
});

test("flags peanuts on a label although the model returns no notes", async () => {
  const account = await createTestAccount(api, { plan: "lifetime" });
  api.model.queueChatReply({ blocks: [{ targetText: "इसमें मूंगफली है" }], sceneNotes: [] });

  const { body } = await requestScan(account.client, PEANUT_LABEL, { targetLang: "hi" });

  expect(body).toMatchObject({
    blocks: [{ text: "Contains peanuts", targetText: "इसमें मूंगफली है" }],
    sceneNotes: [{ kind: "allergen", category: "peanuts", span: "peanuts" }],
    left: null,
  });
});

test("flags peanuts on a label in the target language, and counts nothing", async () => {
  const { body } = await requestScan(client, PEANUT_LABEL);

  expect(body).toMatchObject({
    detectedLang: "en",
    isSameLanguage: true,
    sceneNotes: [{ kind: "allergen", category: "peanuts" }],
    left: 20,
  });
});

test("translates a Japanese menu and notes its warning, allergens and dish", async () => {
  const { body } = await requestScan(client, JAPANESE_MENU, { hintLang: "hi" });

  expect(body).toMatchObject({
    detectedLang: "ja",
    isSameLanguage: false,
    blocks: [
      { text: "担々麺 ¥950", targetText: "Tantanmen ¥950" },
      { text: "落花生・ごま使用", targetText: "Contains peanuts and sesame" },
      { text: "餃子 6個 ¥480", targetText: "Gyoza, 6 pieces ¥480" },
      { text: "鉄板が熱いのでご注意ください", targetText: "Caution: hot iron plate" },
    ],
    sceneNotes: [
      { kind: "warning", message: "The iron plate is hot." },
      { kind: "allergen", category: "peanuts", span: "落花生" },
      { kind: "allergen", category: "sesame", span: "ごま" },
      { kind: "allergen", category: "gluten", span: "餃子" },
      { kind: "dish", span: "Tantanmen", message: "Spicy sesame noodle soup, usually with pork." },
    ],
    omittedBlockCount: 0,
    hasUnreadText: false,
    left: 19,
  });
});

test("answers no_text for a blank wall, and counts nothing", async () => {
  const response = await requestScan(client, readScanFixture("blank-wall.jpg"));

  expect(response).toMatchObject({ status: 422, body: { code: "no_text" } });
  expect(await fetchRemainingCount(client)).toBe(20);
});

test.each([
  ["a grayscale PNG", sharp(SIGN_PNG).toColourspace("b-w").png()],
  ["a 16-bit PNG with transparency", sharp(SIGN_PNG).ensureAlpha(0.9).toColourspace("rgb16").png()],
  ["a CMYK JPEG", sharp(SIGN_PNG).toColourspace("cmyk").jpeg()],
  ["a WebP file", sharp(SIGN_PNG).webp()],
])("reads %s", async (_description, image) => {
  const { body } = await requestScan(client, await image.toBuffer(), { sourceLang: "hi" });

  expect(body.blocks).toMatchObject([{ targetText: "No entry" }]);
});

describe("refusals", () => {
  test.each([
    ["an empty body", Buffer.alloc(0)],
    ["text", Buffer.from("This is not an image.")],
    ["an SVG file", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ["a truncated JPEG", PEANUT_LABEL.subarray(0, PEANUT_LABEL.length / 2)],
    ["a truncated PNG", SIGN_PNG.subarray(0, SIGN_PNG.length / 2)],
  ])("refuses %s", async (_description, file) => {
    const response = await requestScan(client, file);

    expect(response).toMatchObject({ status: 415, body: { code: "unsupported_media" } });
  });

  test("refuses a Content-Type that is no image", async () => {
    const headers = { "Content-Type": "application/json" };

    expect((await requestScan(client, PEANUT_LABEL, {}, { headers })).status).toBe(415);
  });

  test("refuses a file over 10 MB", async () => {
    const response = await api.app.inject({
      method: "POST",
      url: "/scan?sourceLang=detect&targetLang=en&mode=casual",
      headers: { ...client.headers, "Content-Type": "image/jpeg" },
      body: Buffer.alloc(10 * 1024 * 1024 + 1),
    });

    expect(response.json()).toMatchObject({ code: "payload_too_large" });
  });

  test("refuses an image over 50 megapixels", async () => {
    const create = { width: 10_000, height: 5001, channels: 3, background: "white" } as const;
    const file = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();

    const response = await requestScan(client, file);

    expect(response).toMatchObject({ status: 413, body: { code: "payload_too_large" } });
  });

  test("refuses a page with more text than it can read in time", async () => {
    const create = { width: 2400, height: 2400, channels: 3, background: "white" } as const;
    const paragraph = await sharp(readScanFixture("leaflet.png")).trim().toBuffer();
    const tiles = [{ input: paragraph, tile: true }];
    const file = await sharp({ create }).composite(tiles).jpeg().toBuffer();

    expect((await requestScan(client, file)).body.code).toBe("text_too_long");
  });

  test("refuses a source language whose script it cannot read", async () => {
    const response = await requestScan(client, PEANUT_LABEL, { sourceLang: "el" });

    expect(response).toMatchObject({ status: 422, body: { code: "language_unsupported" } });
  });

  test("never answers 500 to a corrupt image", async () => {
    const files = fc
      .tuple(fc.constantFrom(PEANUT_LABEL, SIGN_PNG), fc.nat(600), fc.uint8Array())
      .map(([file, length, tail]) => Buffer.concat([file.subarray(0, length), tail]));

    await fc.assert(
      fc.asyncProperty(files, async (file) => {
        expect((await requestScan(client, file)).status).toBeLessThan(500);
      }),
      { seed: 7, numRuns: 40 },
    );
  });
});

test("refuses a scan while the OCR queue is full, and accepts one when the queued are cancelled", async () => {
  const controller = new AbortController();
  const languages = { sourceLang: "detect", homeLang: "en" };
  const queuedScans = Array.from({ length: MAX_PENDING_TASK_COUNT }, () =>
    api.dependencies.ocrEngine.readText(JAPANESE_MENU, languages, controller.signal),
  );

  const refusal = await requestScan(client, SIGN_PNG);
  controller.abort();
  await Promise.allSettled(queuedScans);
  await vi.waitFor(api.dependencies.ocrEngine.assertCapacity, { timeout: 30_000 });
  const retry = await requestScan(client, SIGN_PNG, { sourceLang: "hi" });

  expect(refusal).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
  expect(retry).toMatchObject({ status: 200, body: { left: 19 } });
});

test("drops a scan whose client disconnects during OCR", async () => {
  const readText = vi.spyOn(api.dependencies.ocrEngine, "readText");
  onTestFinished(() => readText.mockRestore());
  const controller = new AbortController();
  const response = requestScan(client, JAPANESE_MENU, {}, { signal: controller.signal });
  await vi.waitUntil(() => readText.mock.calls.length > 0, { interval: 5, timeout: 30_000 });

  controller.abort();

  await expect(response).rejects.toThrow("aborted");
  await expect(readText.mock.results[0]?.value).rejects.toThrow("closed the connection");
  expect(await fetchRemainingCount(client)).toBe(20);
});
