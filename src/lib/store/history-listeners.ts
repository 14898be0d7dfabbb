import i18next from "i18next";

import { GUEST_OWNER_ID } from "@/src/lib/data/owners";
import { deleteTranslation } from "@/src/lib/data/translations";
import { recordError } from "@/src/lib/log";
import { hideToast, showToast } from "@/src/lib/toast";

import { selectOwnerId } from "./account";
import { deletionRequested, translationUnhidden, UNDO_TIMEOUT_MS } from "./history";
import { recordsChanged } from "./records";
import type { StartListening } from "./types";

/** Undo still works while its toast slides out. */
const TOAST_EXIT_DURATION_MS = 500;

export function addHistoryListeners(startListening: StartListening): void {
  startListening({
    actionCreator: deletionRequested,
    effect: async ({ payload: id }, listener) => {
      const { dispatch, extra } = listener;
      const requesterId = selectOwnerId(listener.getState());
      // The system may kill the app in the background, so leaving it ends Undo, as signing out does.
      const interruption = await listener.take(
        (_action, { history, device }) => !history.hiddenIds.includes(id) || !device.isInForeground,
        UNDO_TIMEOUT_MS + TOAST_EXIT_DURATION_MS,
      );
      if (interruption) {
        hideToast();
        const [action] = interruption;
        if (translationUnhidden.match(action)) {
          return;
        }
      }

      // A sign-in in the meantime has assigned the guest's rows to the user.
      const ownerId =
        requesterId === GUEST_OWNER_ID ? selectOwnerId(listener.getState()) : requesterId;
      try {
        await deleteTranslation(extra.database, ownerId, id, new Date());
        dispatch(recordsChanged());
      } catch (error) {
        recordError("delete translation", error);
        showToast(i18next.t("history.deleteFailed"));
      }
      dispatch(translationUnhidden(id));
    },
  });
}
