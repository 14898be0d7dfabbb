import { isMismatchFlag } from "@lehja/contract";

import { playUtterance, stopPlayback } from "./playback-thunks";
import { translationSucceeded } from "./translation";
import type { StartListening } from "./types";

export function addPlaybackListeners(startListening: StartListening): void {
  startListening({
    actionCreator: translationSucceeded,
    effect: async ({ payload }, listener) => {
      const { targetText, targetLang, flags } = payload.translation;
      if (listener.getState().settings.autoPlay && !flags.some(isMismatchFlag)) {
        await listener.dispatch(playUtterance({ text: targetText, language: targetLang }));
      }
    },
  });

  // expo-audio only pauses in the background, and would resume aloud whenever the app is reopened.
  startListening({
    predicate: (_action, { device, playback }) =>
      !device.isInForeground && playback.utterance !== null,
    effect: (_action, { dispatch }) => dispatch(stopPlayback()),
  });
}
