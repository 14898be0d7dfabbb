import assert from "node:assert";

import { FREE_DAILY_QUOTA } from "@lehja/contract";

import type { Database } from "../db/connection";
import { createBatcher } from "./batcher";
import { getIstDate } from "./ist-day";
import type { QuotaOwner } from "./usage-queries";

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

export type ReservationStore = {
  /** Inserts a reservation, unless its idempotency key is in use or the owner's quota is spent. */
  reserveRecord: (owner: QuotaOwner, reservation: Reservation) => Promise<ReservationResult>;
  /** Completes the reservation `id`, and returns the owner's completed count on the day of `time`. */
  completeRecord: (owner: QuotaOwner, time: Date, id: number) => Promise<number>;
};

// Each statement takes a JSON array of usage_records rows, and returns one row for each owner.
// lock_usage_records is defined in server/migrations. It takes the owner's advisory lock.
const RESERVE_STATEMENT = `
  with requests as materialized (
    select * from json_populate_recordset(null::usage_records, $1) as request, lateral (
      select
        count(*) filter (where date = request.date) as live_count,
        json_agg(json_build_object(
          'id', id,
          'hasSameBody', request_hash = request.request_hash,
          'isCompleted', expires_at is null
        )) filter (
          where idempotency_key = request.idempotency_key
            and created_at > request.created_at - interval '10 minutes'
        ) -> 0 as previous_request
      -- Yesterday's records are included, because a key may be repeated across midnight.
      from lock_usage_records(request.device_id, request.user_id, request.date - 1)
      where expires_at is null or expires_at > request.created_at
    ) as live_records
  ), reservations as (
    insert into usage_records
      (device_id, user_id, date, created_at, expires_at, idempotency_key, request_hash)
    select device_id, user_id, date, created_at, expires_at, idempotency_key, request_hash
    from requests where previous_request is null and live_count < ${FREE_DAILY_QUOTA}
    returning id, coalesce(user_id, device_id) as owner_id
  )
  select
    coalesce(user_id, device_id) as "ownerId",
    to_json(reservations.id) as "reservedId",
    previous_request as "previousRequest"
  from requests left join reservations on owner_id = coalesce(user_id, device_id)`;

const COMPLETE_STATEMENT = `
  with requests as (select * from json_populate_recordset(null::usage_records, $1)),
  completions as (
    update usage_records set expires_at = null where id = any(array(select id from requests))
  )
  select coalesce(user_id, device_id) as "ownerId", (
    select count(*)::int from lock_usage_records(request.device_id, request.user_id, request.date)
    where date = request.date and (expires_at is null or id = request.id)
  ) as "completedCount"
  from requests as request`;

/**
 * Returns a function that runs `statement` for one row. Concurrent calls share a round trip and a
 * commit. Every batch locks its owners in the same order, so batches cannot deadlock.
 */
function batchStatement<Result>(
  database: Database,
  statement: string,
): (owner: QuotaOwner, columns: object) => Promise<Result> {
  const addRow = createBatcher((rows: object[]) =>
    database.$client.query<Result & { ownerId: string }>(statement, [JSON.stringify(rows)]),
  );
  return async ({ deviceId, userId }, columns) => {
    const ownerId = userId ?? deviceId;
    const { rows } = await addRow(ownerId, { device_id: deviceId, user_id: userId, ...columns });
    const result = rows.find((row) => row.ownerId === ownerId);
    assert(result);
    return result;
  };
}

/** Every Free request makes both writes. Unbatched, they are over a third of its CPU time. */
export function createReservationStore(database: Database): ReservationStore {
  const reserveRow = batchStatement<ReservationResult>(database, RESERVE_STATEMENT);
  const completeRow = batchStatement<{ completedCount: number }>(database, COMPLETE_STATEMENT);
  return {
    reserveRecord: (owner, { createdAt, expiresAt, idempotencyKey, requestHash }) =>
      reserveRow(owner, {
        date: getIstDate(createdAt),
        created_at: createdAt,
        expires_at: expiresAt,
        idempotency_key: idempotencyKey,
        request_hash: requestHash,
      }),
    completeRecord: async (owner, time, id) =>
      (await completeRow(owner, { id, date: getIstDate(time) })).completedCount,
  };
}
