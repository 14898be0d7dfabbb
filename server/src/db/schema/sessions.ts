import { bigint, index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

import { users } from "./users";

/** One row for each mailed code, until a sign-in or the purge. Only the newest code is valid. */
export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    emailHash: text().notNull(),
    /** Null until the SMTP server has accepted the message. */
    codeHash: text(),
    attemptCount: integer().notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index("sign_in_codes_email_index").on(table.emailHash)],
);

/** One row for each sign-in. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Each refresh extends it. */
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index("sessions_user_index").on(table.userId)],
);

/** The tokens that a sign-in or a refresh issued. */
export const tokenPairs = pgTable(
  "token_pairs",
  {
    sessionTokenHash: text().primaryKey(),
    refreshTokenHash: text().notNull().unique("token_pairs_refresh_token_hash_unique"),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    /** 0 for a sign-in. A refresh issues the generation after that of its refresh token. */
    generation: integer().notNull(),
    sessionTokenExpiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index("token_pairs_session_index").on(table.sessionId)],
);
