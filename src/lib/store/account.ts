import {
  entitlementSchema,
  FREE_DAILY_QUOTA,
  FREE_ENTITLEMENT,
  getMaxLength,
  getProEndTime,
  remainingCountSchema,
  userSchema,
  type Account,
  type Entitlement,
} from "@lehja/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { GUEST_OWNER_ID } from "@/src/lib/data/owners";

import type { RootState } from "./types";

const ENTITLEMENT_CACHE_MS = 72 * 60 * 60 * 1000;

export const accountStateSchema = z.object({
  user: userSchema.nullable(),
  /** True when `user` has no valid tokens. The user's records stay visible, and the app offers sign-in. */
  isSessionExpired: z.boolean(),
  entitlement: entitlementSchema,
  /** When the server last confirmed `entitlement`, in epoch milliseconds. */
  checkedAt: z.number(),
  remainingCount: remainingCountSchema,
  resetsAt: z.iso.datetime().nullable(),
});

const initialState: z.infer<typeof accountStateSchema> = {
  user: null,
  isSessionExpired: false,
  entitlement: FREE_ENTITLEMENT,
  checkedAt: 0,
  remainingCount: null,
  resetsAt: null,
};

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    accountReceived(state, action: PayloadAction<{ account: Account; checkedAt: number }>) {
      const { account, checkedAt } = action.payload;
      state.isSessionExpired = account.user === null && state.user !== null;
      state.user = account.user ?? state.user;
      state.entitlement = account.entitlement;
      state.checkedAt = checkedAt;
      state.remainingCount = account.left;
      state.resetsAt = account.resetsAt;
    },
    remainingCountReceived(state, action: PayloadAction<number | null>) {
      state.remainingCount = action.payload;
    },
    /** The server refused a request that it would have served on Pro. */
    proAccessDenied(state) {
      state.entitlement = FREE_ENTITLEMENT;
    },
    sessionExpired(state) {
      state.isSessionExpired = state.user !== null;
    },
    signedOut: () => initialState,
  },
});

export const {
  accountReceived,
  remainingCountReceived,
  proAccessDenied,
  sessionExpired,
  signedOut,
} = accountSlice.actions;

/** Returns the `ownerId` of the SQLite rows that the current user sees. */
export function selectOwnerId(state: RootState): string {
  return state.account.user?.id ?? GUEST_OWNER_ID;
}

export function selectIsSignedIn({ account }: RootState): boolean {
  return account.user !== null && !account.isSessionExpired;
}

/** Returns the time since `checkedAt`. It is also positive after the phone's clock is set back. */
export function selectCacheAgeMs({ account, device }: RootState): number {
  return Math.abs(device.currentTime - account.checkedAt);
}

export function selectIsEntitlementStale(state: RootState): boolean {
  return (
    state.account.entitlement.plan !== "lifetime" && selectCacheAgeMs(state) >= ENTITLEMENT_CACHE_MS
  );
}

/**
 * Returns true if `deadline`, a future time in the server's last answer, has passed. If the phone's
 * clock was past it even then, that clock is ahead, and the answer still applies.
 */
function hasDeadlinePassed({ account, device }: RootState, deadline: number): boolean {
  return account.checkedAt < deadline && deadline <= device.currentTime;
}

/** Returns true if the server, by its own clock, reported `entitlement` as Pro. */
export function isReportedAsPro({ plan, status }: Entitlement): boolean {
  return plan !== "free" && status !== "expired";
}

export function selectHasPeriodEnded(state: RootState): boolean {
  return hasDeadlinePassed(state, getProEndTime(state.account.entitlement));
}

export function selectIsPro(state: RootState): boolean {
  return (
    selectIsSignedIn(state) &&
    isReportedAsPro(state.account.entitlement) &&
    !selectHasPeriodEnded(state) &&
    !selectIsEntitlementStale(state)
  );
}

export function selectMaxLength(state: RootState): number {
  return getMaxLength(selectIsPro(state));
}

export function selectHasQuotaReset(state: RootState): boolean {
  const { resetsAt } = state.account;
  return resetsAt !== null && hasDeadlinePassed(state, Date.parse(resetsAt));
}

/** Returns today's remaining translations, or null on Pro and while the count is unknown. */
export function selectRemainingCount(state: RootState): number | null {
  if (selectIsPro(state)) {
    return null;
  }
  return selectHasQuotaReset(state) ? FREE_DAILY_QUOTA : state.account.remainingCount;
}

export function selectIsQuotaSpent(state: RootState): boolean {
  return selectRemainingCount(state) === 0;
}
