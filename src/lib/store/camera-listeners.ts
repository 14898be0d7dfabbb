import { findTranslation } from "@/src/lib/data/translations";

import { selectOwnerId } from "./account";
import { scanCleared } from "./camera";
import { recordsChanged } from "./records";
import type { StartListening } from "./types";

export function addCameraListeners(startListening: StartListening): void {
  // One rule deletes the temporary file after a save, a cancellation and a sign-out.
  startListening({
    predicate: (_action, state, previousState) =>
      state.camera.photo?.uri !== previousState.camera.photo?.uri,
    effect: (_action, { getOriginalState, extra }) => {
      const { photo } = getOriginalState().camera;
      if (photo) {
        extra.fileStorage.deleteFile(photo.uri);
      }
    },
  });

  // Closes the shown scan when its history item is deleted.
  startListening({
    actionCreator: recordsChanged,
    effect: async (_action, listenerApi) => {
      const { result } = listenerApi.getState().camera;
      if (result?.translationId === undefined) {
        return;
      }
      const ownerId = selectOwnerId(listenerApi.getState());
      const stored = await findTranslation(
        listenerApi.extra.database,
        ownerId,
        result.translationId,
      );
      if (stored === null && listenerApi.getState().camera.result === result) {
        listenerApi.dispatch(scanCleared());
      }
    },
  });
}
