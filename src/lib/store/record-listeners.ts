import type { Translation } from "@lehja/contract";

import { deleteOrphanImages } from "@/src/lib/data/orphan-images";
import { findTranslation } from "@/src/lib/data/translations";

import { selectOwnerId } from "./account";
import { scanCleared } from "./camera";
import { recordsChanged } from "./records";
import { resultChanged, translationCleared } from "./translation";
import type { AppThunk, StartListening } from "./types";
import { turnDeleted, turnEdited } from "./voice";

function loadTranslation(id: string): AppThunk<Promise<Translation | null>> {
  return (_dispatch, getState, { database }) =>
    findTranslation(database, selectOwnerId(getState()), id);
}

function reloadShownResult(): AppThunk {
  return async (dispatch, getState) => {
    const { result } = getState().translation;
    if (!result?.isSaved) {
      return;
    }
    const storedTranslation = await dispatch(loadTranslation(result.translation.id));
    const shownTranslation = getState().translation.result?.translation;
    if (
      shownTranslation?.id === result.translation.id &&
      shownTranslation.updatedAt !== storedTranslation?.updatedAt
    ) {
      dispatch(
        storedTranslation
          ? resultChanged({ translation: storedTranslation, isSaved: true })
          : translationCleared(),
      );
    }
  };
}

function reloadVoiceTurns(): AppThunk {
  return async (dispatch, getState) => {
    for (const { translation } of getState().voice.turns.filter(({ isSaved }) => isSaved)) {
      const storedTranslation = await dispatch(loadTranslation(translation.id));
      if (translation.updatedAt !== storedTranslation?.updatedAt) {
        dispatch(storedTranslation ? turnEdited(storedTranslation) : turnDeleted(translation.id));
      }
    }
  };
}

function closeDeletedScan(): AppThunk {
  return async (dispatch, getState) => {
    const { result } = getState().camera;
    if (result?.translationId === undefined) {
      return;
    }
    const storedTranslation = await dispatch(loadTranslation(result.translationId));
    if (storedTranslation === null && getState().camera.result === result) {
      dispatch(scanCleared());
    }
  };
}

/** Keeps the tabs and the scan images consistent with SQLite, whichever path edits or deletes a row. */
export function addRecordListeners(startListening: StartListening): void {
  startListening({
    actionCreator: recordsChanged,
    effect: async (_action, { dispatch, extra }) => {
      await Promise.all([
        dispatch(reloadShownResult()),
        dispatch(reloadVoiceTurns()),
        dispatch(closeDeletedScan()),
        deleteOrphanImages(extra.database, extra.imageStorage),
      ]);
    },
  });
}
