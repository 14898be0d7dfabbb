import { noAds } from "./ads";
import { openStoreSubscriptions, unavailableBilling } from "./billing";
import { phoneFileStorage } from "./file-storage";
import { phoneImageStorage } from "./image-storage";
import type { Services } from "./services";
import { openPhoneSqlite } from "./sqlite";
import { secureTokenStorage } from "./token-storage";

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    openSqlite: openPhoneSqlite,
    tokenStorage: secureTokenStorage,
    fileStorage: phoneFileStorage,
    imageStorage: phoneImageStorage,
    billing: unavailableBilling,
    openSubscriptionSettings: openStoreSubscriptions,
    ads: noAds,
  };
}
