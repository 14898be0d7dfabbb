import type { ProductId, PurchaseRequest } from "@lehja/contract";
import * as Linking from "expo-linking";
import { Platform } from "react-native";

/** `price` is formatted by the store, in the buyer's currency. */
export type Product = { id: ProductId; price: string };

/** An app store's billing. Its receipts unlock nothing until the server has verified them. */
export type Billing = {
  /** Resolves with no products when purchases are unavailable. */
  getProducts: () => Promise<Product[]>;
  /** Resolves with null when the buyer cancels. */
  purchase: (productId: ProductId) => Promise<PurchaseRequest | null>;
  /** Asks the store for an earlier purchase, which may prompt for the store account. */
  restore: () => Promise<PurchaseRequest | null>;
  /** Returns the purchase that the store holds on this phone, without prompting. */
  getEntitlement: () => Promise<PurchaseRequest | null>;
};

/** The release sells nothing in the app; the operator grants plans with `npm run grant-plan`. */
export const unavailableBilling: Billing = {
  getProducts: () => Promise.resolve([]),
  purchase: (productId) => Promise.reject(new Error(`product ${productId} is unavailable`)),
  restore: () => Promise.resolve(null),
  getEntitlement: () => Promise.resolve(null),
};

export async function openStoreSubscriptions(): Promise<void> {
  await Linking.openURL(
    Platform.OS === "ios"
      ? "https://apps.apple.com/account/subscriptions"
      : "https://play.google.com/store/account/subscriptions",
  );
}
