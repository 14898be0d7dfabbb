import type { StartListening } from "./types";
import { selectIsTurnPending } from "./voice";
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
}
