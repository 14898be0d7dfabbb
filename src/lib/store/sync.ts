import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { signedOut } from "./account";

type SyncProgress = {
  /** True from a press on "Sync now" until the end of the next attempt. */
  isRequested: boolean;
  attemptCount: number;
  /** True if the last attempt failed. */
  hasFailed: boolean;
};

const initialState: SyncProgress = { isRequested: false, attemptCount: 0, hasFailed: false };

/** The cursor, the last sync time and the queue are in SQLite, with the records. */
export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncRequested(state) {
      state.isRequested = true;
    },
    syncAttempted: (state, action: PayloadAction<{ hasSucceeded: boolean }>) => ({
      isRequested: false,
      attemptCount: state.attemptCount + 1,
      hasFailed: !action.payload.hasSucceeded,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { syncRequested, syncAttempted } = syncSlice.actions;
