import { productIdSchema } from "@lehja/contract";
import { z } from "zod";

import { createEntitlement } from "../server/src/account/entitlements";
import type { ReceiptVerifier } from "../server/src/account/receipt-verifier";
import type { FakePurchase } from "./fakeReceipt";

const PLAN_BY_PRODUCT_ID = {
  monthly: "pro_monthly",
  yearly: "pro_yearly",
  lifetime: "lifetime",
} as const;

const fakePurchaseSchema = z.object({
  productId: productIdSchema,
  transactionId: z.string().regex(/^[\w-]{1,64}$/),
  purchasedAt: z.iso.datetime(),
  isRenewalCancelled: z.boolean(),
});

function parseFakeReceipt(receipt: string): FakePurchase | null {
  try {
    return fakePurchaseSchema.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}

/** Accepts every receipt that `createFakeReceipt` made for `productId`. */
export const verifyFakeReceipt: ReceiptVerifier = ({ productId, receipt }) => {
  const purchase = parseFakeReceipt(receipt);
  if (purchase?.productId !== productId) {
    return Promise.resolve(null);
  }
  const entitlement = createEntitlement(
    PLAN_BY_PRODUCT_ID[productId],
    purchase.isRenewalCancelled ? "cancelled" : "active",
    new Date(purchase.purchasedAt),
  );
  return Promise.resolve({ externalRef: purchase.transactionId, entitlement });
};
