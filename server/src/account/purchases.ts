import { getProEndTime, type Entitlement, type PurchaseRequest } from "@lehja/contract";

import type { Transaction } from "../db/connection";
import { purchases } from "../db/schema/users";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import { findEntitlementRow, resolveEntitlement, saveEntitlement } from "./entitlements";
import { lockUser } from "./users";

/** Makes the user the owner of the purchase `externalRef`. Throws if another user owns it. */
async function claimPurchase(
  transaction: Transaction,
  userId: string,
  externalRef: string,
): Promise<void> {
  const [purchase] = await transaction
    .insert(purchases)
    .values({ externalRef, userId })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflictDoUpdate({ target: purchases.externalRef, set: { externalRef } })
    .returning();
  if (purchase?.userId !== userId) {
    throw new ApiError("subscription_active", "the purchase is active on another account");
  }
}

/**
 * Verifies a new or restored purchase, and applies it unless the user's plan lasts longer.
 * Returns the user's entitlement after that.
 */
export async function redeemPurchase(
  { database, getCurrentTime, verifyReceipt }: Dependencies,
  userId: string,
  request: PurchaseRequest,
): Promise<Entitlement> {
  const purchase = await verifyReceipt(request);
  if (!purchase) {
    throw new ApiError("invalid_request", `receipt is not valid for product ${request.productId}`);
  }
  const { externalRef, entitlement } = purchase;
  const time = getCurrentTime();

  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await claimPurchase(transaction, userId, externalRef);

    const currentRow = await findEntitlementRow(transaction, userId);
    const currentEndTime = getProEndTime(resolveEntitlement(currentRow, time));
    // A new state of the current purchase, such as a cancellation or a refund, always applies.
    if (externalRef === currentRow?.externalRef || getProEndTime(entitlement) > currentEndTime) {
      await saveEntitlement(transaction, userId, entitlement, externalRef);
    }
    return resolveEntitlement(await findEntitlementRow(transaction, userId), time);
  });
}
