import type { Ads } from "./ads";
import type { Billing } from "./billing";
import type { FileStorage } from "./file-storage";
import type { ImageStorage } from "./image-storage";
import type { SqliteConnection } from "./sqlite";
import type { TokenStorage } from "./token-storage";

/** What an entry point hands to `AppRoot`. */
export type Services = {
  apiUrl: string;
  openSqlite: () => Promise<SqliteConnection>;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  imageStorage: ImageStorage;
  billing: Billing;
  openSubscriptionSettings: () => Promise<void>;
  ads: Ads;
};
