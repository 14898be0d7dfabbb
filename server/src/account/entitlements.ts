import { FREE_ENTITLEMENT, isProEntitlement, type Entitlement, type Plan } from "@lehja/contract";
import { eq } from "drizzle-orm";

import type { Database, Transaction } from "../db/connection";
import { entitlements } from "../db/schema/users";

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS_BY_PLAN = { pro_monthly: 30 * DAY_MS, pro_yearly: 365 * DAY_MS };
const GRANT_EXTERNAL_REF = "grant";

type EntitlementRow = typeof entitlements.$inferSelect;

/** Returns the entitlement that `row` gives at `time`. An ended period is reported as `expired`. */
export function resolveEntitlement(row: EntitlementRow | null, time: Date): Entitlement {
  if (!row) {
    return FREE_ENTITLEMENT;
  }
  const entitlement: Entitlement = {
    plan: row.plan,
    status: row.status,
    currentPeriodEnd: row.currentPeriodEnd?.toISOString() ?? null,
    source: row.source,
  };
  return isProEntitlement(entitlement, time) ? entitlement : { ...entitlement, status: "expired" };
}

/** Returns an entitlement to one period of `plan`, from `startTime`. */
export function createEntitlement(
  plan: Exclude<Plan, "free">,
  status: Entitlement["status"],
  startTime: Date,
): Entitlement {
  if (plan === "lifetime") {
    return { plan, status, currentPeriodEnd: null, source: "one_time" };
  }
  const periodEnd = new Date(startTime.getTime() + PERIOD_MS_BY_PLAN[plan]);
  return { plan, status, currentPeriodEnd: periodEnd.toISOString(), source: "subscription" };
}

export async function findEntitlementRow(
  database: Database | Transaction,
  userId: string,
): Promise<EntitlementRow | null> {
  const [row] = await database.select().from(entitlements).where(eq(entitlements.userId, userId));
  return row ?? null;
}

export async function saveEntitlement(
  database: Database | Transaction,
  userId: string,
  entitlement: Entitlement,
  externalRef: string,
): Promise<void> {
  const { currentPeriodEnd } = entitlement;
  const row: EntitlementRow = {
    ...entitlement,
    currentPeriodEnd: currentPeriodEnd === null ? null : new Date(currentPeriodEnd),
    userId,
    externalRef,
  };
  await database
    .insert(entitlements)
    .values(row)
    .onConflictDoUpdate({ target: entitlements.userId, set: row });
}

/** Sets the user's plan without a purchase. It does not renew, so it is stored as `cancelled`. */
export async function grantPlan(
  database: Database,
  userId: string,
  plan: Plan,
  time: Date,
): Promise<Entitlement> {
  if (plan === "free") {
    await database.delete(entitlements).where(eq(entitlements.userId, userId));
    return FREE_ENTITLEMENT;
  }
  const entitlement = createEntitlement(plan, "cancelled", time);
  await saveEntitlement(database, userId, entitlement, GRANT_EXTERNAL_REF);
  return entitlement;
}
