import type { Alternative, Explanation, Translation } from "@lehja/contract";

import { findExplanation, saveExplanation } from "@/src/lib/data/explanations";
import { runInBackground } from "@/src/lib/log";

import { selectOwnerId } from "./account";
import { saveTranslation } from "./records";
import { requestBackTranslation, showResult } from "./translation-thunks";
import type { AppThunk } from "./types";

/** Returns the stored explanation of `translation`, or requests and stores it. */
export function loadExplanation(
  translation: Translation,
  signal: AbortSignal,
): AppThunk<Promise<Explanation>> {
  return async (_dispatch, getState, { api, database }) => {
    const { homeLang } = getState().settings;
    const key = { ownerId: selectOwnerId(getState()), translationId: translation.id, homeLang };
    const stored = await findExplanation(database, key);
    if (stored) {
      return stored;
    }
    const { sourceText, sourceLang, targetText, targetLang, mode } = translation;
    const explanation = await api.explainTranslation(
      { sourceText, sourceLang, targetText, targetLang, mode, homeLang },
      signal,
    );
    runInBackground("save explanation", saveExplanation(database, key, explanation));
    return explanation;
  };
}

/** Saves `alternative` as a new translation of the same source, and shows it. */
export function saveAlternative(translation: Translation, alternative: Alternative): AppThunk {
  return async (dispatch) => {
    const { sourceText, sourceLang, detected, targetLang, mode, inputType } = translation;
    const source = { sourceText, sourceLang, detected, targetLang, mode, inputType };
    const result = await dispatch(
      saveTranslation({
        ...source,
        targetText: alternative.text,
        flags: alternative.flags,
        starred: false,
      }),
    );
    dispatch(showResult(result));
    await dispatch(requestBackTranslation());
  };
}
