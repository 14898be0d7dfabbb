import { createHash, randomBytes } from "node:crypto";

import type { FastifyRequest } from "fastify";

import { ApiError } from "../http/api-error";

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
}

/** A token is 256 random bits, so its hash needs no salt or key. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/** Returns the session token of `request`, or null if it has no Authorization header. */
export function getSessionToken(request: FastifyRequest): string | null {
  const { authorization } = request.headers;
  if (authorization === undefined) {
    return null;
  }
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (token === undefined) {
    throw new ApiError("unauthorized", "header Authorization must be `Bearer <sessionToken>`");
  }
  return token;
}
