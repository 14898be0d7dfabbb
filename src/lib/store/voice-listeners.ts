import { findTranslation } from "@/src/lib/data/translations";

import { selectOwnerId } from "./account";
import { recordsChanged } from "./records";
import type { StartListening } from "./types";
import { selectIsTurnPending, turnDeleted } from "./voice";
import { interruptTurn } from "./voice-thunks";

export function addVoiceListeners(startListening: StartListening): void {
  // expo-audio only pauses in the background, and would record again whenever the app is reopened.
  startListening({
    predicate: (_action, state, previousState) =>
      previousState.device.isInForeground &&
      !state.device.isInForeground &&
      selectIsTurnPending(state),
    effect: (_action, { dispatch }) => dispatch(interruptTurn()),
  });

  // A turn that is deleted from History leaves the Voice tab too.
  startListening({
    actionCreator: recordsChanged,
    effect: async (_action, store) => {
      const ownerId = selectOwnerId(store.getState());
      for (const { translation, isSaved } of store.getState().voice.turns) {
        if (isSaved && !(await findTranslation(store.extra.database, ownerId, translation.id))) {
          store.dispatch(turnDeleted(translation.id));
        }
      }
    },
  });
}
