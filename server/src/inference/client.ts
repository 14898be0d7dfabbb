import type { FastifyReply } from "fastify";
import { FormData, Pool } from "undici";

import { ApiError } from "../http/api-error";

export type ModelResponse = { mediaType: string; content: Buffer };

type ModelClient = {
  /** Posts `body` as JSON, unless it is a form. Every failure is an `ApiError`. */
  post: (path: string, body: FormData | object, signal: AbortSignal) => Promise<ModelResponse>;
};

/** About 20 minutes of WAV speech, the largest kind of response. */
const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

export class ModelStatusError extends ApiError {
  readonly modelStatus: number;

  constructor(modelStatus: number) {
    // A server answers 503 while it loads its model, and 429 or 503 when its queue is full.
    const isBusy = modelStatus === 429 || modelStatus === 503;
    super(
      isBusy ? "service_unavailable" : "inference_failed",
      `the model server responded with status ${modelStatus}`,
    );
    this.modelStatus = modelStatus;
  }
}

/**
 * Returns a client for a self-hosted server that speaks the OpenAI-compatible protocol. It follows
 * no redirect, so users' text goes to `baseUrl` only. It avoids `fetch`, which takes far more CPU time.
 */
export function createModelClient(baseUrl: string, apiKey?: string): ModelClient {
  const { origin, pathname } = new URL(baseUrl);
  const basePath = pathname.replace(/\/$/, "");
  const formHeaders = { Authorization: apiKey && `Bearer ${apiKey}` };
  const jsonHeaders = { ...formHeaders, "Content-Type": "application/json" };
  const pool = new Pool(origin, {
    maxResponseSize: MAX_RESPONSE_BYTES,
    // The deadline signal limits the wait for a response.
    headersTimeout: 0,
    bodyTimeout: 0,
  });

  return {
    async post(path, body, signal) {
      const isForm = body instanceof FormData;
      try {
        const response = await pool.request({
          method: "POST",
          path: basePath + path,
          headers: isForm ? formHeaders : jsonHeaders,
          body: isForm ? body : JSON.stringify(body),
          signal,
        });
        const content = Buffer.from(await response.body.arrayBuffer());
        if (response.statusCode !== 200) {
          throw new ModelStatusError(response.statusCode);
        }
        return { mediaType: String(response.headers["content-type"] ?? ""), content };
      } catch (cause) {
        signal.throwIfAborted();
        throw cause instanceof ApiError
          ? cause
          : new ApiError("service_unavailable", "the model server connection failed", { cause });
      }
    },
  };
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
