import type { Translation } from "@lehja/contract";

import type { Database, Queries } from "./database";
import { deleteRows, upsertRows } from "./record-writes";
import { fromRow, toRow, type TranslationRow } from "./translation-rows";

export type TranslationChanges = Partial<Pick<Translation, "starred" | "note">>;

/**
 * A time after the row's `updatedAt`, even if this phone's clock is behind the one that wrote it.
 * Its parameter is the current time.
 */
const NEXT_UPDATE_TIME_SQL = "max(?, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds'))";

export async function insertTranslation(
  queries: Queries,
  ownerId: string,
  translation: Translation,
): Promise<void> {
  await upsertRows(queries, "translations", [toRow(ownerId, translation, "pending")]);
}

export async function findTranslation(
  queries: Queries,
  ownerId: string,
  id: string,
): Promise<Translation | null> {
  const [row] = await queries.selectRows<TranslationRow>(
    "SELECT * FROM translations WHERE ownerId = ? AND id = ?",
    [ownerId, id],
  );
  return row ? fromRow(row) : null;
}

/** Applies `changes` and marks the row pending. Does nothing if the translation was deleted. */
export function updateTranslation(
  database: Database,
  ownerId: string,
  id: string,
  changes: TranslationChanges,
  now: Date,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const stored = await findTranslation(transaction, ownerId, id);
    if (stored === null) {
      return;
    }
    const { starred, note, searchText } = toRow(ownerId, { ...stored, ...changes }, "pending");
    await transaction.runStatement(
      `UPDATE translations
       SET starred = ?, note = ?, searchText = ?, updatedAt = ${NEXT_UPDATE_TIME_SQL}, syncState = 'pending'
       WHERE ownerId = ? AND id = ?`,
      [starred, note, searchText, now.toISOString(), ownerId, id],
    );
  });
}

/** Replaces the tombstone of `translation`, if it has one, with a newer pending row. */
export function restoreTranslation(
  database: Database,
  ownerId: string,
  translation: Translation,
  now: Date,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [nextVersion] = await transaction.selectRows<{ updatedAt: string }>(
      `SELECT ${NEXT_UPDATE_TIME_SQL} AS updatedAt FROM tombstones WHERE ownerId = ? AND id = ?`,
      [now.toISOString(), ownerId, translation.id],
    );
    if (nextVersion) {
      await deleteRows(transaction, "tombstones", ownerId, [translation]);
      await insertTranslation(transaction, ownerId, { ...translation, ...nextVersion });
    }
  });
}

function replaceWithTombstones(
  database: Database,
  condition: string,
  parameters: string[],
  now: Date,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `INSERT INTO tombstones (ownerId, id, updatedAt, deletedAt, syncState)
       SELECT ownerId, id, ${NEXT_UPDATE_TIME_SQL}, ?, 'pending' FROM translations WHERE ${condition}`,
      [now.toISOString(), now.toISOString(), ...parameters],
    );
    await transaction.runStatement(`DELETE FROM translations WHERE ${condition}`, parameters);
  });
}

export function deleteTranslation(
  database: Database,
  ownerId: string,
  id: string,
  now: Date,
): Promise<void> {
  return replaceWithTombstones(database, "ownerId = ? AND id = ?", [ownerId, id], now);
}

export function deleteAllTranslations(
  database: Database,
  ownerId: string,
  { includesStarred }: { includesStarred: boolean },
  now: Date,
): Promise<void> {
  const condition = includesStarred ? "ownerId = ?" : "ownerId = ? AND starred = 0";
  return replaceWithTombstones(database, condition, [ownerId], now);
}
