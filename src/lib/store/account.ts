import {
  entitlementSchema,
  FREE_DAILY_QUOTA,
  FREE_ENTITLEMENT,
  getMaxLength,
  isProEntitlement,
  remainingCountSchema,
  userSchema,
  type Account,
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
    sessionExpired(state) {
      state.isSessionExpired = state.user !== null;
    },
    signedOut: () => initialState,
  },
});

export const { accountReceived, remainingCountReceived, sessionExpired, signedOut } =
  accountSlice.actions;

/** Returns the `ownerId` of the SQLite rows that the current user sees. */
export function selectOwnerId(state: RootState): string {
  return state.account.user?.id ?? GUEST_OWNER_ID;
}

export function selectIsSignedIn({ account }: RootState): boolean {
  return account.user !== null && !account.isSessionExpired;
}

export function selectIsEntitlementStale({ account, device }: RootState): boolean {
  // The absolute value also expires the cache when the phone's clock is set back.
  const cacheAgeMs = Math.abs(device.currentTime - account.checkedAt);
  return account.entitlement.plan !== "lifetime" && cacheAgeMs >= ENTITLEMENT_CACHE_MS;
}

export function selectIsPro(state: RootState): boolean {
  return (
    selectIsSignedIn(state) &&
    !selectIsEntitlementStale(state) &&
    isProEntitlement(state.account.entitlement, new Date(state.device.currentTime))
  );
}

export function selectMaxLength(state: RootState): number {
  return getMaxLength(selectIsPro(state));
}

export function selectHasQuotaReset({ account, device }: RootState): boolean {
  const resetTime = account.resetsAt === null ? Infinity : Date.parse(account.resetsAt);
  // A count that arrived after `resetTime` is current: the phone's clock is ahead of the server's.
  return account.checkedAt < resetTime && resetTime <= device.currentTime;
}

/** Returns today's remaining translations, or null on Pro and while the count is unknown. */
export function selectRemainingCount(state: RootState): number | null {
  if (selectIsPro(state)) {
    return null;
  }
  return selectHasQuotaReset(state) ? FREE_DAILY_QUOTA : state.account.remainingCount;
}
