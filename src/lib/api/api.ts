import {
  accountSchema,
  explanationSchema,
  scanResponseSchema,
  syncResponseSchema,
  tokensSchema,
  transcribeResponseSchema,
  translateResponseSchema,
  type Account,
  type ExplainRequest,
  type Explanation,
  type PreferencesRequest,
  type PurchaseRequest,
  type ScanQuery,
  type ScanResponse,
  type SpeakRequest,
  type SyncRequest,
  type SyncResponse,
  type Tokens,
  type TranscribeQuery,
  type TranscribeResponse,
  type TranslateRequest,
  type TranslateResponse,
} from "@lehja/contract";

import { createJsonParser, type BinaryBody, type HttpRequest } from "./http";
import { RequestError } from "./request-error";
import type { Session } from "./session";

const ACCOUNT_TIMEOUT_MS = 10_000;
const SYNC_TIMEOUT_MS = 60_000;
/** Longer than the server's own inference timeout, to allow for an upload on a slow network. */
const INFERENCE_TIMEOUT_MS = 75_000;

/** A retry with the same `idempotencyKey` counts once against the quota. */
type CountedCall = { idempotencyKey: string; signal: AbortSignal };

export type Api = {
  translateText: (request: TranslateRequest, call: CountedCall) => Promise<TranslateResponse>;
  explainTranslation: (request: ExplainRequest, signal: AbortSignal) => Promise<Explanation>;
  transcribeAudio: (
    audio: BinaryBody,
    query: TranscribeQuery,
    signal: AbortSignal,
  ) => Promise<TranscribeResponse>;
  synthesizeSpeech: (request: SpeakRequest, signal: AbortSignal) => Promise<BinaryBody>;
  scanImage: (image: BinaryBody, query: ScanQuery, call: CountedCall) => Promise<ScanResponse>;
  syncChanges: (request: SyncRequest) => Promise<SyncResponse>;
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<Tokens>;
  revokeSession: () => Promise<void>;
  getAccount: () => Promise<Account>;
  updatePreferences: (preferences: PreferencesRequest) => Promise<Account>;
  submitPurchase: (purchase: PurchaseRequest) => Promise<Account>;
  deleteAccount: () => Promise<void>;
};

function parseEmptyBody({ bytes }: BinaryBody): void {
  if (bytes.length > 0) {
    throw new RequestError(
      "invalid_response",
      `expected an empty body, received ${bytes.length} bytes`,
    );
  }
}

function parseAudioBody(body: BinaryBody): BinaryBody {
  if (!body.contentType.startsWith("audio/")) {
    throw new RequestError("invalid_response", `expected audio, received ${body.contentType}`);
  }
  return body;
}

function getCountedOptions({
  idempotencyKey,
  signal,
}: CountedCall): Pick<HttpRequest<unknown>, "headers" | "signals"> {
  return { headers: { "Idempotency-Key": idempotencyKey }, signals: [signal] };
}

const INFERENCE_CALL = { method: "POST", timeoutMs: INFERENCE_TIMEOUT_MS } as const;
const AUTH_CALL = {
  method: "POST",
  timeoutMs: ACCOUNT_TIMEOUT_MS,
  parseBody: parseEmptyBody,
} as const;
const ACCOUNT_CALL = {
  path: "/me",
  timeoutMs: ACCOUNT_TIMEOUT_MS,
  parseBody: createJsonParser(accountSchema),
};

export function createApi(session: Session): Api {
  return {
    translateText: (json, call) =>
      session.sendRequest({
        ...INFERENCE_CALL,
        ...getCountedOptions(call),
        path: "/translate",
        json,
        parseBody: createJsonParser(translateResponseSchema),
      }),
    explainTranslation: (json, signal) =>
      session.sendRequest({
        ...INFERENCE_CALL,
        path: "/explain",
        json,
        signals: [signal],
        parseBody: createJsonParser(explanationSchema),
      }),
    transcribeAudio: (upload, query, signal) =>
      session.sendRequest({
        ...INFERENCE_CALL,
        path: "/transcribe",
        query,
        upload,
        signals: [signal],
        parseBody: createJsonParser(transcribeResponseSchema),
      }),
    synthesizeSpeech: (json, signal) =>
      session.sendRequest({
        ...INFERENCE_CALL,
        path: "/speak",
        json,
        signals: [signal],
        parseBody: parseAudioBody,
      }),
    scanImage: (upload, query, call) =>
      session.sendRequest({
        ...INFERENCE_CALL,
        ...getCountedOptions(call),
        path: "/scan",
        query,
        upload,
        parseBody: createJsonParser(scanResponseSchema),
      }),
    syncChanges: (json) =>
      session.sendRequest({
        method: "POST",
        path: "/sync",
        json,
        timeoutMs: SYNC_TIMEOUT_MS,
        parseBody: createJsonParser(syncResponseSchema),
      }),
    requestCode: (email) =>
      session.sendRequest({ ...AUTH_CALL, path: "/auth/code", json: { email } }),
    verifyCode: (email, code) =>
      session.sendRequest({
        ...AUTH_CALL,
        path: "/auth/verify",
        json: { email, code },
        parseBody: createJsonParser(tokensSchema),
      }),
    revokeSession: () => session.sendOnce({ ...AUTH_CALL, path: "/auth/sign-out" }),
    // These three return the account. In parallel, an older state could arrive last and undo a purchase.
    getAccount: () => session.enqueueRequest({ ...ACCOUNT_CALL, method: "GET" }),
    updatePreferences: (json) => session.enqueueRequest({ ...ACCOUNT_CALL, method: "PATCH", json }),
    submitPurchase: (json) =>
      session.enqueueRequest({ ...ACCOUNT_CALL, method: "POST", path: "/purchases", json }),
    deleteAccount: () =>
      session.sendRequest({ ...ACCOUNT_CALL, method: "DELETE", parseBody: parseEmptyBody }),
  };
}
