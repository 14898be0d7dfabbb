import type { SyncChange, SyncRequest, SyncResponse } from "@lehja/contract";

import type { Database, Queries } from "./database";
import { mergeChanges } from "./merge-changes";
import {
  getSyncPosition,
  listPendingChanges,
  markAllRecordsPending,
  saveSyncPosition,
  setSyncState,
} from "./sync-state";

/** In UTF-16 units of JSON. A full page of long texts would time out on a slow uplink at every retry. */
const MAX_PUSH_LENGTH = 200_000;

export type SyncOptions = {
  database: Database;
  ownerId: string;
  /** Calls `POST /sync` as the user `ownerId`. */
  sendRequest: (request: SyncRequest) => Promise<SyncResponse>;
  /** Once it aborts, nothing more is sent or stored. It must abort when the user changes. */
  signal?: AbortSignal;
  /** Called after each page that added, changed or deleted a translation. */
  onTranslationsChanged?: () => void;
};

/** Returns the leading `changes` that fit in `MAX_PUSH_LENGTH`, and always the first. */
function limitPushLength(changes: SyncChange[]): SyncChange[] {
  let totalLength = 0;
  return changes.filter((change, index) => {
    totalLength += JSON.stringify(change).length;
    return index === 0 || totalLength <= MAX_PUSH_LENGTH;
  });
}

/** Stores the `response` to `pushedChanges`. Returns true if a translation changed. */
async function applyResponse(
  transaction: Queries,
  ownerId: string,
  pushedChanges: SyncChange[],
  response: SyncResponse,
): Promise<boolean> {
  if (response.isReset) {
    await markAllRecordsPending(transaction, ownerId);
  }
  const refusedChanges = pushedChanges.filter(({ id }) => response.invalidIds.includes(id));
  await setSyncState(transaction, ownerId, pushedChanges, "synced");
  await setSyncState(transaction, ownerId, refusedChanges, "local");
  await saveSyncPosition(transaction, ownerId, response);
  return mergeChanges(transaction, ownerId, response.changes);
}

/**
 * Pushes and pulls a page at a time until neither side has more. Each page commits on its own, so
 * after a rejection the next call resumes at the failed page.
 */
export async function syncRecords({
  database,
  ownerId,
  sendRequest,
  signal,
  onTranslationsChanged,
}: SyncOptions): Promise<void> {
  let { cursor, checkpointId } = await getSyncPosition(database, ownerId);
  let hasMore = true;

  while (true) {
    const changes = limitPushLength(await listPendingChanges(database, ownerId));
    if (signal?.aborted || (changes.length === 0 && !hasMore)) {
      return;
    }
    const response = await sendRequest({ cursor, checkpointId, changes });
    if (signal?.aborted) {
      return;
    }
    const hasChanged = await database.runTransaction((transaction) =>
      applyResponse(transaction, ownerId, changes, response),
    );
    if (hasChanged) {
      onTranslationsChanged?.();
    }
    ({ cursor, checkpointId, hasMore } = response);
  }
}
