import type { ErrorResponse } from "@lehja/contract";

import type { TestClient } from "../support/test-client";
import { createTestTranslation } from "../support/test-records";
import { readScanFixture } from "../support/test-scans";
import { readAudioFixture } from "../support/test-speech";

export type Endpoint = {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  path: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  json?: Record<string, unknown>;
  /** Sent as the body, in place of `json`. */
  bytes?: Uint8Array;
};

export const SAMPLE_TEXT = "Where is the station?";
export const SAMPLE_TRANSLATION = "स्टेशन कहाँ है?";
export const SAMPLE_EMAIL = "asha@lehja.test";

const TEXT_OPTIONS = { sourceLang: "en", targetLang: "hi", homeLang: "en", mode: "medical" };
/** The signature and the size, without pixels. A whole image would load the OCR models. */
const PNG_HEADER = readScanFixture("script-latin.png").subarray(0, 33);

/** A sample request for each endpoint. */
export const ENDPOINTS: Endpoint[] = [
  {
    method: "POST",
    path: "/translate",
    json: {
      ...TEXT_OPTIONS,
      text: SAMPLE_TEXT,
      sourceLang: "detect",
      speakerGender: "female",
      includeExplanation: true,
    },
  },
  {
    method: "POST",
    path: "/explain",
    json: { ...TEXT_OPTIONS, sourceText: SAMPLE_TEXT, targetText: SAMPLE_TRANSLATION },
  },
  {
    method: "POST",
    path: "/transcribe",
    query: { sourceLang: "detect", homeLang: "en", hintLang: "hi" },
    headers: { "Content-Type": "audio/mp4" },
    bytes: readAudioFixture("speech.m4a"),
  },
  { method: "POST", path: "/speak", json: { text: SAMPLE_TEXT, lang: "en", voice: "standard" } },
  {
    method: "POST",
    path: "/scan",
    query: { ...TEXT_OPTIONS, hintLang: "hi" },
    headers: { "Content-Type": "image/png" },
    bytes: PNG_HEADER,
  },
  { method: "POST", path: "/auth/code", json: { email: SAMPLE_EMAIL } },
  { method: "POST", path: "/auth/verify", json: { email: SAMPLE_EMAIL, code: "123456" } },
  { method: "POST", path: "/auth/refresh", json: { refreshToken: "unknown" } },
  { method: "POST", path: "/auth/sign-out" },
  { method: "GET", path: "/me" },
  { method: "PATCH", path: "/me", json: { homeLang: "ta", defaultMode: "travel" } },
  { method: "DELETE", path: "/me" },
  { method: "POST", path: "/purchases", json: { productId: "monthly", receipt: "unknown" } },
  {
    method: "POST",
    path: "/sync",
    json: { cursor: 0, checkpointId: null, changes: [createTestTranslation()] },
  },
  { method: "GET", path: "/health" },
];

/** Sends the request of `endpoint`. The result has a body only for an error. */
export async function sendSampleRequest(
  api: { url: string },
  client: TestClient,
  endpoint: Endpoint,
) {
  const { method, path, query, headers, json, bytes } = endpoint;
  const response = await fetch(`${api.url}${path}?${new URLSearchParams(query).toString()}`, {
    method,
    headers: { ...client.headers, ...(json && { "Content-Type": "application/json" }), ...headers },
    body: bytes ? new Uint8Array(bytes) : JSON.stringify(json),
  });
  const text = await response.text();
  return {
    status: response.status,
    body: response.ok ? null : (JSON.parse(text) as ErrorResponse),
  };
}
