import { randomUUID } from "node:crypto";

import type { Plan } from "@lehja/contract";

import { grantPlan } from "../../server/src/account/entitlements";
import { findOrCreateUser } from "../../server/src/account/users";
import { createSession } from "../../server/src/auth/sessions";
import type { Dependencies } from "../../server/src/dependencies";
import { createTestClient } from "./test-client";

type Api = { url: string; dependencies: Pick<Dependencies, "database" | "getCurrentTime"> };
type Options = { plan: Plan; email?: string; deviceId?: string };

export function createTestEmail() {
  return `${randomUUID()}@lehja.test`;
}

/**
 * Returns a signed-in client for an account on `plan`. Repeat `email` to sign in a second device.
 * The session token expires after an hour on the server's clock, so set `api.clock` first.
 */
export async function createTestAccount(
  api: Api,
  { plan, email = createTestEmail(), deviceId }: Options,
) {
  const { database, getCurrentTime } = api.dependencies;
  const time = getCurrentTime();
  const userId = await findOrCreateUser(database, email, time);
  await grantPlan(database, userId, plan, time);
  const tokens = await database.transaction((transaction) =>
    createSession(transaction, userId, time),
  );
  const client = createTestClient(api, { deviceId, sessionToken: tokens.sessionToken });
  return { userId, email, tokens, client };
}
