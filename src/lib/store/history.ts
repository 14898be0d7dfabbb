import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ListFilter, ListName, RecordScope } from "@/src/lib/data/translation-lists";

import { selectOwnerId, signedOut } from "./account";
import type { RootState } from "./types";

export const UNDO_TIMEOUT_MS = 6000;

type HistoryState = {
  filters: Record<ListName, ListFilter>;
  /** The translations whose deletion can still be undone. Their rows are unchanged. */
  hiddenIds: string[];
};

const initialState: HistoryState = {
  filters: {
    history: { listName: "history", query: "" },
    phrasebook: { listName: "phrasebook", query: "" },
  },
  hiddenIds: [],
};

/** What the History and Phrasebook tabs leave out. The translations themselves are in SQLite. */
export const historySlice = createSlice({
  name: "history",
  initialState,
  reducers: {
    filterChanged(state, { payload: filter }: PayloadAction<ListFilter>) {
      state.filters[filter.listName] = filter;
    },
    deletionRequested(state, { payload: id }: PayloadAction<string>) {
      state.hiddenIds.push(id);
    },
    /** Dispatched within `UNDO_TIMEOUT_MS` of `deletionRequested`, it cancels the deletion. */
    translationUnhidden(state, { payload: id }: PayloadAction<string>) {
      state.hiddenIds = state.hiddenIds.filter((hiddenId) => hiddenId !== id);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { filterChanged, deletionRequested, translationUnhidden } = historySlice.actions;

export const selectRecordScope = createSelector(
  [selectOwnerId, (state: RootState) => state.history.hiddenIds],
  (ownerId, hiddenIds): RecordScope => ({ ownerId, hiddenIds }),
);

export function isFilterActive({ query, mode, inputType }: ListFilter): boolean {
  return query !== "" || mode !== undefined || inputType !== undefined;
}
