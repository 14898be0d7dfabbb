import { pino, type DestinationStream, type Logger } from "pino";

import { ApiError } from "./http/api-error";

type SerializedError = {
  type: string;
  code?: unknown;
  message?: string;
  stack?: string;
  cause?: SerializedError;
};

/**
 * Omits the message of every error but `ApiError`: database, SMTP and model client errors quote
 * query parameters, addresses and prompts, and the logs must hold no user data.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stack = error.stack ?? "";
  const messageEndIndex = stack.indexOf(error.message) + error.message.length;
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    message: error instanceof ApiError ? error.message : undefined,
    stack: stack
      .slice(messageEndIndex)
      .match(/^ {4}at .*$/gm)
      ?.join("\n"),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ err }, "message")`. Without a message, pino copies the error's. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
