import { ERROR_STATUS_BY_CODE, type ErrorResponse } from "@lehja/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { isConnectionError } from "../db/connection-error";
import { ApiError } from "./api-error";

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError("payload_too_large", "request body exceeds the route's size limit");
  }
  if (error.statusCode === 415) {
    return new ApiError("unsupported_media", "Content-Type is not accepted by this route");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError("invalid_request", error.message);
  }
  if (isConnectionError(error)) {
    return new ApiError("service_unavailable", "the database is unreachable", { cause: error });
  }
  return new ApiError("internal_error", "unexpected server error", { cause: error });
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  const status = ERROR_STATUS_BY_CODE[apiError.code];
  if (status >= 500) {
    request.log.error({ err: apiError }, "request failed");
  }
  const body: ErrorResponse = {
    code: apiError.code,
    message: apiError.message,
    ...apiError.details,
  };
  reply.status(status).send(body);
}
