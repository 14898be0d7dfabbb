import type { SyncChange } from "@lehja/contract";
import { bigint, jsonb, pgTable, primaryKey, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { users } from "./users";

/** The latest version of each synced record. Clients choose `id`, so it is unique per user only. */
export const translations = pgTable(
  "translations",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
    /** The translation, or the tombstone that replaced it. */
    change: jsonb().$type<SyncChange>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex("translations_revision_index").on(table.userId, table.revision),
  ],
);

export type TranslationRow = typeof translations.$inferSelect;

/**
 * One row for each push that stored a record. A restored database issues the same revisions again,
 * but never the same `id`.
 */
export const syncCheckpoints = pgTable(
  "sync_checkpoints",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The highest revision of the push. */
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [uniqueIndex("sync_checkpoints_revision_index").on(table.userId, table.revision)],
);
