import type { ErrorCode, ErrorDetails } from "@lehja/contract";

/** The server's error codes, and the ways in which a request fails on the phone. */
export type FailureCode =
  ErrorCode | "network" | "timeout" | "cancelled" | "invalid_response" | "unexpected";

/** A serialisable description of an error, for Redux state. */
export type Failure = { code: FailureCode } & ErrorDetails;

export class RequestError extends Error {
  readonly code: FailureCode;
  readonly details: ErrorDetails;

  constructor(code: FailureCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = "RequestError";
    this.code = code;
    this.details = details;
  }
}

export function toFailure(error: unknown): Failure {
  return error instanceof RequestError
    ? { code: error.code, ...error.details }
    : { code: "unexpected" };
}

/** Returns true if the server would have served the request on Pro. */
export function isPlanRefusal(code: string): code is "quota_exceeded" | "pro_required" {
  return code === "quota_exceeded" || code === "pro_required";
}
