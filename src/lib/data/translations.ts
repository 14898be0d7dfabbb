import type { Translation } from "@lehja/contract";

import type { Database, Queries } from "./database";
import { fromRow, toRow, type TranslationRow } from "./translation-rows";

export type TranslationChanges = Partial<Pick<Translation, "starred" | "note">>;

/** Returns a time after `updatedAt`, even if this phone's clock is behind the one that wrote it. */
export function getNextUpdateTime(updatedAt: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(updatedAt) + 1)).toISOString();
}

export async function insertTranslation(
  queries: Queries,
  ownerId: string,
  translation: Translation,
): Promise<void> {
  const row = toRow(ownerId, translation, "pending");
  const columns = Object.keys(row);
  await queries.runStatement(
    `INSERT INTO translations (${columns.join()}) VALUES (${columns.map(() => "?").join()})`,
    Object.values(row),
  );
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
      `UPDATE translations SET starred = ?, note = ?, searchText = ?, updatedAt = ?, syncState = 'pending'
       WHERE ownerId = ? AND id = ?`,
      [starred, note, searchText, getNextUpdateTime(stored.updatedAt, now), ownerId, id],
    );
  });
}
