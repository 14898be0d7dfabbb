import type { Entitlement, Mode, Plan } from "@lehja/contract";
import { pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** Null once deletion is requested. */
  email: text().unique(),
  homeLang: text().notNull().default("en"),
  defaultMode: text().$type<Mode>().notNull().default("casual"),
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
