import {
  canTranscribeLanguage,
  DETECT,
  type TranscribeResponse,
  type Translation,
} from "@lehja/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Failure } from "@/src/lib/api/request-error";
import type { MeterReading } from "@/src/lib/services/microphone";

import { signedOut } from "./account";
import { pairChanged } from "./languages";
import type { TranslationResult } from "./records";
import type { RootState } from "./types";

/** Older turns remain in History. */
const MAX_TURN_COUNT = 50;
const METER_BAR_COUNT = 21;

/**
 * idle → recording → transcribing → translating → speaking → done
 *
 * Cancel and every failure return to idle. Retry goes from idle to translating.
 */
type VoiceStatus = "idle" | "recording" | "transcribing" | "translating" | "speaking" | "done";

export type VoiceFailure =
  Failure | { code: "permission_denied" } | { code: "recording_failed" } | { code: "interrupted" };

export type VoiceTurn = TranslationResult & {
  /** True for the second speaker's turns. */
  isReply: boolean;
  /** True if no voice could speak the translation. */
  isVoiceMissing: boolean;
};

type VoiceState = {
  status: VoiceStatus;
  isConversation: boolean;
  /** `levels` holds the latest readings, oldest first. */
  meter: { levels: number[]; durationMs: number };
  /** What the current turn's speaker said, until it is translated. It outlives a failure, for Retry. */
  transcript: TranscribeResponse | null;
  failure: VoiceFailure | null;
  turns: VoiceTurn[];
};

const NO_CURRENT_TURN = { status: "idle", transcript: null, failure: null } as const;

const initialState: VoiceState = {
  ...NO_CURRENT_TURN,
  isConversation: false,
  meter: { levels: new Array<number>(METER_BAR_COUNT).fill(0), durationMs: 0 },
  turns: [],
};

/** Returns the `isReply` of a turn in `spokenLang` after `turns`. A new language means the other speaker. */
export function isNextTurnReply(turns: VoiceTurn[], spokenLang: string): boolean {
  const previous = turns.at(-1);
  if (!previous) {
    return false;
  }
  return previous.translation.sourceLang === spokenLang ? previous.isReply : !previous.isReply;
}

export const voiceSlice = createSlice({
  name: "voice",
  initialState,
  reducers: {
    recordingStarted: (state) => ({
      ...state,
      ...NO_CURRENT_TURN,
      status: "recording",
      meter: initialState.meter,
    }),
    meterRead({ meter }, { payload }: PayloadAction<MeterReading>) {
      meter.levels = [...meter.levels.slice(1), payload.level];
      meter.durationMs = payload.durationMs;
    },
    recordingEnded(state) {
      state.status = "transcribing";
    },
    transcriptSubmitted(state, action: PayloadAction<TranscribeResponse>) {
      state.status = "translating";
      state.transcript = action.payload;
      state.failure = null;
    },
    turnTranslated(state, { payload }: PayloadAction<TranslationResult>) {
      const isReply = isNextTurnReply(state.turns, payload.translation.sourceLang);
      state.status = "speaking";
      state.transcript = null;
      state.turns.push({ ...payload, isReply, isVoiceMissing: false });
      state.turns = state.turns.slice(-MAX_TURN_COUNT);
    },
    speechEnded(state, { payload }: PayloadAction<{ isVoiceMissing: boolean }>) {
      const turn = state.turns.at(-1);
      if (state.status === "speaking") {
        state.status = "done";
      }
      if (turn && payload.isVoiceMissing) {
        turn.isVoiceMissing = true;
      }
    },
    turnFailed(state, action: PayloadAction<VoiceFailure>) {
      state.status = "idle";
      state.failure = action.payload;
    },
    turnCancelled: (state) => ({ ...state, ...NO_CURRENT_TURN }),
    turnEdited(state, { payload }: PayloadAction<Translation>) {
      const turn = state.turns.find(({ translation }) => translation.id === payload.id);
      if (turn) {
        turn.translation = payload;
      }
    },
    /** The payload is the id of the turn's translation. */
    turnDeleted(state, action: PayloadAction<string>) {
      state.turns = state.turns.filter(({ translation }) => translation.id !== action.payload);
    },
    turnsCleared: (state) => ({ ...state, ...NO_CURRENT_TURN, turns: [] }),
    conversationToggled(state, action: PayloadAction<boolean>) {
      state.isConversation = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(pairChanged, (state) => {
        // Without a transcript there is nothing to retry, and the failure was about the previous pair.
        if (state.transcript === null) {
          state.failure = null;
        }
      })
      .addCase(signedOut, () => initialState);
  },
});

export const {
  recordingStarted,
  meterRead,
  recordingEnded,
  transcriptSubmitted,
  turnTranslated,
  speechEnded,
  turnFailed,
  turnCancelled,
  turnEdited,
  turnDeleted,
  turnsCleared,
  conversationToggled,
} = voiceSlice.actions;

export function selectIsRecording({ voice }: RootState): boolean {
  return voice.status === "recording";
}

export function selectIsAwaitingServer({ voice }: RootState): boolean {
  return voice.status === "transcribing" || voice.status === "translating";
}

/** Returns true from the start of a recording until its translation arrives. */
export function selectIsTurnPending(state: RootState): boolean {
  return selectIsRecording(state) || selectIsAwaitingServer(state);
}

/** Returns false if the recogniser lacks the source language. */
export function selectCanTranscribeSource({ languages }: RootState): boolean {
  const { sourceLang } = languages.text;
  return sourceLang === DETECT || canTranscribeLanguage(sourceLang);
}

/** Returns false if transcription is known to be unavailable before recording starts. */
export function selectCanStartTurn(state: RootState): boolean {
  return state.device.isOnline && selectCanTranscribeSource(state);
}
