import { DETECT, isMismatchFlag, type TranscribeResponse, type Translation } from "@lehja/contract";
import type { AudioRecorder } from "expo-audio";

import { toFailure } from "@/src/lib/api/request-error";
import { recordError } from "@/src/lib/log";
import {
  RECORDING_CONTENT_TYPE,
  recordSpeech,
  requestMicrophonePermission,
} from "@/src/lib/services/microphone";

import { replaceDraft } from "./draft-thunks";
import { pairChanged, swapPair, type LanguagePair } from "./languages";
import { speakUtterance, stopPlayback } from "./playback-thunks";
import { requestTranslation } from "./translation-request";
import { clearTranslation } from "./translation-thunks";
import type { AppThunk } from "./types";
import {
  meterRead,
  recordingEnded,
  recordingStarted,
  selectIsTurnPending,
  speechEnded,
  transcriptSubmitted,
  turnCancelled,
  turnFailed,
  turnTranslated,
  type VoiceFailure,
} from "./voice";

/** Aborting this task abandons the turn. */
const TURN_TASK_NAME = "voice turn";
/** Aborting this task ends the recording, and the turn continues. */
const RECORDING_TASK_NAME = "recording";

/** Runs a turn from one of its steps to its end, and resolves with the failure, if any. */
export type TurnThunk = AppThunk<Promise<VoiceFailure | null>>;

type TurnContext = { pair: LanguagePair; signal: AbortSignal };

function failTurn(failure: VoiceFailure, signal: AbortSignal): AppThunk<VoiceFailure | null> {
  return (dispatch) => (signal.aborted ? null : dispatch(turnFailed(failure)).payload);
}

function speakTranslation({ id, targetText, targetLang, flags }: Translation): AppThunk {
  return async (dispatch) => {
    const outcome = flags.some(isMismatchFlag)
      ? { isVoiceMissing: false }
      : await dispatch(speakUtterance({ id, text: targetText, language: targetLang }));
    dispatch(speechEnded(outcome));
  };
}

/** In a conversation, reverses `pair`, unless the user has picked another since the turn began. */
function swapSpeakers(pair: LanguagePair, spokenLang: string): AppThunk<void> {
  return (dispatch, getState) => {
    const { voice, languages } = getState();
    const swappedPair = swapPair(pair, spokenLang);
    if (voice.isConversation && languages.text === pair && swappedPair) {
      dispatch(pairChanged({ name: "text", pair: swappedPair }));
    }
  };
}

function translateTranscript(
  transcript: TranscribeResponse,
  { pair, signal }: TurnContext,
): TurnThunk {
  return async (dispatch) => {
    const input = {
      text: transcript.text,
      sourceLang: transcript.detectedLang,
      detected: pair.sourceLang === DETECT,
      targetLang: pair.targetLang,
      inputType: "voice",
    } as const;
    dispatch(transcriptSubmitted(transcript));
    try {
      const result = await dispatch(requestTranslation(input, signal));
      if (!signal.aborted) {
        dispatch(turnTranslated(result));
        dispatch(swapSpeakers(pair, transcript.detectedLang));
        await dispatch(speakTranslation(result.translation));
      }
      return null;
    } catch (error) {
      return dispatch(failTurn(toFailure(error), signal));
    }
  };
}

function transcribeRecording(bytes: Uint8Array<ArrayBuffer>, signal: AbortSignal): TurnThunk {
  return async (dispatch, getState, { api }) => {
    const { languages, settings } = getState();
    const pair = languages.text;
    dispatch(recordingEnded());
    try {
      const transcript = await api.transcribeAudio(
        { bytes, contentType: RECORDING_CONTENT_TYPE },
        { sourceLang: pair.sourceLang, hintLang: pair.targetLang, homeLang: settings.homeLang },
        signal,
      );
      return await dispatch(translateTranscript(transcript, { pair, signal }));
    } catch (error) {
      return dispatch(failTurn(toFailure(error), signal));
    }
  };
}

function recordTurn(recorder: AudioRecorder, signal: AbortSignal): TurnThunk {
  return async (dispatch, _getState, { fileStorage, tasks }) => {
    dispatch(stopPlayback());
    dispatch(recordingStarted());
    const recording = await recordSpeech({
      recorder,
      fileStorage,
      stopSignal: AbortSignal.any([signal, tasks.startTask(RECORDING_TASK_NAME)]),
      onReading: (reading) => dispatch(meterRead(reading)),
    });
    if (recording.outcome !== "recorded") {
      return dispatch(failTurn({ code: recording.outcome }, signal));
    }
    return signal.aborted ? null : dispatch(transcribeRecording(recording.bytes, signal));
  };
}

export function startTurn(recorder: AudioRecorder): TurnThunk {
  return async (dispatch, _getState, { tasks }) => {
    const signal = tasks.startTask(TURN_TASK_NAME);
    try {
      // Android's dialog sends the app to the background, so the turn is not pending until it closes.
      if (!(await requestMicrophonePermission())) {
        return dispatch(failTurn({ code: "permission_denied" }, signal));
      }
      return signal.aborted ? null : await dispatch(recordTurn(recorder, signal));
    } catch (error) {
      recordError("record speech", error);
      return dispatch(failTurn({ code: "recording_failed" }, signal));
    }
  };
}

export function finishRecording(): AppThunk<void> {
  return (_dispatch, _getState, { tasks }) => tasks.abortTask(RECORDING_TASK_NAME);
}

/** Translates the `transcript` of a failed turn into the current target language. */
export function retryTurn(transcript: TranscribeResponse): TurnThunk {
  return (dispatch, getState, { tasks }) => {
    const context = { pair: getState().languages.text, signal: tasks.startTask(TURN_TASK_NAME) };
    return dispatch(translateTranscript(transcript, context));
  };
}

export function cancelTurn(): AppThunk<void> {
  return (dispatch, _getState, { tasks }) => {
    tasks.abortTask(TURN_TASK_NAME);
    dispatch(stopPlayback());
    dispatch(turnCancelled());
  };
}

/** Ends a pending turn because the user left. Unlike Cancel, it says so and keeps the transcript. */
export function interruptTurn(): AppThunk<void> {
  return (dispatch, getState, { tasks }) => {
    tasks.abortTask(TURN_TASK_NAME);
    if (selectIsTurnPending(getState())) {
      dispatch(turnFailed({ code: "interrupted" }));
    }
  };
}

/** Puts the untranslated transcript, if there is one, in the Translate tab's input. */
export function moveTranscriptToDraft(): AppThunk<void> {
  return (dispatch, getState) => {
    const { transcript } = getState().voice;
    if (transcript) {
      dispatch(cancelTurn());
      dispatch(replaceDraft(transcript.text));
      dispatch(clearTranslation());
    }
  };
}
