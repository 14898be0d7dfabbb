import { emailSchema, planSchema } from "@lehja/contract";
import { eq } from "drizzle-orm";
import { z } from "zod";

import { grantPlan } from "./account/entitlements";
import { connectDatabase } from "./db/connection";
import { users } from "./db/schema/users";
import { createLogger } from "./logger";
import { exitWithError, StartupError } from "./startup-error";

const USAGE = `Usage: npm run grant-plan -w server -- <email> <${planSchema.options.join("|")}>`;

try {
  const parsedArguments = z.tuple([emailSchema, planSchema]).safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new StartupError(USAGE);
  }
  if (!process.env.DATABASE_URL) {
    throw new StartupError("DATABASE_URL is missing.");
  }
  const [email, plan] = parsedArguments.data;

  const database = await connectDatabase(process.env.DATABASE_URL, createLogger());
  const [user] = await database.select().from(users).where(eq(users.email, email));
  if (!user) {
    throw new StartupError(`No account has the email ${email}. The first sign-in creates it.`);
  }
  const { currentPeriodEnd } = await grantPlan(database, user.id, plan, new Date());
  await database.$client.end();

  console.log(`${email} is on ${plan}${currentPeriodEnd ? ` until ${currentPeriodEnd}` : ""}.`);
} catch (error) {
  exitWithError(error);
}
