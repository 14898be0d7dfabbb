import { recordError } from "@/src/lib/log";

import type { AppThunk } from "./types";

/** Deletes the cached speech, the exported lists, and any photo or recording that a killed app left. */
export function clearCaches(): AppThunk<void> {
  return (_dispatch, _getState, { fileStorage, speechCache }) => {
    speechCache.clearAudio();
    try {
      fileStorage.clearCache();
    } catch (error) {
      recordError("clear cache", error);
    }
  };
}
