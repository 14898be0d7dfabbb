import {
  SYNC_PAGE_SIZE,
  type SyncChange,
  type SyncResponse,
  type Tombstone,
} from "@lehja/contract";

import type { Queries } from "./database";
import { RECORD_TABLES } from "./owners";
import { fromRow, type SyncState, type TranslationRow } from "./translation-rows";

type SyncPosition = Pick<SyncResponse, "cursor" | "checkpointId">;

export type SyncSummary = {
  /** When the phone last held all of the server's records. */
  syncedAt: string | null;
  pendingCount: number;
  refusedCount: number;
};

export async function getSyncPosition(queries: Queries, ownerId: string): Promise<SyncPosition> {
  const [position] = await queries.selectRows<SyncPosition>(
    "SELECT cursor, checkpointId FROM sync_cursors WHERE ownerId = ?",
    [ownerId],
  );
  return position ?? { cursor: 0, checkpointId: null };
}

export function saveSyncPosition(
  queries: Queries,
  ownerId: string,
  { cursor, checkpointId, hasMore }: SyncResponse,
): Promise<void> {
  return queries.runStatement(
    `INSERT INTO sync_cursors (ownerId, cursor, checkpointId, syncedAt) VALUES (?1, ?2, ?3, ?4)
     ON CONFLICT DO UPDATE SET cursor = ?2, checkpointId = ?3, syncedAt = coalesce(?4, syncedAt)`,
    [ownerId, cursor, checkpointId, hasMore ? null : new Date().toISOString()],
  );
}

/** Returns up to a page of the changes that wait for upload: deletions, then the newest translations. */
export async function listPendingChanges(queries: Queries, ownerId: string): Promise<SyncChange[]> {
  const tombstones = await queries.selectRows<Tombstone>(
    "SELECT id, updatedAt, deletedAt FROM tombstones WHERE ownerId = ? AND syncState = 'pending' LIMIT ?",
    [ownerId, SYNC_PAGE_SIZE],
  );
  const rows = await queries.selectRows<TranslationRow>(
    "SELECT * FROM translations WHERE ownerId = ? AND syncState = 'pending' ORDER BY rowid DESC LIMIT ?",
    [ownerId, SYNC_PAGE_SIZE - tombstones.length],
  );
  return [...tombstones, ...rows.map(fromRow)];
}

/** Sets `syncState` on the row of each of `changes`, unless the row has been edited since. */
export async function setSyncState(
  queries: Queries,
  ownerId: string,
  changes: SyncChange[],
  syncState: SyncState,
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const versions = JSON.stringify(changes.map(({ id, updatedAt }) => ({ id, updatedAt })));
  for (const table of RECORD_TABLES) {
    await queries.runStatement(
      `UPDATE ${table} SET syncState = ? WHERE ownerId = ?
       AND (id, updatedAt) IN (SELECT value ->> 'id', value ->> 'updatedAt' FROM json_each(?))`,
      [syncState, ownerId, versions],
    );
  }
}

export async function markAllRecordsPending(queries: Queries, ownerId: string): Promise<void> {
  for (const table of RECORD_TABLES) {
    await queries.runStatement(`UPDATE ${table} SET syncState = 'pending' WHERE ownerId = ?`, [
      ownerId,
    ]);
  }
}

export async function getSyncSummary(
  queries: Queries,
  { ownerId }: { ownerId: string },
): Promise<SyncSummary> {
  const [summary] = await queries.selectRows<SyncSummary>(
    `SELECT
       (SELECT syncedAt FROM sync_cursors WHERE ownerId = ?1) AS syncedAt,
       (SELECT count(*) FROM translations WHERE ownerId = ?1 AND syncState = 'pending') +
       (SELECT count(*) FROM tombstones WHERE ownerId = ?1 AND syncState = 'pending') AS pendingCount,
       (SELECT count(*) FROM translations WHERE ownerId = ?1 AND syncState = 'local') AS refusedCount`,
    [ownerId],
  );
  return summary ?? { syncedAt: null, pendingCount: 0, refusedCount: 0 };
}
