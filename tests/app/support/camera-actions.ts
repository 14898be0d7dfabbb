import { readFileSync } from "node:fs";

import type { ScanResponse } from "@lehja/contract";
import { fireEvent, screen } from "@testing-library/react-native";

import { createAllergenFlag, createBlock } from "@/tests/support/test-scan-blocks";

import { fakeCamera, type FakePhoto } from "./fake-camera";
import { interceptNextRequest } from "./fake-network";
import { openTab, pressButton } from "./user-actions";

const SESAME = createAllergenFlag("sesame", "sesame");
const PEANUTS = createAllergenFlag("peanuts", "peanuts");

const MENU_SCAN: ScanResponse = {
  detectedLang: "ja",
  isSameLanguage: false,
  blocks: [
    createBlock("担々麺 ¥950", "Tantanmen ¥950"),
    createBlock("ごま・落花生使用", "Contains sesame and peanuts", [SESAME, PEANUTS]),
  ],
  sceneNotes: [
    { kind: "warning", span: "hot iron plate", message: "The iron plate is hot." },
    SESAME,
    PEANUTS,
    { kind: "dish", span: "Tantanmen", message: "Spicy noodle soup." },
  ],
  omittedBlockCount: 0,
  hasUnreadText: false,
  left: 19,
};

export function loadPhoto(fileName = "peanut-label.jpg"): FakePhoto {
  const bytes = new Uint8Array(readFileSync(`tests/fixtures/scans/${fileName}`));
  return { encodeJpeg: () => bytes, size: { width: 1200, height: 400 } };
}

/** Answers the next scan without OCR. Resolves with the request once the app has sent it. */
export function answerNextScan(status: number, body: object) {
  return new Promise<{ idempotencyKey?: string; byteCount: number }>((resolve) => {
    interceptNextRequest("/scan", (_sendRequest, init) => {
      resolve({
        idempotencyKey: (init?.headers as Record<string, string>)["Idempotency-Key"],
        byteCount: (init?.body as Uint8Array).length,
      });
      return Promise.resolve(new Response(JSON.stringify(body), { status }));
    });
  });
}

/** Answers the next scan with a Japanese menu, changed by `fields`. */
export function queueScan(fields: Partial<ScanResponse> = {}) {
  return answerNextScan(200, { ...MENU_SCAN, ...fields });
}

export async function capturePhoto(photo = loadPhoto()) {
  fakeCamera.photo = photo;
  await openTab("Camera");
  await pressButton("Take photo");
}

/** Waits for a scan's result, and lays its photo out in a 360×480 view. */
export async function waitForScan() {
  await fireEvent(await screen.findByRole("img", { name: "Scanned photo" }), "layout", {
    nativeEvent: { layout: { width: 360, height: 480 } },
  });
}

export async function scanMenu(fields: Partial<ScanResponse> = {}, photo = loadPhoto()) {
  const request = queueScan(fields);
  await capturePhoto(photo);
  await waitForScan();
  return request;
}
