import { eq } from "drizzle-orm";

import type { Database } from "../../server/src/db/connection";
import { syncCheckpoints, translations } from "../../server/src/db/schema/translations";
import { users } from "../../server/src/db/schema/users";

/** Copies every row that sync writes for `userId`, and returns a function that restores the copy. */
export async function createServerBackup(database: Database, userId: string) {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  const copies = await Promise.all(
    [translations, syncCheckpoints].map(async (table) => ({
      table,
      rows: await database.select().from(table).where(eq(table.userId, userId)),
    })),
  );

  return async function restoreBackup() {
    await database
      .update(users)
      .set({ syncRevision: user?.syncRevision })
      .where(eq(users.id, userId));
    for (const { table, rows } of copies) {
      await database.delete(table).where(eq(table.userId, userId));
      if (rows.length > 0) {
        await database.insert(table).values(rows);
      }
    }
  };
}
