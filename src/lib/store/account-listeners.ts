import { selectHasQuotaReset, selectIsSignedIn, signedOut } from "./account";
import { applyAccount, refreshAccount } from "./account-thunks";
import { deviceStateChanged } from "./device";
import { reportStorePurchase } from "./purchase-thunks";
import { settingsChanged } from "./settings";
import type { RootState, StartListening } from "./types";

const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

function canReachServer({ device }: RootState): boolean {
  return device.isOnline && device.isInForeground;
}

function isRefreshDue(state: RootState): boolean {
  return (
    selectHasQuotaReset(state) ||
    state.device.currentTime - state.account.checkedAt >= REFRESH_INTERVAL_MS
  );
}

export function addAccountListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      deviceStateChanged.match(action) &&
      canReachServer(state) &&
      (!canReachServer(previousState) || isRefreshDue(state)),
    effect: async (_action, { dispatch }) => {
      await dispatch(refreshAccount());
      await dispatch(reportStorePurchase());
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => dispatch(refreshAccount()),
  });

  startListening({
    actionCreator: settingsChanged,
    effect: async (_action, { dispatch, getState, extra }) => {
      const { settings, account } = getState();
      const isChanged =
        settings.homeLang !== account.user?.homeLang || settings.mode !== account.user.defaultMode;
      if (selectIsSignedIn(getState()) && isChanged) {
        const preferences = { homeLang: settings.homeLang, defaultMode: settings.mode };
        await dispatch(applyAccount(await extra.api.updatePreferences(preferences)));
      }
    },
  });
}
