import type { ProductId } from "@lehja/contract";

/** A purchase at the fake store. The app and the server both load this module. */
export type FakePurchase = {
  productId: ProductId;
  transactionId: string;
  /** The start of the subscription period, as ISO 8601. */
  purchasedAt: string;
  isRenewalCancelled: boolean;
};

export function createFakePurchase(productId: ProductId, time = new Date()): FakePurchase {
  return {
    productId,
    transactionId: `fake-${Math.random().toString(36).slice(2)}`,
    purchasedAt: time.toISOString(),
    isRenewalCancelled: false,
  };
}

/** To cancel a renewal, send a receipt of the same purchase with `isRenewalCancelled` set. */
export function createFakeReceipt(purchase: FakePurchase): string {
  return JSON.stringify(purchase);
}
