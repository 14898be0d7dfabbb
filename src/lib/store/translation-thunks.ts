import {
  DETECT,
  getBaseTag,
  isMismatchFlag,
  isSafetyMode,
  type Translation,
} from "@lehja/contract";
import { randomUUID } from "expo-crypto";

import { toFailure, type Failure } from "@/src/lib/api/request-error";

import { replaceDraft } from "./draft-thunks";
import { pairChanged } from "./languages";
import type { TranslationResult } from "./records";
import {
  backTranslationChanged,
  resultChanged,
  translationCleared,
  translationFailed,
  translationStarted,
  translationSucceeded,
} from "./translation";
import { requestTranslation } from "./translation-request";
import type { AppThunk } from "./types";

/** A translation and its back-translation share one task, so that a new result cancels both. */
const TASK_NAME = "translation";

export function hasBackTranslation({ mode, sourceLang, targetLang }: Translation): boolean {
  return isSafetyMode(mode) && getBaseTag(sourceLang) !== targetLang;
}

/** Translates the shown result back into its source language. Nothing is saved. */
export function requestBackTranslation(): AppThunk {
  return async (dispatch, getState, { api, tasks }) => {
    const translation = getState().translation.result?.translation;
    if (!translation || !hasBackTranslation(translation)) {
      return;
    }
    const signal = tasks.startTask(TASK_NAME);
    const targetLang = getBaseTag(translation.sourceLang);
    dispatch(backTranslationChanged({ status: "loading" }));
    try {
      const { targetText, flags } = await api.translateText(
        {
          text: translation.targetText,
          sourceLang: translation.targetLang,
          targetLang,
          // Medical is the most literal mode; Emergency would reorder the sentences.
          mode: "medical",
          // With homeLang equal to targetLang, the model writes no pronunciation.
          homeLang: targetLang,
          includeExplanation: false,
        },
        { idempotencyKey: randomUUID(), signal },
      );
      // With a mismatch of its own, it would misreport what the result says.
      const hasMismatch = flags.some(isMismatchFlag);
      dispatch(
        backTranslationChanged(
          hasMismatch ? { status: "failed" } : { status: "done", text: targetText },
        ),
      );
    } catch {
      if (!signal.aborted) {
        dispatch(backTranslationChanged({ status: "failed" }));
      }
    }
  };
}

/**
 * Translates the draft, and resolves with the failure, if any. `sourceLang` overrides the pair's
 * source for this request only.
 */
export function translateDraft(sourceLang?: string): AppThunk<Promise<Failure | null>> {
  return async (dispatch, getState, { tasks }) => {
    const { draft, languages } = getState();
    const pair = { ...languages.text, sourceLang: sourceLang ?? languages.text.sourceLang };
    const signal = tasks.startTask(TASK_NAME);
    dispatch(translationStarted());
    try {
      const result = await dispatch(
        requestTranslation({ ...pair, text: draft.text, inputType: "text" }, signal),
      );
      if (!signal.aborted) {
        dispatch(translationSucceeded(result));
        void dispatch(requestBackTranslation());
      }
      return null;
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      const failure = toFailure(error);
      dispatch(translationFailed(failure));
      return failure;
    }
  };
}

/** Cancels the request in flight and empties the result area. The draft stays. */
export function clearTranslation(): AppThunk<void> {
  return (dispatch, _getState, { tasks }) => {
    tasks.abortTask(TASK_NAME);
    dispatch(translationCleared());
  };
}

export function showResult(result: TranslationResult): AppThunk<void> {
  return (dispatch) => {
    dispatch(clearTranslation());
    dispatch(resultChanged(result));
  };
}

/** Shows a saved translation in the Translate tab, with its text and languages. Makes no request. */
export function reopenTranslation(translation: Translation): AppThunk<void> {
  return (dispatch) => {
    const { sourceText, sourceLang, targetLang, detected } = translation;
    dispatch(replaceDraft(sourceText));
    dispatch(
      pairChanged({
        name: "text",
        pair: { sourceLang: detected ? DETECT : getBaseTag(sourceLang), targetLang },
      }),
    );
    dispatch(showResult({ translation, isSaved: true }));
  };
}
