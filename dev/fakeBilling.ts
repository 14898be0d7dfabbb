import type { PurchaseRequest } from "@lehja/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Product } from "@/src/lib/services/billing";
import type { Services } from "@/src/lib/services/services";

import { createFakePurchase, createFakeReceipt, type FakePurchase } from "./fakeReceipt";

/** Stands in for the store's own screens: resolves with one of `choices`. */
export type ChoicePrompt = (title: string, choices: string[]) => Promise<string>;

const SAMPLE_PRODUCTS: Product[] = [
  { id: "monthly", price: "₹199" },
  { id: "yearly", price: "₹1,499" },
  { id: "lifetime", price: "₹3,999" },
];

// Like a real store's, the purchase outlives a restart of the app.
const PURCHASE_KEY = "fakePurchase";

async function loadPurchase(): Promise<FakePurchase | null> {
  return JSON.parse((await AsyncStorage.getItem(PURCHASE_KEY)) ?? "null") as FakePurchase | null;
}

function savePurchase(purchase: FakePurchase): Promise<void> {
  return AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
}

async function getCurrentPurchase(): Promise<PurchaseRequest | null> {
  const purchase = await loadPurchase();
  return purchase && { productId: purchase.productId, receipt: createFakeReceipt(purchase) };
}

/** Returns a store that charges nothing. `promptChoice` decides how each purchase ends. */
export function createFakeBilling(
  promptChoice: ChoicePrompt,
): Pick<Services, "billing" | "openSubscriptionSettings"> {
  return {
    billing: {
      getProducts: () => Promise.resolve(SAMPLE_PRODUCTS),
      async purchase(productId) {
        const choice = await promptChoice(`Buy ${productId}`, ["Succeed", "Cancel", "Fail"]);
        if (choice === "Cancel") {
          return null;
        }
        if (choice === "Fail") {
          throw new Error(`the fake store declined product ${productId}`);
        }
        await savePurchase(createFakePurchase(productId));
        return getCurrentPurchase();
      },
      restore: getCurrentPurchase,
      getEntitlement: getCurrentPurchase,
    },
    async openSubscriptionSettings() {
      const choice = await promptChoice("Subscription", ["Cancel renewal", "Keep renewing"]);
      const purchase = await loadPurchase();
      if (purchase) {
        await savePurchase({ ...purchase, isRenewalCancelled: choice === "Cancel renewal" });
      }
    },
  };
}
