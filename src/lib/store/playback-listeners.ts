import { isMismatchFlag } from "@lehja/contract";

import { signedOut } from "./account";
import { playUtterance, stopPlayback } from "./playback-thunks";
import { translationSucceeded } from "./translation";
import type { StartListening } from "./types";

export function addPlaybackListeners(startListening: StartListening): void {
  startListening({
    actionCreator: translationSucceeded,
    effect: async ({ payload }, store) => {
      const { targetText, targetLang, flags } = payload.translation;
      if (store.getState().settings.autoPlay && !flags.some(isMismatchFlag)) {
        await store.dispatch(playUtterance({ text: targetText, language: targetLang }));
      }
    },
  });

  // expo-audio only pauses in the background, and would resume aloud whenever the app is reopened.
  startListening({
    predicate: (_action, { device, playback }) =>
      !device.isInForeground && playback.utterance !== null,
    effect: (_action, { dispatch }) => dispatch(stopPlayback()),
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, { extra }) => extra.speechCache.clearAudio(),
  });
}
