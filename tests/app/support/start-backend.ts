import type { Plan } from "@lehja/contract";

import { grantPlan } from "../../../server/src/account/entitlements";
import { createTestAccount } from "../../support/test-accounts";
import { startTestApi } from "../../support/test-api";
import { createTestClient } from "../../support/test-client";

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Runs outside Jest's sandbox. App tests reach server code only through the returned object. */
export async function startBackend() {
  const api = await startTestApi();
  const { database, getCurrentTime } = api.dependencies;

  return {
    ...api,
    /** Node's fetch. Inside the sandbox, jest-expo replaces it with a stub. */
    fetch,
    createAccount: (options: Parameters<typeof createTestAccount>[1]) =>
      createTestAccount(api, options),
    createClient: (identity: Parameters<typeof createTestClient>[1]) =>
      createTestClient(api, identity),
    grantPlan: (userId: string, plan: Plan) => grantPlan(database, userId, plan, getCurrentTime()),
  };
}
