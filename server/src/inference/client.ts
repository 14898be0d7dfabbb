import type { FastifyReply } from "fastify";
import OpenAI, { APIConnectionError, APIConnectionTimeoutError, APIError } from "openai";

import { ApiError } from "../http/api-error";

type ClientSettings = { baseUrl: string; apiKey?: string; timeoutMs: number };

/** Returns a client for a self-hosted server that speaks the OpenAI-compatible protocol. */
export function createModelClient({ baseUrl, apiKey, timeoutMs }: ClientSettings): OpenAI {
  // The library takes each unset option from an OPENAI_* variable, which may hold another
  // service's credentials. This variable has no option that overrides it.
  delete process.env.OPENAI_CUSTOM_HEADERS;
  return new OpenAI({
    baseURL: baseUrl,
    // The library requires a key. A null header keeps the dummy value out of the request.
    apiKey: apiKey ?? "unused",
    defaultHeaders: apiKey === undefined ? { Authorization: null } : undefined,
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: "off",
    timeout: timeoutMs,
    maxRetries: 0,
    // Users' text goes to the configured address only.
    fetchOptions: { redirect: "error" },
  });
}

/**
 * Returns the signal for all model calls of one API request. It aborts with `inference_timeout`
 * after `timeoutMs`, or when the client disconnects.
 */
export function createDeadlineSignal(reply: FastifyReply, timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(new ApiError("inference_timeout", `inference exceeded ${timeoutMs} ms`));
  }, timeoutMs);

  const handleClose = (): void => {
    clearTimeout(timer);
    if (!reply.raw.writableEnded) {
      controller.abort(new ApiError("invalid_request", "the client closed the connection"));
    }
  };
  if (reply.raw.destroyed) {
    handleClose();
  } else {
    reply.raw.once("close", handleClose);
  }
  return controller.signal;
}

function toInferenceError(cause: unknown): ApiError {
  if (cause instanceof APIConnectionTimeoutError) {
    return new ApiError("inference_timeout", "the model server did not respond", { cause });
  }
  if (cause instanceof APIConnectionError) {
    return new ApiError("service_unavailable", "the model server is unreachable", { cause });
  }
  if (cause instanceof APIError) {
    // A server answers 503 while it loads its model, and 429 or 503 when its queue is full.
    const isBusy = cause.status === 429 || cause.status === 503;
    const message = `the model server responded with status ${cause.status}`;
    return new ApiError(isBusy ? "service_unavailable" : "inference_failed", message, { cause });
  }
  return new ApiError("inference_failed", "the model server's response is unreadable", { cause });
}

/** Runs `sendRequest`, which must pass `signal` to the client, and throws its failure as an ApiError. */
export async function callModelServer<Result>(
  signal: AbortSignal,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    signal.throwIfAborted();
    throw error instanceof ApiError ? error : toInferenceError(error);
  }
}
