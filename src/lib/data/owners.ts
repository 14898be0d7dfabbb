import type { Database, Queries } from "./database";

/** The `ownerId` of rows saved without an account. Other rows carry their user's id. */
export const GUEST_OWNER_ID = "guest";

/** The tables that sync. A record's row is in exactly one of them. */
export const RECORD_TABLES = ["translations", "tombstones"] as const;

// Explanations and scans follow their translation through foreign keys.
const OWNED_TABLES = [...RECORD_TABLES, "sync_cursors"];

/** Assigns the guest's translations to `userId`. */
export function assignGuestRecords(database: Database, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement("UPDATE translations SET ownerId = ? WHERE ownerId = ?", [
      userId,
      GUEST_OWNER_ID,
    ]);
    // No server ever held the guest's deleted translations.
    await transaction.runStatement("DELETE FROM tombstones WHERE ownerId = ?", [GUEST_OWNER_ID]);
  });
}

/** Assigns the records of `previousUserId`, which the server has lost, to `userId` for upload. */
export function assignLostAccountRecords(
  database: Database,
  previousUserId: string,
  userId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const table of RECORD_TABLES) {
      await transaction.runStatement(
        `UPDATE OR IGNORE ${table} SET ownerId = ?, syncState = 'pending' WHERE ownerId = ?`,
        [userId, previousUserId],
      );
    }
  });
}

/** Returns true if an account other than `ownerId` has translations on this phone. */
export async function hasOtherAccountRecords(queries: Queries, ownerId: string): Promise<boolean> {
  const rows = await queries.selectRows(
    "SELECT 1 FROM translations WHERE ownerId NOT IN (?, ?) LIMIT 1",
    [ownerId, GUEST_OWNER_ID],
  );
  return rows.length > 0;
}

async function eraseRows(
  database: Database,
  condition: string,
  parameters: string[],
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const table of OWNED_TABLES) {
      await transaction.runStatement(`DELETE FROM ${table} WHERE ${condition}`, parameters);
    }
  });
  // The write-ahead log still holds the deleted text.
  await database.runScript("PRAGMA wal_checkpoint(TRUNCATE)");
}

export function eraseOwnerRecords(database: Database, ownerId: string): Promise<void> {
  return eraseRows(database, "ownerId = ?", [ownerId]);
}

export function eraseAllRecords(database: Database): Promise<void> {
  return eraseRows(database, "TRUE", []);
}
