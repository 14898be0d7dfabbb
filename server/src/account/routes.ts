import {
  accountSchema,
  isProEntitlement,
  preferencesRequestSchema,
  purchaseRequestSchema,
  type Account,
} from "@lehja/contract";
import { z } from "zod";

import { requireUserId, type Caller } from "../auth/caller";
import type { Dependencies } from "../dependencies";
import type { App } from "../http/app-type";
import { getNextResetTime } from "../quota/ist-day";
import { getRemainingCount } from "../quota/quota";
import { deleteAccount } from "./deletion";
import { redeemPurchase } from "./purchases";
import { getUser, updatePreferences } from "./users";

async function getAccount(dependencies: Dependencies, caller: Caller): Promise<Account> {
  const { database, getCurrentTime } = dependencies;
  return {
    user: caller.userId === null ? null : await getUser(database, caller.userId),
    entitlement: caller.entitlement,
    left: await getRemainingCount(dependencies, caller),
    resetsAt: getNextResetTime(getCurrentTime()).toISOString(),
  };
}

export function registerAccountRoutes(app: App, dependencies: Dependencies): void {
  const { database, getCurrentTime } = dependencies;
  const response = { 200: accountSchema };

  app.get("/me", { schema: { response } }, ({ caller }) => getAccount(dependencies, caller));

  app.patch(
    "/me",
    { schema: { body: preferencesRequestSchema, response } },
    async ({ body, caller }) => {
      await updatePreferences(database, requireUserId(caller), body);
      return getAccount(dependencies, caller);
    },
  );

  app.delete("/me", { schema: { response: { 202: z.undefined() } } }, async ({ caller }, reply) => {
    await deleteAccount(database, requireUserId(caller), getCurrentTime());
    return reply.status(202).send();
  });

  app.post(
    "/purchases",
    { schema: { body: purchaseRequestSchema, response } },
    async ({ body, caller }) => {
      const entitlement = await redeemPurchase(dependencies, requireUserId(caller), body);
      const isPro = isProEntitlement(entitlement, getCurrentTime());
      return getAccount(dependencies, { ...caller, entitlement, isPro });
    },
  );
}
