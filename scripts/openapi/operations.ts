import type { ErrorCode } from "@lehja/contract";

/** What a route's zod schemas do not state. */
export type Operation = {
  operationId: string;
  summary: string;
  /** All but `public` require X-Device-Id. `guest` accepts a session token, and `user` requires one. */
  access: "public" | "device" | "guest" | "user";
  /** The errors beyond those of its `access` and of a request body. */
  errors?: ErrorCode[];
  /** True if it uses quota, and accepts Idempotency-Key. */
  isCounted?: boolean;
  requestMediaType?: string;
  responseMediaType?: string;
};

const SERVER_ERRORS: ErrorCode[] = ["internal_error", "service_unavailable"];
const DEVICE_ERRORS: ErrorCode[] = [...SERVER_ERRORS, "invalid_request", "rate_limited"];
const SESSION_ERRORS: ErrorCode[] = ["unauthorized", "account_deleted"];
const BODY_ERRORS: ErrorCode[] = ["payload_too_large", "unsupported_media"];
const INFERENCE_ERRORS: ErrorCode[] = ["inference_failed", "inference_timeout"];
const PLAN_ERRORS: ErrorCode[] = ["pro_required", "text_too_long"];
const QUOTA_ERRORS: ErrorCode[] = ["quota_exceeded", "request_in_progress"];

const ERRORS_BY_ACCESS: Record<Operation["access"], ErrorCode[]> = {
  public: SERVER_ERRORS,
  device: DEVICE_ERRORS,
  guest: [...DEVICE_ERRORS, ...SESSION_ERRORS],
  user: [...DEVICE_ERRORS, ...SESSION_ERRORS],
};

export const OPERATIONS: Record<string, Operation> = {
  "POST /translate": {
    operationId: "translateText",
    summary: "Translate a text",
    access: "guest",
    isCounted: true,
    errors: [...PLAN_ERRORS, ...INFERENCE_ERRORS, "language_uncertain", "same_language"],
  },
  "POST /explain": {
    operationId: "explainTranslation",
    summary: "Explain a translation (Pro)",
    access: "user",
    errors: [...PLAN_ERRORS, ...INFERENCE_ERRORS],
  },
  "POST /transcribe": {
    operationId: "transcribeRecording",
    summary: "Transcribe a recording",
    access: "guest",
    requestMediaType: "audio/*",
    errors: [
      ...INFERENCE_ERRORS,
      "quota_exceeded",
      "language_uncertain",
      "language_unsupported",
      "no_speech",
    ],
  },
  "POST /speak": {
    operationId: "synthesizeSpeech",
    summary: "Speak a text",
    access: "guest",
    responseMediaType: "audio/*",
    errors: [...PLAN_ERRORS, ...INFERENCE_ERRORS, "language_unsupported"],
  },
  "POST /scan": {
    operationId: "scanImage",
    summary: "Read and translate the text in an image",
    access: "guest",
    isCounted: true,
    requestMediaType: "image/*",
    errors: [...PLAN_ERRORS, ...INFERENCE_ERRORS, "language_unsupported", "no_text"],
  },
  "POST /auth/code": {
    operationId: "requestCode",
    summary: "Mail a sign-in code",
    access: "device",
  },
  "POST /auth/verify": {
    operationId: "verifyCode",
    summary: "Sign in with a code",
    access: "device",
    errors: ["code_invalid", "code_expired"],
  },
  "POST /auth/refresh": {
    operationId: "refreshSession",
    summary: "Exchange a refresh token for new tokens",
    access: "device",
    errors: SESSION_ERRORS,
  },
  "POST /auth/sign-out": {
    operationId: "revokeSession",
    summary: "Revoke the session's tokens",
    access: "guest",
  },
  "GET /me": {
    operationId: "getAccount",
    summary: "Get the user, plan and remaining quota",
    access: "guest",
  },
  "PATCH /me": {
    operationId: "updatePreferences",
    summary: "Change the user's preferences",
    access: "user",
  },
  "DELETE /me": {
    operationId: "deleteAccount",
    summary: "Delete the account and its data",
    access: "user",
    errors: ["subscription_active"],
  },
  "POST /purchases": {
    operationId: "submitPurchase",
    summary: "Redeem a store receipt",
    access: "user",
    errors: ["subscription_active"],
  },
  "POST /sync": {
    operationId: "syncRecords",
    summary: "Push and pull history records (Pro)",
    access: "user",
    errors: ["pro_required"],
  },
  "GET /health": {
    operationId: "getHealth",
    summary: "Check the server and its database",
    access: "public",
  },
};

export function getOperation(method: string, path: string): Operation {
  const operation = OPERATIONS[`${method} ${path}`];
  if (!operation) {
    throw new Error(`route ${method} ${path} is not in OPERATIONS`);
  }
  return operation;
}

export function listErrorCodes(method: string, path: string): ErrorCode[] {
  const { access, isCounted, errors = [] } = getOperation(method, path);
  return [
    ...ERRORS_BY_ACCESS[access],
    ...(method === "GET" ? [] : BODY_ERRORS),
    ...(isCounted ? QUOTA_ERRORS : []),
    ...errors,
  ];
}
