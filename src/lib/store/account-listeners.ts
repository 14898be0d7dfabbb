import {
  selectCacheAgeMs,
  selectHasPeriodEnded,
  selectHasQuotaReset,
  selectIsQuotaSpent,
  selectIsSignedIn,
  signedOut,
} from "./account";
import { applyAccount, refreshAccount } from "./account-thunks";
import { selectCanReachServer } from "./device";
import { recheckPlan } from "./purchase-thunks";
import { settingsChanged } from "./settings";
import type { RootState, StartListening } from "./types";

const RECHECK_INTERVAL_MS = 60 * 60 * 1000;

function selectIsRecheckDue(state: RootState): boolean {
  return (
    selectCacheAgeMs(state) >= RECHECK_INTERVAL_MS ||
    selectHasPeriodEnded(state) ||
    selectHasQuotaReset(state) ||
    // A wrong clock misses the reset, and would keep the user from translating.
    selectIsQuotaSpent(state)
  );
}

function shouldRecheckPlan(state: RootState, previousState: RootState): boolean {
  const hasTimeChanged = state.device.currentTime !== previousState.device.currentTime;
  return (
    selectCanReachServer(state) &&
    (!selectCanReachServer(previousState) || (hasTimeChanged && selectIsRecheckDue(state)))
  );
}

export function addAccountListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => shouldRecheckPlan(state, previousState),
    effect: (_action, { dispatch }) => dispatch(recheckPlan()),
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => dispatch(refreshAccount()),
  });

  startListening({
    actionCreator: settingsChanged,
    effect: async (_action, listener) => {
      const { dispatch, extra } = listener;
      const state = listener.getState();
      const { settings, account } = state;
      const isChanged =
        settings.homeLang !== account.user?.homeLang || settings.mode !== account.user.defaultMode;
      if (selectIsSignedIn(state) && isChanged) {
        const preferences = { homeLang: settings.homeLang, defaultMode: settings.mode };
        await dispatch(applyAccount(await extra.api.updatePreferences(preferences)));
      }
    },
  });
}
