import { FREE_MODE, type Account } from "@lehja/contract";

import { assignGuestRecords, assignLostAccountRecords } from "@/src/lib/data/owners";
import { runInBackground } from "@/src/lib/log";
import { hideToast } from "@/src/lib/toast";

import { accountReceived, selectIsPro, signedOut } from "./account";
import { clearCaches } from "./cache-thunks";
import { recordsChanged } from "./records";
import { settingsChanged } from "./settings";
import type { AppThunk } from "./types";

/** Stops the user's tasks, and removes their content from the screens and the caches. */
function clearUserState(): AppThunk<void> {
  return (dispatch, _getState, { tasks }) => {
    tasks.abortAllTasks();
    hideToast();
    dispatch(signedOut());
    dispatch(clearCaches());
  };
}

/** Stores an account from the server. If its user is new to the state, assigns the guest's records to it. */
export function applyAccount(account: Account): AppThunk {
  return async (dispatch, getState, { database }) => {
    const previousUser = getState().account.user;
    const newUser = account.user?.id === previousUser?.id ? null : account.user;
    if (newUser === null) {
      dispatch(accountReceived({ account, checkedAt: Date.now() }));
      return;
    }

    await assignGuestRecords(database, newUser.id);
    if (previousUser?.email === newUser.email) {
      // The server was restored from a backup that is older than this account.
      await assignLostAccountRecords(database, previousUser.id, newUser.id);
    }
    if (previousUser !== null) {
      // The previous user's session expired without a sign-out.
      dispatch(clearUserState());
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
  return async (dispatch, _getState, { session }) => {
    // Both take effect at once, so no request is sent as a guest while the state still has the user.
    const tokenDeletion = session.replaceTokens(null);
    dispatch(clearUserState());
    await tokenDeletion;
  };
}

/** Signs out, also while offline. The account's records stay on the phone, hidden. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    runInBackground("revoke session", api.revokeSession());
    await dispatch(endSession());
  };
}
