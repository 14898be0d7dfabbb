import { and, desc, eq } from "drizzle-orm";

import type { Database } from "../db/connection";
import { syncCheckpoints } from "../db/schema/translations";

/** Returns true if the database lacks the user's push `checkpointId`, and so may lack its records. */
export async function isCheckpointLost(
  database: Database,
  userId: string,
  checkpointId: string,
): Promise<boolean> {
  const rowCount = await database.$count(
    syncCheckpoints,
    and(eq(syncCheckpoints.userId, userId), eq(syncCheckpoints.id, checkpointId)),
  );
  return rowCount === 0;
}

export async function findLatestCheckpointId(
  database: Database,
  userId: string,
): Promise<string | null> {
  const [checkpoint] = await database
    .select({ id: syncCheckpoints.id })
    .from(syncCheckpoints)
    .where(eq(syncCheckpoints.userId, userId))
    .orderBy(desc(syncCheckpoints.revision))
    .limit(1);
  return checkpoint?.id ?? null;
}
