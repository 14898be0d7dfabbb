import { FREE_DAILY_QUOTA } from "@lehja/contract";
import type { FastifyRequest } from "fastify";

import type { Caller } from "../auth/caller";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import { getIdempotencyKey } from "../http/headers";
import { hashRequest, recordRepeat } from "./idempotency";
import { countCompletedUsageRecords, deleteUsageRecord } from "./usage-queries";

/** A reservation that is neither completed nor deleted expires this long after the inference timeout. */
const RESERVATION_MARGIN_MS = 10_000;

function createQuotaError(): ApiError {
  return new ApiError("quota_exceeded", `the daily quota of ${FREE_DAILY_QUOTA} is spent`, {
    left: 0,
  });
}

function toRemainingCount(completedCount: number): number {
  return Math.max(0, FREE_DAILY_QUOTA - completedCount);
}

/** Returns the translations that remain in the caller's quota today, or null on Pro. */
export async function getRemainingCount(
  { database, getCurrentTime }: Dependencies,
  caller: Caller,
): Promise<number | null> {
  if (caller.isPro) {
    return null;
  }
  return toRemainingCount(await countCompletedUsageRecords(database, caller, getCurrentTime()));
}

/** Throws `quota_exceeded` if the caller's quota is spent. It uses no quota. */
export async function assertQuotaRemains(
  dependencies: Dependencies,
  caller: Caller,
): Promise<void> {
  if ((await getRemainingCount(dependencies, caller)) === 0) {
    throw createQuotaError();
  }
}

/** Returns the id of a new reservation, or null if `request` repeats one that is already counted. */
async function reserveQuota(
  { config, database, getCurrentTime, reservationStore }: Dependencies,
  request: FastifyRequest,
): Promise<number | null> {
  const idempotencyKey = getIdempotencyKey(request);
  const createdAt = getCurrentTime();
  const { reservedId, previousRequest } = await reservationStore.reserveRecord(request.caller, {
    createdAt,
    expiresAt: new Date(createdAt.getTime() + config.INFERENCE_TIMEOUT_MS + RESERVATION_MARGIN_MS),
    idempotencyKey,
    requestHash: idempotencyKey && hashRequest(request, config.AUTH_SECRET),
  });
  if (previousRequest) {
    await recordRepeat(database, previousRequest);
    return null;
  }
  if (reservedId === null) {
    throw createQuotaError();
  }
  return reservedId;
}

/**
 * Runs `operation` under a reservation of the caller's quota. The request is counted unless the
 * operation throws or returns `isCounted: false`, or the client has disconnected.
 */
export async function runWithQuota<Result>(
  dependencies: Dependencies,
  request: FastifyRequest,
  operation: () => Promise<{ result: Result; isCounted: boolean }>,
): Promise<{ result: Result; remainingCount: number | null }> {
  const { database, getCurrentTime, reservationStore } = dependencies;
  const { caller } = request;
  const reservedId = caller.isPro ? null : await reserveQuota(dependencies, request);
  if (reservedId === null) {
    const { result } = await operation();
    return { result, remainingCount: await getRemainingCount(dependencies, caller) };
  }

  let isCompleted = false;
  try {
    const { result, isCounted } = await operation();
    if (!isCounted || request.socket.destroyed) {
      return { result, remainingCount: await getRemainingCount(dependencies, caller) };
    }
    const count = await reservationStore.completeRecord(caller, getCurrentTime(), reservedId);
    isCompleted = true;
    return { result, remainingCount: toRemainingCount(count) };
  } finally {
    if (!isCompleted) {
      await deleteUsageRecord(database, reservedId).catch((error: unknown) =>
        request.log.warn({ err: error }, "quota reservation was left to expire"),
      );
    }
  }
}
