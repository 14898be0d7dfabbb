import { DETECT, sanitizeText, type InputType, type TranslateRequest } from "@lehja/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { shallowEqual } from "react-redux";

import { remainingCountReceived, signedOut } from "./account";
import type { LanguagePair } from "./languages";
import { saveTranslation, type TranslationResult } from "./records";
import { selectMode } from "./settings";
import type { AppThunk } from "./types";

type Attempt = { request: TranslateRequest; idempotencyKey: string };

const initialState: { unansweredAttempt: Attempt | null } = { unansweredAttempt: null };

/** The server may have counted a request whose response was lost, so its retry reuses the key. */
export const translationRequestSlice = createSlice({
  name: "translationRequest",
  initialState,
  reducers: {
    attemptStarted: (_state, action: PayloadAction<Attempt>) => ({
      unansweredAttempt: action.payload,
    }),
    attemptAnswered: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

const { attemptStarted, attemptAnswered } = translationRequestSlice.actions;

type TranslationInput = LanguagePair & {
  text: string;
  inputType: InputType;
  /** True if the speech recogniser detected `sourceLang`. */
  detected?: boolean;
};

/** Translates `input` with the user's mode and settings, and saves it. Rejects with a `RequestError`. */
export function requestTranslation(
  input: TranslationInput,
  signal: AbortSignal,
): AppThunk<Promise<TranslationResult>> {
  return async (dispatch, getState, { api }) => {
    const state = getState();
    const request: TranslateRequest = {
      text: sanitizeText(input.text),
      sourceLang: input.sourceLang,
      targetLang: input.targetLang,
      mode: selectMode(state),
      homeLang: state.settings.homeLang,
      speakerGender: state.settings.speakerGender ?? undefined,
      includeExplanation: false,
    };
    const previous = state.translationRequest.unansweredAttempt;
    const idempotencyKey =
      previous && shallowEqual(previous.request, request) ? previous.idempotencyKey : randomUUID();

    dispatch(attemptStarted({ request, idempotencyKey }));
    const response = await api.translateText(request, { idempotencyKey, signal });
    dispatch(attemptAnswered());
    dispatch(remainingCountReceived(response.left));

    return dispatch(
      saveTranslation({
        sourceText: request.text,
        sourceLang: response.detectedLang,
        detected: input.detected ?? request.sourceLang === DETECT,
        targetLang: request.targetLang,
        targetText: response.targetText,
        pronunciation: response.pronunciation,
        mode: request.mode,
        inputType: input.inputType,
        flags: response.flags,
        starred: false,
      }),
    );
  };
}
