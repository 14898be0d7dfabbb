import { isRenewingSubscription } from "@lehja/contract";
import { eq, lte } from "drizzle-orm";

import type { Database } from "../db/connection";
import { syncCheckpoints, translations } from "../db/schema/translations";
import { entitlements, purchases, users } from "../db/schema/users";
import { ApiError } from "../http/api-error";
import { findEntitlementRow, resolveEntitlement } from "./entitlements";
import { lockUser } from "./users";

/** One day under the promised 30, because the purge runs daily. */
const RETENTION_MS = 29 * 24 * 60 * 60 * 1000;

/**
 * Erases the user's email, translations and purchases. The sessions remain until the purge, so
 * that the user's other phones receive `account_deleted` and erase their copies.
 */
export async function deleteAccount(database: Database, userId: string, time: Date): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const entitlement = resolveEntitlement(await findEntitlementRow(transaction, userId), time);
    if (isRenewingSubscription(entitlement)) {
      throw new ApiError("subscription_active", `plan ${entitlement.plan} is set to renew`);
    }

    await transaction.delete(translations).where(eq(translations.userId, userId));
    await transaction.delete(syncCheckpoints).where(eq(syncCheckpoints.userId, userId));
    await transaction.delete(entitlements).where(eq(entitlements.userId, userId));
    await transaction.delete(purchases).where(eq(purchases.userId, userId));
    await transaction
      .update(users)
      .set({ email: null, deletionRequestedAt: time })
      .where(eq(users.id, userId));
  });
}

/** Deletes the users whose retention has ended. The deletion cascades to their other rows. */
export async function purgeDeletedUsers(database: Database, time: Date): Promise<void> {
  await database
    .delete(users)
    .where(lte(users.deletionRequestedAt, new Date(time.getTime() - RETENTION_MS)));
}
