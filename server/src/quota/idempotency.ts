import { createHmac } from "node:crypto";

import type { FastifyRequest } from "fastify";

import type { Database } from "../db/connection";
import { ApiError } from "../http/api-error";
import type { PreviousRequest } from "./reservation-store";
import { incrementRepeatCount } from "./usage-queries";

/** The server stores no response text, so every repeat is another uncounted model call. */
const MAX_REPEAT_COUNT = 10;

/** Hashes the URL and the body. The hash is keyed, so a short text cannot be guessed from it. */
export function hashRequest({ url, body }: FastifyRequest, secret: string): string {
  return createHmac("sha256", secret)
    .update(`${url}\n`)
    .update(body instanceof Uint8Array ? body : JSON.stringify(body ?? null))
    .digest("base64url");
}

/** Records a repeat of `previousRequest`, or throws if it may not be served again. */
export async function recordRepeat(
  database: Database,
  previousRequest: PreviousRequest,
): Promise<void> {
  if (!previousRequest.hasSameBody) {
    throw new ApiError("invalid_request", "Idempotency-Key was used with a different request");
  }
  if (!previousRequest.isCompleted) {
    throw new ApiError("request_in_progress", "a request with this Idempotency-Key is in progress");
  }
  if (!(await incrementRepeatCount(database, previousRequest.id, MAX_REPEAT_COUNT))) {
    throw new ApiError("rate_limited", `Idempotency-Key repeat count exceeds ${MAX_REPEAT_COUNT}`);
  }
}
