import type { RateLimitOptions } from "@fastify/rate-limit";
import {
  codeRequestSchema,
  refreshRequestSchema,
  tokensSchema,
  verifyRequestSchema,
  type Tokens,
} from "@lehja/contract";
import { z } from "zod";

import { findOrCreateUser } from "../account/users";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import type { App } from "../http/app-type";
import { getDeviceId } from "../http/headers";
import { assignGuestUsage } from "../quota/usage-queries";
import { createSession, deleteSession, refreshSession } from "./sessions";
import { issueSignInCode, redeemSignInCode } from "./sign-in-codes";
import { getSessionToken } from "./tokens";

function signInUser(
  { database, getCurrentTime }: Dependencies,
  email: string,
  deviceId: string,
): Promise<Tokens> {
  const time = getCurrentTime();
  return database.transaction(async (transaction) => {
    const userId = await findOrCreateUser(transaction, email, time);
    await assignGuestUsage(transaction, { deviceId, userId }, time);
    return createSession(transaction, userId, time);
  });
}

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  const { config, database, getCurrentTime } = dependencies;

  // Stops one client from mailing many addresses. It counts by IP address, because a client
  // chooses its own device id.
  const codeRateLimit: RateLimitOptions = {
    max: Math.ceil(config.RATE_LIMIT_PER_MINUTE / 2),
    timeWindow: "1 hour",
    errorResponseBuilder: (_request, { max }) =>
      new ApiError("rate_limited", `code request count exceeds ${max} per hour`),
  };

  app.post(
    "/auth/code",
    {
      config: { rateLimit: codeRateLimit },
      schema: { body: codeRequestSchema, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await issueSignInCode(dependencies, request.body.email);
      return reply.status(204).send();
    },
  );

  app.post(
    "/auth/verify",
    { schema: { body: verifyRequestSchema, response: { 200: tokensSchema } } },
    async (request) => {
      const { email, code } = request.body;
      await redeemSignInCode(dependencies, email, code);
      return signInUser(dependencies, email, getDeviceId(request));
    },
  );

  app.post(
    "/auth/refresh",
    { schema: { body: refreshRequestSchema, response: { 200: tokensSchema } } },
    (request) => refreshSession(database, request.body.refreshToken, getCurrentTime()),
  );

  app.post(
    "/auth/sign-out",
    { schema: { response: { 204: z.undefined() } } },
    async (request, reply) => {
      const sessionToken = getSessionToken(request);
      if (sessionToken !== null) {
        await deleteSession(database, sessionToken);
      }
      return reply.status(204).send();
    },
  );
}
