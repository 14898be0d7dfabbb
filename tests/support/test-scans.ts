import { readFileSync } from "node:fs";

import type { ErrorResponse, ScanResponse } from "@lehja/contract";

import type { TestClient } from "./test-client";

const SAMPLE_QUERY = { sourceLang: "detect", targetLang: "en", mode: "casual" };

export function readScanFixture(fileName: string) {
  return readFileSync(new URL(`../fixtures/scans/${fileName}`, import.meta.url));
}

/** Calls `POST /scan` from Detect to English, with `overrides` applied to the query. */
export function requestScan(
  client: TestClient,
  file: Uint8Array,
  overrides: Record<string, string> = {},
  options?: Parameters<TestClient["post"]>[2],
) {
  const query = new URLSearchParams({ ...SAMPLE_QUERY, ...overrides });
  return client.post<ScanResponse & Pick<ErrorResponse, "code">>(
    `/scan?${query.toString()}`,
    file,
    {
      ...options,
      headers: { "Content-Type": "image/jpeg", ...options?.headers },
    },
  );
}
