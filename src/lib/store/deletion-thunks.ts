import { createAction } from "@reduxjs/toolkit";

import { eraseAllRecords } from "@/src/lib/data/owners";

import { endSession } from "./account-thunks";
import type { AppThunk } from "./types";

/** Resets the persisted slices. The other slices reset on `signedOut`, which comes before it. */
export const dataErased = createAction("dataErased");

function deleteAccount(): AppThunk {
  return async (_dispatch, getState, { api }) => {
    try {
      await api.deleteAccount();
    } catch (error) {
      // The user is null if this or a parallel request got `account_deleted`, which is a success.
      if (getState().account.user !== null) {
        throw error;
      }
    }
  };
}

/** Deletes the account, if any, and then all local data. If the server refuses, nothing changes. */
export function deleteAllData(): AppThunk {
  return async (dispatch, getState, { database, imageStorage }) => {
    if (getState().account.user) {
      await dispatch(deleteAccount());
    }
    await dispatch(endSession());
    // The files go first, since SQLite needs free space even to delete rows.
    imageStorage.listImageIds().forEach((id) => imageStorage.deleteImage(id));
    await eraseAllRecords(database);
    dispatch(dataErased());
  };
}
