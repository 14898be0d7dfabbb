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
}
