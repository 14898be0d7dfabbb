import { createAction } from "@reduxjs/toolkit";

import { deleteOrphanImages } from "@/src/lib/data/orphan-images";
import { eraseAllRecords } from "@/src/lib/data/owners";

import { endSession } from "./account-thunks";
import type { AppThunk } from "./types";

/** Resets the persisted slices. The other slices reset on `signedOut`, which comes before it. */
export const dataErased = createAction("dataErased");

/** Deletes the account, if any, and then all local data. If the server refuses, nothing changes. */
export function deleteAllData(): AppThunk {
  return async (dispatch, getState, { api, database, fileStorage, imageStorage }) => {
    if (getState().account.user) {
      await api.deleteAccount();
    }
    await dispatch(endSession());
    await eraseAllRecords(database);
    await deleteOrphanImages(database, imageStorage);
    dispatch(dataErased());
    fileStorage.clearCache();
  };
}
