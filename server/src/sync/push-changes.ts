import type { SyncChange } from "@lehja/contract";
import { and, eq, inArray, sql } from "drizzle-orm";

import { lockUser } from "../account/users";
import type { Database, Transaction } from "../db/connection";
import { syncCheckpoints, translations, type TranslationRow } from "../db/schema/translations";
import { users } from "../db/schema/users";

/** Returns, by row id, each of `changes` that is strictly newer than its record's other versions. */
function selectNewerChanges(
  changes: SyncChange[],
  storedRows: TranslationRow[],
): Map<string, SyncChange> {
  const storedById = new Map(storedRows.map((row) => [row.id, row.change]));
  const newerById = new Map<string, SyncChange>();
  for (const change of changes) {
    // PostgreSQL returns a UUID in lower case.
    const id = change.id.toLowerCase();
    const previous = newerById.get(id) ?? storedById.get(id);
    if (!previous || Date.parse(change.updatedAt) > Date.parse(previous.updatedAt)) {
      newerById.set(id, change);
    }
  }
  return newerById;
}

async function storeChanges(
  transaction: Transaction,
  user: { id: string; syncRevision: number },
  changes: SyncChange[],
): Promise<void> {
  const rows = changes.map((change, index) => ({
    userId: user.id,
    id: change.id,
    revision: user.syncRevision + index + 1,
    change,
  }));
  await transaction
    .insert(translations)
    .values(rows)
    .onConflictDoUpdate({
      target: [translations.userId, translations.id],
      set: { revision: sql`excluded.revision`, change: sql`excluded.change` },
    });

  const revision = user.syncRevision + rows.length;
  await transaction.update(users).set({ syncRevision: revision }).where(eq(users.id, user.id));
  await transaction.insert(syncCheckpoints).values({ userId: user.id, revision });
}

/**
 * Stores each of `changes` that is strictly newer than the server's version, at the user's next
 * revision. Returns the conflicting rows: those that were kept in place of a change.
 */
export async function pushChanges(
  database: Database,
  userId: string,
  changes: SyncChange[],
): Promise<TranslationRow[]> {
  if (changes.length === 0) {
    return [];
  }
  return database.transaction(async (transaction) => {
    // Under the lock, revisions commit in ascending order, so no cursor can skip one.
    const user = await lockUser(transaction, userId);
    const ids = changes.map(({ id }) => id);
    const storedRows = await transaction
      .select()
      .from(translations)
      .where(and(eq(translations.userId, userId), inArray(translations.id, ids)));

    const newerById = selectNewerChanges(changes, storedRows);
    if (newerById.size > 0) {
      await storeChanges(transaction, user, [...newerById.values()]);
    }
    return storedRows.filter(({ id }) => !newerById.has(id));
  });
}
