import type { ErrorCode, ErrorDetails } from "@lehja/contract";

/** An error response. `message` is logged, so it must not quote user text, emails or tokens. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(
    code: ErrorCode,
    message: string,
    { cause, ...details }: ErrorDetails & ErrorOptions = {},
  ) {
    super(message, { cause });
    this.code = code;
    this.details = details;
  }
}
