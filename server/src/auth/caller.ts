import { FREE_ENTITLEMENT, isProEntitlement, type Entitlement } from "@lehja/contract";
import { eq, sql } from "drizzle-orm";

import { resolveEntitlement } from "../account/entitlements";
import { assertNotDeleted } from "../account/users";
import { sessions, tokenPairs } from "../db/schema/sessions";
import { entitlements, users } from "../db/schema/users";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import type { App } from "../http/app-type";
import { getDeviceId } from "../http/headers";
import { getSessionToken, hashToken } from "./tokens";

export type Caller = {
  deviceId: string;
  /** Null for a guest. */
  userId: string | null;
  entitlement: Entitlement;
  isPro: boolean;
};

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller;
  }
}

/** Returns the user id of `caller`. Throws `unauthorized` for a guest. */
export function requireUserId(caller: Caller): string {
  if (caller.userId === null) {
    throw new ApiError("unauthorized", "header Authorization is required");
  }
  return caller.userId;
}

/** Sets `request.caller` on the routes of `app`. An invalid token is an error, never a guest. */
export function registerCallerHook(app: App, { database, getCurrentTime }: Dependencies): void {
  // Prepared, because it runs on every signed-in request.
  const sessionQuery = database
    .select({
      tokenExpiresAt: tokenPairs.sessionTokenExpiresAt,
      user: { id: users.id, deletionRequestedAt: users.deletionRequestedAt },
      entitlementRow: entitlements,
    })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(eq(tokenPairs.sessionTokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session");

  async function identifyCaller(deviceId: string, sessionToken: string | null): Promise<Caller> {
    if (sessionToken === null) {
      return { deviceId, userId: null, entitlement: FREE_ENTITLEMENT, isPro: false };
    }
    const [session] = await sessionQuery.execute({ tokenHash: hashToken(sessionToken) });
    if (!session) {
      throw new ApiError("unauthorized", "sessionToken is unknown or revoked");
    }
    assertNotDeleted(session.user);
    const time = getCurrentTime();
    if (session.tokenExpiresAt <= time) {
      throw new ApiError("unauthorized", "sessionToken has expired");
    }
    const entitlement = resolveEntitlement(session.entitlementRow, time);
    const isPro = isProEntitlement(entitlement, time);
    return { deviceId, userId: session.user.id, entitlement, isPro };
  }

  app.decorateRequest("caller");
  app.addHook("onRequest", async (request) => {
    request.caller = await identifyCaller(getDeviceId(request), getSessionToken(request));
  });
}
