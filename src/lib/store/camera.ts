import type { ScanQuery } from "@lehja/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Failure } from "@/src/lib/api/request-error";
import type { CameraScan } from "@/src/lib/data/scans";
import type { Photo } from "@/src/lib/services/photo";

import { signedOut } from "./account";

/** `textOnly`: the history item was saved without its photo. `skipped`: nothing was translated. */
type SaveStatus = "saved" | "textOnly" | "failed" | "skipped";

export type ScanResult = {
  scan: CameraScan;
  imageUri: string;
  saveStatus: SaveStatus;
  /** The id of the scan's history item, if it has one. */
  translationId?: string;
};

type ScanAttempt = { query: ScanQuery; idempotencyKey: string };

type CameraState = {
  isLoading: boolean;
  /** A listener deletes the file when the photo leaves the state. */
  photo: Photo | null;
  /** The last request for `photo`. The server may have counted it, so its retry reuses the key. */
  attempt: ScanAttempt | null;
  failure: Failure | null;
  result: ScanResult | null;
};

const initialState: CameraState = {
  isLoading: false,
  photo: null,
  attempt: null,
  failure: null,
  result: null,
};

export const cameraSlice = createSlice({
  name: "camera",
  initialState,
  reducers: {
    scanStarted: () => ({ ...initialState, isLoading: true }),
    photoSubmitted: (_state, action: PayloadAction<{ photo: Photo; attempt: ScanAttempt }>) => ({
      ...initialState,
      ...action.payload,
      isLoading: true,
    }),
    scanSucceeded: (state, { payload: result }: PayloadAction<ScanResult>) => ({
      ...initialState,
      // A saved scan shows its stored image.
      photo: result.saveStatus === "saved" ? null : state.photo,
      result,
    }),
    scanFailed(state, action: PayloadAction<Failure>) {
      state.isLoading = false;
      state.failure = action.payload;
    },
    scanCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { scanStarted, photoSubmitted, scanSucceeded, scanFailed, scanCleared } =
  cameraSlice.actions;
