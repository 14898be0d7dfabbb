import type { Entitlement, PurchaseRequest } from "@lehja/contract";

type VerifiedPurchase = {
  /** The store's id for the purchase. It is constant across renewals and restores. */
  externalRef: string;
  entitlement: Entitlement;
};

/** Returns the current state of the purchase at its store, or null if the receipt is not valid. */
export type ReceiptVerifier = (request: PurchaseRequest) => Promise<VerifiedPurchase | null>;

/** The release verifier. No store is connected, so no receipt is valid. */
export const rejectReceipt: ReceiptVerifier = () => Promise.resolve(null);
