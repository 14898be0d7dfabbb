import { FREE_DAILY_QUOTA } from "@lehja/contract";
import { and, eq, isNull, lt, sql } from "drizzle-orm";

import type { Database, Transaction } from "../db/connection";
import { usageRecords } from "../db/schema/usage";
import { getIstDate } from "./ist-day";

/** The quota belongs to the user or, for a guest, to the device. */
type QuotaOwner = { deviceId: string; userId: string | null };

type Reservation = {
  createdAt: Date;
  expiresAt: Date;
  idempotencyKey: string | undefined;
  requestHash: string | undefined;
};

/** An earlier request with the same idempotency key. */
export type PreviousRequest = { id: number; hasSameBody: boolean; isCompleted: boolean };

/** Both fields are null if the quota is spent. */
type ReservationResult = { reservedId: number | null; previousRequest: PreviousRequest | null };

// These statements run on every Free request, so each is prepared and takes one round trip.
// lock_usage_records is defined in server/migrations. It takes the owner's advisory lock.
const RESERVE_STATEMENT = `
  with live_records as (
    -- Yesterday's records are included, because a key may be repeated across midnight.
    select * from lock_usage_records($1, $2, $3::date - 1)
    where expires_at is null or expires_at > $4
  ), previous_request as (
    select id, request_hash = $7 as "hasSameBody", expires_at is null as "isCompleted"
    from live_records
    where idempotency_key = $6 and created_at > $4 - interval '10 minutes'
    limit 1
  ), reservation as (
    insert into usage_records
      (device_id, user_id, date, created_at, expires_at, idempotency_key, request_hash)
    select $1, $2, $3, $4, $5, $6, $7
    where not exists (select from previous_request)
      and (select count(*) from live_records where date = $3) < ${FREE_DAILY_QUOTA}
    returning id
  )
  select
    (select to_json(id) from reservation) as "reservedId",
    (select to_json(previous_request) from previous_request) as "previousRequest"`;

const COMPLETE_STATEMENT = `
  with completion as (update usage_records set expires_at = null where id = $4)
  select count(*) from lock_usage_records($1, $2, $3)
  where date = $3 and (expires_at is null or id = $4)`;

const COUNT_STATEMENT = `
  select count(*) from lock_usage_records($1, $2, $3)
  where date = $3 and expires_at is null`;

/** Inserts a reservation, unless its idempotency key is in use or the owner's quota is spent. */
export async function reserveUsageRecord(
  database: Database,
  { deviceId, userId }: QuotaOwner,
  { createdAt, expiresAt, idempotencyKey, requestHash }: Reservation,
): Promise<ReservationResult> {
  const date = getIstDate(createdAt);
  const { rows } = await database.$client.query<ReservationResult>({
    name: "reserve_usage_record",
    text: RESERVE_STATEMENT,
    values: [deviceId, userId, date, createdAt, expiresAt, idempotencyKey, requestHash],
  });
  return rows[0]!;
}

/** Completes the reservation `id`, and returns the owner's completed count on the day of `time`. */
export async function completeUsageRecord(
  database: Database,
  { deviceId, userId }: QuotaOwner,
  time: Date,
  id: number,
): Promise<number> {
  const { rows } = await database.$client.query<{ count: string }>({
    name: "complete_usage_record",
    text: COMPLETE_STATEMENT,
    values: [deviceId, userId, getIstDate(time), id],
  });
  return Number(rows[0]!.count);
}

export async function countCompletedUsageRecords(
  database: Database,
  { deviceId, userId }: QuotaOwner,
  time: Date,
): Promise<number> {
  const { rows } = await database.$client.query<{ count: string }>({
    name: "count_completed_usage_records",
    text: COUNT_STATEMENT,
    values: [deviceId, userId, getIstDate(time)],
  });
  return Number(rows[0]!.count);
}

/** Increments the record's `repeatCount`. Returns false if it has reached `maxRepeatCount`. */
export async function incrementRepeatCount(
  database: Database,
  id: number,
  maxRepeatCount: number,
): Promise<boolean> {
  const { rowCount } = await database
    .update(usageRecords)
    .set({ repeatCount: sql`${usageRecords.repeatCount} + 1` })
    .where(and(eq(usageRecords.id, id), lt(usageRecords.repeatCount, maxRepeatCount)));
  return rowCount === 1;
}

export async function deleteUsageRecord(database: Database, id: number): Promise<void> {
  await database.delete(usageRecords).where(eq(usageRecords.id, id));
}

/** Assigns the device's guest records of the day of `time` to the user, so a sign-in refills nothing. */
export async function assignGuestUsage(
  database: Database | Transaction,
  { deviceId, userId }: { deviceId: string; userId: string },
  time: Date,
): Promise<void> {
  await database
    .update(usageRecords)
    .set({ userId })
    .where(
      and(
        eq(usageRecords.deviceId, deviceId),
        eq(usageRecords.date, getIstDate(time)),
        isNull(usageRecords.userId),
      ),
    );
}

/** Deletes the records that no request at `time` reads: those older than the previous IST day. */
export async function deleteExpiredUsage(database: Database, time: Date): Promise<void> {
  await database
    .delete(usageRecords)
    .where(lt(usageRecords.date, sql`${getIstDate(time)}::date - 1`));
}
