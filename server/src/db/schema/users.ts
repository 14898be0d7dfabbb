import type { Entitlement, Mode, Plan } from "@lehja/contract";
import { bigint, index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** Null once deletion is requested. */
  email: text().unique(),
  homeLang: text().notNull().default("en"),
  defaultMode: text().$type<Mode>().notNull().default("casual"),
  /** The highest revision that sync has given to a translation of this user. */
  syncRevision: bigint({ mode: "number" }).notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  deletionRequestedAt: timestamp({ withTimezone: true }),
});

/** A user without a row is on the Free plan. */
export const entitlements = pgTable("entitlements", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  plan: text().$type<Plan>().notNull(),
  status: text().$type<Entitlement["status"]>().notNull(),
  currentPeriodEnd: timestamp({ withTimezone: true }),
  source: text().$type<Entitlement["source"]>(),
  externalRef: text().notNull(),
});

/** The owner of each verified store purchase, including those that a better plan has replaced. */
export const purchases = pgTable(
  "purchases",
  {
    externalRef: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [index("purchases_user_index").on(table.userId)],
);
