import type { Failure } from "@/src/lib/api/request-error";
import { eraseOwnerRecords } from "@/src/lib/data/owners";

import { proAccessDenied, remainingCountReceived, sessionExpired } from "./account";
import { endSession } from "./account-thunks";
import { recheckPlan } from "./purchase-thunks";
import { recordsChanged } from "./records";
import type { AppThunk } from "./types";

/** Applies what a failed request reveals about the account, before its caller sees the error. */
export function applyRequestFailure({ code }: Failure): AppThunk {
  return async (dispatch, getState, { database, session }) => {
    const { user } = getState().account;
    switch (code) {
      case "quota_exceeded":
        dispatch(remainingCountReceived(0));
        dispatch(proAccessDenied());
        await dispatch(recheckPlan());
        break;
      case "pro_required":
        dispatch(proAccessDenied());
        await dispatch(recheckPlan());
        break;
      case "text_too_long":
        await dispatch(recheckPlan());
        break;
      case "unauthorized":
        dispatch(sessionExpired());
        await session.replaceTokens(null);
        break;
      case "account_deleted":
        await dispatch(endSession());
        if (user) {
          await eraseOwnerRecords(database, user.id);
          dispatch(recordsChanged());
        }
        break;
    }
  };
}
