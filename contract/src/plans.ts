import { z } from "zod";

export const FREE_DAILY_QUOTA = 20;
const FREE_MAX_LENGTH = 500;
export const PRO_MAX_LENGTH = 2000;

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export function getMaxLength(isPro: boolean): number {
  return isPro ? PRO_MAX_LENGTH : FREE_MAX_LENGTH;
}

export const planSchema = z.enum(["free", "pro_monthly", "pro_yearly", "lifetime"]);
export type Plan = z.infer<typeof planSchema>;

export const productIdSchema = z.enum(["monthly", "yearly", "lifetime"]);
export type ProductId = z.infer<typeof productIdSchema>;

export const entitlementSchema = z.object({
  plan: planSchema,
  status: z.enum(["active", "grace", "cancelled", "expired"]),
  currentPeriodEnd: z.iso.datetime().nullable(),
  /** Null on the Free plan. */
  source: z.enum(["subscription", "one_time"]).nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  plan: "free",
  status: "active",
  currentPeriodEnd: null,
  source: null,
};

/** Returns the time, in epoch milliseconds, at which `entitlement` stops unlocking Pro. */
export function getProEndTime({ plan, status, currentPeriodEnd }: Entitlement): number {
  if (plan === "lifetime") {
    return Infinity;
  }
  if (plan === "free" || status === "expired" || currentPeriodEnd === null) {
    return -Infinity;
  }
  const extensionMs = status === "grace" ? GRACE_PERIOD_MS : 0;
  return Date.parse(currentPeriodEnd) + extensionMs;
}

/** Returns true if `entitlement` unlocks Pro at `time`. */
export function isProEntitlement(entitlement: Entitlement, time: Date): boolean {
  return time.getTime() < getProEndTime(entitlement);
}

/** Returns true if the store will charge for `entitlement` again, which blocks account deletion. */
export function isRenewingSubscription({ source, status }: Entitlement): boolean {
  return source === "subscription" && (status === "active" || status === "grace");
}
