import assert from "node:assert";

import type { PreferencesRequest, User } from "@lehja/contract";
import { eq } from "drizzle-orm";

import type { Database, Transaction } from "../db/connection";
import { users } from "../db/schema/users";
import { ApiError } from "../http/api-error";

type UserRow = typeof users.$inferSelect;

export function assertNotDeleted(user: Pick<UserRow, "deletionRequestedAt">): void {
  if (user.deletionRequestedAt !== null) {
    throw new ApiError("account_deleted", "the account was deleted");
  }
}

export async function getUser(database: Database, userId: string): Promise<User> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  assert(user);
  assertNotDeleted(user);
  const { id, email, homeLang, defaultMode, createdAt } = user;
  assert(email !== null);
  return { id, email, homeLang, defaultMode, createdAt: createdAt.toISOString() };
}

export async function updatePreferences(
  database: Database,
  userId: string,
  preferences: PreferencesRequest,
): Promise<void> {
  // Drizzle throws on an update without values.
  if (Object.keys(preferences).length > 0) {
    await database.update(users).set(preferences).where(eq(users.id, userId));
  }
}

/** Returns the id of the user with the normalised address `email`. */
export async function findOrCreateUser(
  database: Database | Transaction,
  email: string,
  time: Date,
): Promise<string> {
  const [user] = await database
    .insert(users)
    .values({ email, createdAt: time })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  assert(user);
  return user.id;
}

/**
 * Serialises the user's syncs, purchases and deletion until `transaction` ends, and returns the
 * user. Throws `account_deleted` if a deletion held the lock first.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    // FOR UPDATE would also block the insertion of rows that reference the user.
    .for("no key update");
  assert(user);
  assertNotDeleted(user);
  return user;
}
