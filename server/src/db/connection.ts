import { fileURLToPath } from "node:url";

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "pino";

import { StartupError } from "../startup-error";
import { isConnectionError } from "./connection-error";

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
const COLUMN_CASING = "snake_case";

/** Opens one connection outside the pool. The `cause` of its `StartupError` is the driver's error. */
export async function connectClient(url: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (cause) {
    // A refused connection to `localhost` is an AggregateError, which has a code but no message.
    const { code, message } = cause as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). Check that it is running, and that DATABASE_URL is correct.`,
      { cause },
    );
  }
}

async function applyMigrations(url: string): Promise<void> {
  const client = await connectClient(url);
  try {
    // Instances that start together migrate one at a time. Ending the session releases the lock.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

/**
 * Replaces Drizzle's transaction on a pool, which never releases a client whose `begin` fails. Each
 * dropped connection would leak one client, until the pool was exhausted.
 */
function createTransactionRunner(pool: pg.Pool): Database["transaction"] {
  return async (operation, options) => {
    const client = await pool.connect();
    try {
      const result = await drizzle({ client, casing: COLUMN_CASING }).transaction(
        operation,
        options,
      );
      client.release();
      return result;
    } catch (error) {
      // After a timeout the transaction may still be open, so that client is closed.
      client.release(isConnectionError(error));
      throw error;
    }
  };
}

/** Applies pending migrations to the database at `url`, and returns a connection pool for it. */
export async function connectDatabase(url: string, logger: Logger): Promise<Database> {
  await applyMigrations(url);

  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection is an uncaught exception. The pool replaces the client.
  const logDisconnect = (error: Error): void =>
    logger.warn({ err: error }, "database connection lost");
  pool.on("error", logDisconnect);
  pool.on("connect", (client) => client.on("error", logDisconnect));

  const database = drizzle({ client: pool, casing: COLUMN_CASING });
  database.transaction = createTransactionRunner(pool);
  return database;
}
