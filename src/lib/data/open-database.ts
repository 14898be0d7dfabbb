import type { SqliteConnection } from "@/src/lib/services/sqlite";

import { createDatabase, type Database } from "./database";
import { MIGRATIONS } from "./migrations";

/** Configures `connection` and applies pending `migrations`. A failed migration rolls back and rejects. */
export async function openDatabase(
  connection: SqliteConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  // secure_delete overwrites deleted text instead of leaving it in free pages.
  await database.runScript(
    "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;",
  );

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
