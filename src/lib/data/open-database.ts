import type { SqliteConnection } from "@/src/lib/services/sqlite";

import { createDatabase, type Database } from "./database";
import { MIGRATIONS } from "./migrations";

/** Configures `connection` and applies pending `migrations`. A failed migration rolls back and rejects. */
export async function openDatabase(
  connection: SqliteConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  await database.runScript(`
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    -- Overwrites deleted text instead of leaving it in free pages.
    PRAGMA secure_delete = ON;
    -- Up to 16 MB. With the default 2 MB, each search of a long history rereads its index from disk.
    PRAGMA cache_size = -16000;
  `);

  const [row] = await database.selectRows<{ user_version: number }>("PRAGMA user_version");
  const appliedCount = row?.user_version ?? 0;
  for (const [index, sql] of migrations.entries()) {
    if (index >= appliedCount) {
      await database.runTransaction(async (transaction) => {
        await transaction.runScript(sql);
        await transaction.runScript(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
  return database;
}
