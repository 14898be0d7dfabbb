import type { Mode } from "@lehja/contract";
import { router } from "expo-router";

import type { Failure } from "@/src/lib/api/request-error";

export const PAYWALL_FEATURES = ["general", "quota", "length", "explain", "voice"] as const;

/** Why the paywall opened: a Pro feature or a locked mode. */
export type PaywallReason = (typeof PAYWALL_FEATURES)[number] | Mode;

export function openPaywall(reason: PaywallReason): void {
  router.navigate({ pathname: "/paywall", params: { reason } });
}

/** Opens the paywall if the server refused a request because of the plan. */
export function openPaywallOnRefusal(failure: Failure | null): void {
  if (failure?.code === "quota_exceeded") {
    openPaywall("quota");
  } else if (failure?.code === "pro_required") {
    openPaywall("general");
  }
}

/** Returns to the previous screen, or to Translate if a link opened this one. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
