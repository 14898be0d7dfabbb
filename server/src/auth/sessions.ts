import { randomUUID } from "node:crypto";

import type { Tokens } from "@lehja/contract";
import { and, eq, inArray, lte, ne } from "drizzle-orm";

import { assertNotDeleted } from "../account/users";
import type { Database, Transaction } from "../db/connection";
import { sessions, tokenPairs } from "../db/schema/sessions";
import { users } from "../db/schema/users";
import { ApiError } from "../http/api-error";
import { generateToken, hashToken } from "./tokens";

const SESSION_TOKEN_TTL_MS = 60 * 60 * 1000;
/** A session ends after this long without a refresh. */
const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 60 * 60 * 1000;

function getSessionExpiry(time: Date): Date {
  return new Date(time.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

async function issueTokens(
  transaction: Transaction,
  sessionId: string,
  generation: number,
  time: Date,
): Promise<Tokens> {
  const tokens = { sessionToken: generateToken(), refreshToken: generateToken() };
  await transaction.insert(tokenPairs).values({
    sessionTokenHash: hashToken(tokens.sessionToken),
    refreshTokenHash: hashToken(tokens.refreshToken),
    sessionId,
    generation,
    sessionTokenExpiresAt: new Date(time.getTime() + SESSION_TOKEN_TTL_MS),
  });
  return tokens;
}

export async function createSession(
  transaction: Transaction,
  userId: string,
  time: Date,
): Promise<Tokens> {
  const id = randomUUID();
  await transaction.insert(sessions).values({ id, userId, expiresAt: getSessionExpiry(time) });
  return issueTokens(transaction, id, 0, time);
}

/**
 * Issues the successor of `refreshToken`, which stays valid until a successor is used: a client
 * that lost the response can repeat the request.
 */
export function refreshSession(
  database: Database,
  refreshToken: string,
  time: Date,
): Promise<Tokens> {
  const refreshTokenHash = hashToken(refreshToken);
  return database.transaction(async (transaction) => {
    const [session] = await transaction
      .select({
        id: sessions.id,
        expiresAt: sessions.expiresAt,
        generation: tokenPairs.generation,
        deletionRequestedAt: users.deletionRequestedAt,
      })
      .from(tokenPairs)
      .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(tokenPairs.refreshTokenHash, refreshTokenHash))
      .for("update", { of: sessions });
    if (!session) {
      throw new ApiError("unauthorized", "refreshToken is unknown or revoked");
    }
    assertNotDeleted(session);
    if (session.expiresAt <= time) {
      throw new ApiError("unauthorized", "refreshToken has expired");
    }

    // The client has proved that it holds this pair, so it needs no earlier or sibling pair.
    await transaction
      .delete(tokenPairs)
      .where(
        and(
          eq(tokenPairs.sessionId, session.id),
          lte(tokenPairs.generation, session.generation),
          ne(tokenPairs.refreshTokenHash, refreshTokenHash),
        ),
      );
    await transaction
      .update(sessions)
      .set({ expiresAt: getSessionExpiry(time) })
      .where(eq(sessions.id, session.id));
    return issueTokens(transaction, session.id, session.generation + 1, time);
  });
}

/** Revokes every token of the session that issued `sessionToken`, which may have expired. */
export async function deleteSession(database: Database, sessionToken: string): Promise<void> {
  const sessionIds = database
    .select({ id: tokenPairs.sessionId })
    .from(tokenPairs)
    .where(eq(tokenPairs.sessionTokenHash, hashToken(sessionToken)));
  await database.delete(sessions).where(inArray(sessions.id, sessionIds));
}

export async function deleteExpiredSessions(database: Database, time: Date): Promise<void> {
  await database.delete(sessions).where(lte(sessions.expiresAt, time));
}
