import { useAudioRecorder } from "expo-audio";
import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { isPlanRefusal } from "@/src/lib/api/request-error";
import { runInBackground } from "@/src/lib/log";
import { openPaywall, openPaywallOnRefusal } from "@/src/lib/navigation";
import { RECORDING_OPTIONS } from "@/src/lib/services/microphone";
import { selectIsQuotaSpent } from "@/src/lib/store/account";
import type { VoiceFailure } from "@/src/lib/store/voice";
import {
  interruptTurn,
  moveTranscriptToDraft,
  startTurn,
  type TurnThunk,
} from "@/src/lib/store/voice-thunks";

import { useAppDispatch, useAppSelector } from "./use-store";

/** Returns a function that opens the untranslated transcript in Translate. */
export function useEditTranscript(): () => void {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(moveTranscriptToDraft());
    router.navigate("/");
  };
}

/** Returns a function that runs a turn, and opens Translate or the paywall if the plan refuses it. */
export function useRunTurn(): (turn: TurnThunk) => void {
  const dispatch = useAppDispatch();
  const editTranscript = useEditTranscript();

  function handleFailure(failure: VoiceFailure | null): void {
    if (failure?.code === "text_too_long") {
      editTranscript();
    } else if (failure && isPlanRefusal(failure.code)) {
      openPaywallOnRefusal({ code: failure.code });
    }
  }

  return (turn) => runInBackground("voice turn", dispatch(turn).then(handleFailure));
}

/** Returns a function that starts recording a turn. Leaving the screen releases the microphone. */
export function useStartTurn(): () => void {
  const dispatch = useAppDispatch();
  const runTurn = useRunTurn();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const isQuotaSpent = useAppSelector(selectIsQuotaSpent);

  useFocusEffect(useCallback(() => () => dispatch(interruptTurn()), [dispatch]));

  return () => (isQuotaSpent ? openPaywall("quota") : runTurn(startTurn(recorder)));
}
