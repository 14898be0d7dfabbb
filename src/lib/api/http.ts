import { errorResponseSchema } from "@lehja/contract";
import type { z } from "zod";

import { RequestError } from "./request-error";

export type BinaryBody = { bytes: Uint8Array<ArrayBuffer>; contentType: string };

export type HttpRequest<Result> = {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  path: string;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  json?: unknown;
  upload?: BinaryBody;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
  /** The request is cancelled when any of them aborts. */
  signals?: AbortSignal[];
  parseBody: (body: BinaryBody) => Result;
};

/** Returns a parser that rejects any body but JSON of `schema`, such as a captive portal's page. */
export function createJsonParser<Result>(schema: z.ZodType<Result>): (body: BinaryBody) => Result {
  return ({ bytes, contentType }) => {
    try {
      return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    } catch {
      throw new RequestError(
        "invalid_response",
        `body of type ${contentType} does not match the contract`,
      );
    }
  };
}

function createResponseError(status: number, body: BinaryBody): RequestError {
  try {
    const { code, message, ...details } = createJsonParser(errorResponseSchema)(body);
    return new RequestError(code, message, details);
  } catch {
    // A proxy in front of the server answers with its own error page.
    return new RequestError(
      status >= 500 ? "service_unavailable" : "invalid_response",
      `status ${status} has no error body`,
    );
  }
}

function formatQuery(query: Record<string, string | undefined> = {}): string {
  const entries = Object.entries(query).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return entries.length === 0 ? "" : `?${new URLSearchParams(entries).toString()}`;
}

/** Sends `request` to the server at `apiUrl`. Every failure is a `RequestError`. */
export async function sendRequest<Result>(
  apiUrl: string,
  request: HttpRequest<Result>,
): Promise<Result> {
  const { method, path, json, upload, timeoutMs, signals = [] } = request;
  const contentType = json === undefined ? upload?.contentType : "application/json";
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  // React Native's AbortSignal.any would leave a listener on the session's signal for each request.
  signals.forEach((signal) => signal.addEventListener("abort", abortRequest));

  let result: { status: number; body: BinaryBody } | null;
  try {
    signals.forEach((signal) => signal.throwIfAborted());
    const response = await fetch(apiUrl.replace(/\/$/, "") + path + formatQuery(request.query), {
      method,
      headers: { ...request.headers, ...(contentType && { "Content-Type": contentType }) },
      body: upload?.bytes ?? JSON.stringify(json),
      signal: controller.signal,
    });
    const bytes = new Uint8Array(await response.arrayBuffer());
    result = {
      status: response.status,
      body: { bytes, contentType: response.headers.get("Content-Type") ?? "" },
    };
  } catch {
    // expo/fetch throws the same error for an abort and a network failure, so the signals decide.
    result = null;
  } finally {
    clearTimeout(timer);
    signals.forEach((signal) => signal.removeEventListener("abort", abortRequest));
  }

  if (signals.some((signal) => signal.aborted)) {
    throw new RequestError("cancelled", `${method} ${path} was cancelled`);
  }
  if (controller.signal.aborted) {
    throw new RequestError("timeout", `${method} ${path} exceeded timeoutMs ${timeoutMs}`);
  }
  if (result === null) {
    throw new RequestError("network", `${method} ${path} did not reach the server`);
  }
  if (result.status >= 300) {
    throw createResponseError(result.status, result.body);
  }
  return request.parseBody(result.body);
}
