import assert from "node:assert";
import { createHmac, randomInt } from "node:crypto";

import {
  RESEND_INTERVAL_SECONDS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from "@lehja/contract";
import { and, eq, gt, isNotNull, lt, lte, max, sql } from "drizzle-orm";

import type { Config } from "../config";
import type { Database } from "../db/connection";
import { signInCodes } from "../db/schema/sessions";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/api-error";

const CODE_TTL_MS = SIGN_IN_CODE_TTL_MINUTES * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;
/** More than one, so that the app can repeat a request whose response was lost. */
const MAX_SENDS_PER_RESEND_INTERVAL = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Codes and addresses are easy to enumerate, so their hashes are keyed. */
function computeHmac(config: Config, value: string): string {
  return createHmac("sha256", config.AUTH_SECRET).update(value).digest("base64url");
}

function hashCode(config: Config, email: string, code: string): string {
  return computeHmac(config, `${email} ${code}`);
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

/** Returns the limits on unused codes for one address. The daily limit is 20 by default. */
function getSendLimits(config: Config): { windowMs: number; maxCount: number }[] {
  return [
    { windowMs: RESEND_INTERVAL_SECONDS * 1000, maxCount: MAX_SENDS_PER_RESEND_INTERVAL },
    { windowMs: DAY_MS, maxCount: Math.ceil(config.RATE_LIMIT_PER_MINUTE / 12) },
  ];
}

/** Counts a send against the limits of `email`, and returns the id of its row. */
function reserveSend(
  { config, database, getCurrentTime }: Dependencies,
  email: string,
): Promise<number> {
  const emailHash = computeHmac(config, email);
  const time = getCurrentTime();
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`);
    for (const { windowMs, maxCount } of getSendLimits(config)) {
      const windowStart = new Date(time.getTime() - windowMs);
      const sendCount = await transaction.$count(
        signInCodes,
        and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.createdAt, windowStart)),
      );
      if (sendCount >= maxCount) {
        const limit = `${maxCount} per ${windowMs / 1000} seconds`;
        throw new ApiError("rate_limited", `code count for this email exceeds ${limit}`);
      }
    }
    const [row] = await transaction
      .insert(signInCodes)
      .values({ emailHash, createdAt: time })
      .returning({ id: signInCodes.id });
    assert(row);
    return row.id;
  });
}

/** Mails a new code to `email`. A failed send is not counted, and leaves the previous code valid. */
export async function issueSignInCode(dependencies: Dependencies, email: string): Promise<void> {
  const { config, database, mailer } = dependencies;
  const id = await reserveSend(dependencies, email);
  const code = generateCode();
  try {
    await mailer.sendSignInCode(email, code);
  } catch (error) {
    await database.delete(signInCodes).where(eq(signInCodes.id, id));
    throw new ApiError("service_unavailable", "the SMTP server did not accept the message", {
      cause: error,
    });
  }
  // Stored only now: otherwise each failed, uncounted send would allow more guesses.
  await database
    .update(signInCodes)
    .set({ codeHash: hashCode(config, email, code) })
    .where(eq(signInCodes.id, id));
}

/** Consumes the newest code of `email`. Throws `code_invalid` or `code_expired` if it cannot. */
export async function redeemSignInCode(
  { config, database, getCurrentTime }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const matchesEmail = eq(signInCodes.emailHash, computeHmac(config, email));
  const newestId = database
    .select({ id: max(signInCodes.id) })
    .from(signInCodes)
    .where(and(matchesEmail, isNotNull(signInCodes.codeHash)));

  // One statement checks and counts the attempt, so concurrent guesses cannot exceed the limit.
  const [row] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.id, newestId),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.createdAt, new Date(getCurrentTime().getTime() - CODE_TTL_MS)),
      ),
    )
    .returning();
  if (!row) {
    throw new ApiError("code_expired", "email has no unexpired code with attempts remaining");
  }
  if (row.codeHash !== hashCode(config, email, code)) {
    throw new ApiError("code_invalid", "code does not match");
  }

  const deletedRows = await database
    .delete(signInCodes)
    .where(and(matchesEmail, lte(signInCodes.id, row.id)))
    .returning({ id: signInCodes.id });
  if (!deletedRows.some(({ id }) => id === row.id)) {
    throw new ApiError("code_expired", "a concurrent request used the code");
  }
}

/** Deletes the codes that no longer count against a send limit. */
export async function deleteExpiredCodes(database: Database, time: Date): Promise<void> {
  await database
    .delete(signInCodes)
    .where(lte(signInCodes.createdAt, new Date(time.getTime() - DAY_MS)));
}
