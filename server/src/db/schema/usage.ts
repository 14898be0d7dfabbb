import { isNotNull } from "drizzle-orm";
import { bigint, date, index, pgTable, smallint, text, timestamp, uuid } from "drizzle-orm/pg-core";

import { users } from "./users";

/** One row for each request that counts against the Free quota. It holds no text. */
export const usageRecords = pgTable(
  "usage_records",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    deviceId: uuid().notNull(),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    /** The IST calendar date. */
    date: date().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** When the reservation expires. Null once the request has succeeded. */
    expiresAt: timestamp({ withTimezone: true }),
    idempotencyKey: uuid(),
    /** HMAC of the request. Null without an idempotency key. */
    requestHash: text(),
    /** How often the request was served again under its idempotency key. */
    repeatCount: smallint().notNull().default(0),
  },
  (table) => [
    index("usage_records_device_index").on(table.deviceId, table.date),
    index("usage_records_user_index").on(table.userId, table.date).where(isNotNull(table.userId)),
  ],
);
