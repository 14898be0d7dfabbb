import type { ErrorResponse, TranslateResponse } from "@lehja/contract";

import type { TestClient } from "./test-client";

const SAMPLE_REQUEST = {
  text: "Where is the station?",
  sourceLang: "en",
  targetLang: "hi",
  mode: "casual",
  includeExplanation: false,
};

/** Calls `POST /translate` for a sample phrase, with `overrides` applied to the body. */
export function requestTranslation(
  client: TestClient,
  overrides: object = {},
  options?: Parameters<TestClient["post"]>[2],
) {
  const body = { ...SAMPLE_REQUEST, ...overrides };
  return client.post<TranslateResponse & ErrorResponse>("/translate", body, options);
}

/** Makes `count` successful translations. */
export async function spendQuota(client: TestClient, count: number) {
  await Promise.all(Array.from({ length: count }, () => requestTranslation(client)));
}

export async function fetchRemainingCount(client: TestClient) {
  return (await client.get("/me")).body.left;
}
