import type { FastifyReply } from "fastify";

import { ApiError } from "./api-error";

/** Returns a signal that aborts if the client disconnects before `reply` is sent. */
export function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const abortIfUnsent = (): void => {
    if (!reply.raw.writableEnded) {
      controller.abort(new ApiError("invalid_request", "the client closed the connection"));
    }
  };
  if (reply.raw.destroyed) {
    abortIfUnsent();
  } else {
    reply.raw.once("close", abortIfUnsent);
  }
  return controller.signal;
}
