import { isAnyOf } from "@reduxjs/toolkit";

import { syncRecords } from "@/src/lib/data/sync-client";
import { recordError } from "@/src/lib/log";

import { selectIsPro, selectOwnerId } from "./account";
import { selectCanReachServer } from "./device";
import { recordsChanged } from "./records";
import { syncAttempted, syncRequested } from "./sync";
import type { AppThunk, RootState, StartListening } from "./types";

const POLL_INTERVAL_MS = 15_000;
const MIN_RETRY_DELAY_MS = 2000;
/** A network can start to work again without any event from the phone, so the limit is low. */
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns the id of the user whose records can sync now, or null while sync is paused. */
function selectSyncOwnerId(state: RootState): string | null {
  return selectCanReachServer(state) && selectIsPro(state) ? selectOwnerId(state) : null;
}

function getDelayMs(failureCount: number): number {
  return failureCount === 0
    ? POLL_INTERVAL_MS
    : Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Syncs the records of `ownerId`, and resolves with true if that succeeded. */
function attemptSync(ownerId: string, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { api, database }) => {
    try {
      await syncRecords({
        database,
        ownerId,
        sendRequest: api.syncChanges,
        signal,
        onTranslationsChanged: () => dispatch(recordsChanged()),
      });
      return true;
    } catch (error) {
      recordError("sync", error);
      return false;
    }
  };
}

export function addSyncListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectSyncOwnerId(state) !== selectSyncOwnerId(previousState),
    effect: async (_action, listener) => {
      const { dispatch, signal } = listener;
      // Ends the previous loop: its `signal` aborts, and its `pause` or `condition` throws.
      listener.cancelActiveListeners();
      const ownerId = selectSyncOwnerId(listener.getState());
      if (ownerId === null) {
        return;
      }

      let failureCount = 0;
      while (true) {
        const { revision } = listener.getState().records;
        const hasSucceeded = await listener.pause(dispatch(attemptSync(ownerId, signal)));
        dispatch(syncAttempted({ hasSucceeded }));
        failureCount = hasSucceeded ? 0 : failureCount + 1;

        // The attempt may have missed a record that changed while it ran.
        const shouldRepeat = hasSucceeded && listener.getState().records.revision !== revision;
        if (!shouldRepeat) {
          await listener.condition(
            isAnyOf(recordsChanged, syncRequested),
            getDelayMs(failureCount),
          );
        }
      }
    },
  });
}
