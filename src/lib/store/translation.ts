import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Failure } from "@/src/lib/api/request-error";

import { signedOut } from "./account";
import type { TranslationResult } from "./records";

export type BackTranslation =
  { status: "idle" | "loading" | "failed" } | { status: "done"; text: string };

/** The result area of the Translate tab. */
type TranslationState = {
  isLoading: boolean;
  result: TranslationResult | null;
  failure: Failure | null;
  backTranslation: BackTranslation;
};

const initialState: TranslationState = {
  isLoading: false,
  result: null,
  failure: null,
  backTranslation: { status: "idle" },
};

export const translationSlice = createSlice({
  name: "translation",
  initialState,
  reducers: {
    translationStarted: () => ({ ...initialState, isLoading: true }),
    /** A typed text was translated. */
    translationSucceeded: (_state, action: PayloadAction<TranslationResult>) => ({
      ...initialState,
      result: action.payload,
    }),
    translationFailed: (_state, action: PayloadAction<Failure>) => ({
      ...initialState,
      failure: action.payload,
    }),
    translationCleared: () => initialState,
    resultChanged(state, action: PayloadAction<TranslationResult>) {
      state.result = action.payload;
    },
    backTranslationChanged(state, action: PayloadAction<BackTranslation>) {
      state.backTranslation = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const {
  translationStarted,
  translationSucceeded,
  translationFailed,
  translationCleared,
  resultChanged,
  backTranslationChanged,
} = translationSlice.actions;
