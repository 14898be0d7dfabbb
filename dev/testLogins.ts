import type { Plan } from "@lehja/contract";

import { grantPlan } from "../server/src/account/entitlements";
import { findOrCreateUser } from "../server/src/account/users";
import type { Database } from "../server/src/db/connection";

/** They have no fixed code: the fake mailer prints a random one, as for any address. */
export const TEST_LOGINS: { email: string; plan: Plan }[] = [
  { email: "free@lehja.test", plan: "free" },
  { email: "pro@lehja.test", plan: "pro_yearly" },
];

/** Creates each test login if it is missing, and resets its plan. */
export async function seedTestLogins(database: Database): Promise<void> {
  const time = new Date();
  for (const { email, plan } of TEST_LOGINS) {
    await grantPlan(database, await findOrCreateUser(database, email, time), plan, time);
  }
}
