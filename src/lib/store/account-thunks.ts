import { FREE_MODE, type Account } from "@lehja/contract";

import type { Failure } from "@/src/lib/api/request-error";
import {
  adoptGuestRecords,
  adoptLostAccountRecords,
  eraseOwnerRecords,
} from "@/src/lib/data/owners";
import { runInBackground } from "@/src/lib/log";

import {
  accountReceived,
  remainingCountReceived,
  selectIsPro,
  sessionExpired,
  signedOut,
} from "./account";
import { recordsChanged } from "./records";
import { settingsChanged } from "./settings";
import type { AppThunk } from "./types";

/** Stores an account from the server. A user who is new to the app's state adopts the guest's records. */
export function applyAccount(account: Account): AppThunk {
  return async (dispatch, getState, { database }) => {
    const previousUser = getState().account.user;
    const newUser = account.user?.id === previousUser?.id ? null : account.user;
    if (newUser === null) {
      dispatch(accountReceived({ account, checkedAt: Date.now() }));
      return;
    }

    await adoptGuestRecords(database, newUser.id);
    if (previousUser?.email === newUser.email) {
      // The server was restored from a backup that is older than this account.
      await adoptLostAccountRecords(database, previousUser.id, newUser.id);
    }
    if (previousUser !== null) {
      // The previous user's session expired; clear what the screens still show of theirs.
      dispatch(signedOut());
    }
    dispatch(accountReceived({ account, checkedAt: Date.now() }));
    dispatch(settingsChanged({ mode: selectIsPro(getState()) ? newUser.defaultMode : FREE_MODE }));
    dispatch(recordsChanged());
  };
}

export function refreshAccount(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await dispatch(applyAccount(await api.getAccount()));
  };
}

/** Signs in with an emailed code. If it rejects, the app stays as it was. */
export function signIn(email: string, code: string): AppThunk {
  return async (dispatch, _getState, { api, session }) => {
    await session.replaceTokens(await api.verifyCode(email, code));
    try {
      await dispatch(refreshAccount());
    } catch (error) {
      await session.replaceTokens(null);
      throw error;
    }
  };
}

/** Cancels all work in flight and returns to the guest state. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { session, tasks }) => {
    tasks.abortAllTasks();
    await session.replaceTokens(null);
    dispatch(signedOut());
  };
}

/** Signs out, also while offline. The account's records stay on the phone, hidden. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    runInBackground("revoke session", api.revokeSession());
    await dispatch(endSession());
  };
}

/** Applies what a failed request reveals about the account. */
export function applyRequestFailure({ code }: Failure): AppThunk {
  return async (dispatch, getState, { database, session }) => {
    const { user } = getState().account;
    switch (code) {
      case "quota_exceeded":
        dispatch(remainingCountReceived(0));
        await dispatch(refreshAccount());
        break;
      case "pro_required":
      case "text_too_long":
        await dispatch(refreshAccount());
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
