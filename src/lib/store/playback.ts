import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { signedOut } from "./account";
import type { RootState } from "./types";

/** A text to speak. `id` tells apart two that have the same words. */
export type Utterance = { text: string; language: string; id?: string };

type PlaybackState = {
  /** The one utterance that is loading or playing. */
  utterance: Utterance | null;
  isDownloading: boolean;
  /** When `POST /speak` last failed or was too slow, in epoch milliseconds. */
  serverFailedAt: number;
};

const initialState: PlaybackState = { utterance: null, isDownloading: false, serverFailedAt: 0 };

export const playbackSlice = createSlice({
  name: "playback",
  initialState,
  reducers: {
    utteranceChanged(state, action: PayloadAction<Utterance | null>) {
      state.utterance = action.payload;
      state.isDownloading = false;
    },
    downloadStarted(state) {
      state.isDownloading = true;
    },
    downloadEnded(state) {
      state.isDownloading = false;
    },
    serverVoiceFailed(state, action: PayloadAction<number>) {
      state.serverFailedAt = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { utteranceChanged, downloadStarted, downloadEnded, serverVoiceFailed } =
  playbackSlice.actions;

export function selectPlaybackStatus(
  { playback: { utterance, isDownloading } }: RootState,
  { text, language, id }: Utterance,
): "idle" | "loading" | "playing" {
  if (utterance?.text !== text || utterance.language !== language || utterance.id !== id) {
    return "idle";
  }
  return isDownloading ? "loading" : "playing";
}
