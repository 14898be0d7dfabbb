import { Cron } from "croner";

import { deleteExpiredSessions } from "../auth/sessions";
import { deleteExpiredCodes } from "../auth/sign-in-codes";
import type { Database } from "../db/connection";
import type { Dependencies } from "../dependencies";
import { deleteExpiredUsage } from "../quota/usage-queries";
import { purgeDeletedUsers } from "./deletion";

/** Each step is one idempotent statement, so several instances may run the purge at once. */
export async function purgeExpiredRows(database: Database, time: Date): Promise<void> {
  await purgeDeletedUsers(database, time);
  await deleteExpiredSessions(database, time);
  await deleteExpiredCodes(database, time);
  await deleteExpiredUsage(database, time);
}

/** Runs the purge now, in case the process is never up at the scheduled time, then at 03:00 IST. */
export function scheduleDailyPurge({ database, getCurrentTime, logger }: Dependencies): Cron {
  const job = new Cron(
    "0 3 * * *",
    { timezone: "Asia/Kolkata", catch: (error) => logger.error({ err: error }, "purge failed") },
    async () => {
      await purgeExpiredRows(database, getCurrentTime());
      logger.info("purge completed");
    },
  );
  void job.trigger();
  return job;
}
