import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { ApiError } from "./api-error";

const uuidSchema = z.guid().toLowerCase();

function parseUuidHeader(name: string, value: unknown): string {
  const result = uuidSchema.safeParse(value);
  if (!result.success) {
    throw new ApiError("invalid_request", `header ${name} must be a UUID`);
  }
  return result.data;
}

export function getDeviceId(request: FastifyRequest): string {
  return parseUuidHeader("X-Device-Id", request.headers["x-device-id"]);
}

export function getIdempotencyKey(request: FastifyRequest): string | undefined {
  const value = request.headers["idempotency-key"];
  return value === undefined ? undefined : parseUuidHeader("Idempotency-Key", value);
}
