import { tokensSchema, type Tokens } from "@lehja/contract";
import * as SecureStore from "expo-secure-store";

export type TokenStorage = {
  loadTokens: () => Promise<Tokens | null>;
  saveTokens: (tokens: Tokens) => Promise<void>;
  clearTokens: () => Promise<void>;
};

// One key holds both tokens, so that a rotation is saved atomically.
const TOKENS_KEY = "tokens";

export const secureTokenStorage: TokenStorage = {
  async loadTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY);
    return json === null ? null : tokensSchema.parse(JSON.parse(json));
  },
  saveTokens: (tokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};
