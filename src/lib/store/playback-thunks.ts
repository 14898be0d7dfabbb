import i18next from "i18next";

import { recordError } from "@/src/lib/log";
import { enterPlaybackMode } from "@/src/lib/services/audio-mode";
import { getLanguageName } from "@/src/lib/text/language-names";
import { showToast } from "@/src/lib/toast";

import { selectPlaybackStatus, utteranceChanged, type Utterance } from "./playback";
import { listSpeechSources } from "./speech-sources";
import type { AppThunk } from "./types";
import { selectIsRecording } from "./voice";

/** Every sound runs under this one task, so starting a sound stops the previous one. */
const TASK_NAME = "playback";
const MISSING_VOICE_TOAST_MS = 6000;

type PlaybackOutcome = { isVoiceMissing: boolean };

function trySpeechSources(
  utterance: Utterance,
  signal: AbortSignal,
): AppThunk<Promise<PlaybackOutcome>> {
  return async (dispatch) => {
    const [sources] = await Promise.all([
      dispatch(listSpeechSources(utterance, signal)),
      // The sound may still be audible in the current mode.
      enterPlaybackMode().catch((error: unknown) => recordError("enter playback mode", error)),
    ]);
    for (const playSource of sources) {
      if (signal.aborted) {
        break;
      }
      try {
        await playSource();
        return { isVoiceMissing: false };
      } catch (error) {
        recordError("play speech", error);
      }
    }
    return { isVoiceMissing: !signal.aborted };
  };
}

/** Speaks `utterance`, and resolves when it ends. It stays silent in the background and while recording. */
export function speakUtterance(utterance: Utterance): AppThunk<Promise<PlaybackOutcome>> {
  return async (dispatch, getState, { tasks }) => {
    if (!getState().device.isInForeground || selectIsRecording(getState())) {
      return { isVoiceMissing: false };
    }
    const signal = tasks.startTask(TASK_NAME);
    dispatch(utteranceChanged(utterance));
    const outcome = await dispatch(trySpeechSources(utterance, signal));
    if (!signal.aborted) {
      dispatch(utteranceChanged(null));
    }
    return outcome;
  };
}

/** Speaks `utterance`, or names the missing voice in a toast. */
export function playUtterance(utterance: Utterance): AppThunk {
  return async (dispatch) => {
    const { isVoiceMissing } = await dispatch(speakUtterance(utterance));
    if (isVoiceMissing) {
      const language = getLanguageName(utterance.language, i18next.language);
      showToast(i18next.t("playback.missingVoice", { language }), {
        durationMs: MISSING_VOICE_TOAST_MS,
      });
    }
  };
}

export function stopPlayback(): AppThunk<void> {
  return (dispatch, _getState, { tasks }) => {
    tasks.abortTask(TASK_NAME);
    dispatch(utteranceChanged(null));
  };
}

/** Stops the current sound only if it is `utterance`. */
export function stopUtterance(utterance: Utterance): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectPlaybackStatus(getState(), utterance) !== "idle") {
      dispatch(stopPlayback());
    }
  };
}
