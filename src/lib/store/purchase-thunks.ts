import type { ProductId, PurchaseRequest } from "@lehja/contract";

import { selectIsPro, selectIsSignedIn } from "./account";
import { applyAccount, refreshAccount } from "./account-thunks";
import type { AppThunk } from "./types";

function submitPurchase(purchase: PurchaseRequest | null): AppThunk {
  return async (dispatch, _getState, { api }) => {
    if (purchase) {
      await dispatch(applyAccount(await api.submitPurchase(purchase)));
    }
  };
}

/** Buys `productId` from the store and has the server verify it. Cancelling changes nothing. */
export function buyProduct(productId: ProductId): AppThunk {
  return async (dispatch, _getState, { billing }) => {
    await dispatch(submitPurchase(await billing.purchase(productId)));
  };
}

/** Restores the account's plan from the server, and an earlier purchase from the store. Resolves with true on Pro. */
export function restorePurchase(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { billing }) => {
    await dispatch(refreshAccount());
    await dispatch(submitPurchase(await billing.restore()));
    return selectIsPro(getState());
  };
}

/** Sends the store's current receipt, which tells the server of a renewal or a cancellation. */
function reportStorePurchase(): AppThunk {
  return async (dispatch, getState, { billing }) => {
    if (selectIsSignedIn(getState())) {
      await dispatch(submitPurchase(await billing.getEntitlement()));
    }
  };
}

/** Refreshes the account. The receipt goes first, or a renewal would look like a downgrade. */
export function recheckPlan(): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(reportStorePurchase());
    } finally {
      await dispatch(refreshAccount());
    }
  };
}

export function manageSubscription(): AppThunk {
  return async (dispatch, _getState, { openSubscriptionSettings }) => {
    await openSubscriptionSettings();
    await dispatch(reportStorePurchase());
  };
}
