import { and, eq, isNull, lt, sql } from "drizzle-orm";

import type { Database, Transaction } from "../db/connection";
import { usageRecords } from "../db/schema/usage";
import { getIstDate } from "./ist-day";

/** The quota belongs to the user or, for a guest, to the device. */
export type QuotaOwner = { deviceId: string; userId: string | null };

export async function countCompletedUsageRecords(
  database: Database,
  { deviceId, userId }: QuotaOwner,
  time: Date,
): Promise<number> {
  const { rows } = await database.$client.query<{ count: string }>({
    name: "count_completed_usage_records",
    text: "select count(*) from lock_usage_records($1, $2, $3) where date = $3 and expires_at is null",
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

/** Assigns the device's guest records of the day of `time` to the user, so a sign-in resets no quota. */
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
