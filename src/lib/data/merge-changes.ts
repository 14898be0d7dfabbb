import { isTombstone, type SyncChange, type Translation } from "@lehja/contract";

import type { Queries } from "./database";
import { RECORD_TABLES } from "./owners";
import { deleteRows, upsertRows } from "./record-writes";
import { toRow } from "./translation-rows";

/** Drops each of `changes` that is older than the phone's version. The server wins a tie. */
async function dropOlderChanges(
  queries: Queries,
  ownerId: string,
  changes: SyncChange[],
): Promise<SyncChange[]> {
  const versions = await queries.selectRows<{ id: string; updatedAt: string }>(
    RECORD_TABLES.map(
      (table) =>
        `SELECT id, updatedAt FROM ${table} WHERE ownerId = ?1 AND id IN (SELECT value FROM json_each(?2))`,
    ).join(" UNION ALL "),
    [ownerId, JSON.stringify(changes.map(({ id }) => id))],
  );
  const storedTimeById = new Map(versions.map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]));
  return changes.filter(
    ({ id, updatedAt }) => Date.parse(updatedAt) >= (storedTimeById.get(id) ?? -Infinity),
  );
}

/** Merges the server's `changes` into the phone's records. Returns true if a translation changed. */
export async function mergeChanges(
  transaction: Queries,
  ownerId: string,
  changes: SyncChange[],
): Promise<boolean> {
  if (changes.length === 0) {
    return false;
  }
  const winningChanges = await dropOlderChanges(transaction, ownerId, changes);
  const tombstones = winningChanges.filter(isTombstone);
  const translations = winningChanges.filter(
    (change): change is Translation => !isTombstone(change),
  );

  const tombstoneRows = tombstones.map((change) => ({ ...change, ownerId, syncState: "synced" }));
  await upsertRows(transaction, "tombstones", tombstoneRows);
  const deletedCount = await deleteRows(transaction, "translations", ownerId, tombstones);

  const translationRows = translations.map((change) => toRow(ownerId, change, "synced"));
  const upsertedCount = await upsertRows(transaction, "translations", translationRows);
  await deleteRows(transaction, "tombstones", ownerId, translations);

  return deletedCount + upsertedCount > 0;
}
