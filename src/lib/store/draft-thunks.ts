import i18next from "i18next";

import { toSearchText } from "@/src/lib/text/search-text";
import { showToast } from "@/src/lib/toast";

import { draftChanged } from "./draft";
import { UNDO_TIMEOUT_MS } from "./history";
import type { AppThunk } from "./types";

/** Sets the draft to `text`. Offers Undo, unless `text` or the shown result contains the old draft. */
export function replaceDraft(text: string): AppThunk<void> {
  return (dispatch, getState) => {
    const { draft, translation } = getState();
    const isDraftKept = [text, translation.result?.translation.sourceText ?? ""].some((keptText) =>
      toSearchText(keptText).includes(toSearchText(draft.text)),
    );
    dispatch(draftChanged(text));
    if (!isDraftKept) {
      showToast(i18next.t("translate.draftReplaced"), {
        action: {
          label: i18next.t("history.undo"),
          onPress: () => dispatch(draftChanged(draft.text)),
        },
        durationMs: UNDO_TIMEOUT_MS,
      });
    }
  };
}
