import type { Translation } from "@lehja/contract";
import { createSlice } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";

import {
  insertTranslation,
  restoreTranslation,
  updateTranslation,
  type TranslationChanges,
} from "@/src/lib/data/translations";
import { recordError } from "@/src/lib/log";

import { selectOwnerId } from "./account";
import type { AppThunk } from "./types";

/** The records live in SQLite. Views query again when `revision` changes. */
export const recordsSlice = createSlice({
  name: "records",
  initialState: { revision: 0 },
  reducers: {
    /** Dispatch after every write to the translations. */
    recordsChanged(state) {
      state.revision += 1;
    },
  },
});

export const { recordsChanged } = recordsSlice.actions;

export type TranslationContent = Omit<
  Translation,
  "id" | "deviceId" | "note" | "createdAt" | "updatedAt"
>;

/** `isSaved` is false when SQLite refused the write. The translation is still shown. */
export type TranslationResult = { translation: Translation; isSaved: boolean };

/** Adds a translation to the current user's history. */
export function saveTranslation(content: TranslationContent): AppThunk<Promise<TranslationResult>> {
  return async (dispatch, getState, { database, deviceId }) => {
    const createdAt = new Date().toISOString();
    const translation: Translation = {
      ...content,
      id: randomUUID(),
      deviceId,
      createdAt,
      updatedAt: createdAt,
    };
    try {
      await insertTranslation(database, selectOwnerId(getState()), translation);
    } catch (error) {
      recordError("save translation", error);
      return { translation, isSaved: false };
    }
    dispatch(recordsChanged());
    return { translation, isSaved: true };
  };
}

export function editTranslation(id: string, changes: TranslationChanges): AppThunk {
  return async (dispatch, getState, { database }) => {
    await updateTranslation(database, selectOwnerId(getState()), id, changes, new Date());
    dispatch(recordsChanged());
  };
}

/** Restores `translation` first, if another device deleted it while `note` was being typed. */
export function editNote(translation: Translation, note: string | null): AppThunk {
  return async (dispatch, getState, { database }) => {
    await restoreTranslation(database, selectOwnerId(getState()), translation, new Date());
    await dispatch(editTranslation(translation.id, { note }));
  };
}
