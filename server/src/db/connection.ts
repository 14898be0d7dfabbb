import { fileURLToPath } from "node:url";

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "pino";

import { StartupError } from "../startup-error";

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

export function createUnreachableError(error: unknown): StartupError {
  // A refused connection to `localhost` is an AggregateError, which has a code but no message.
  const { code, message } = error as NodeJS.ErrnoException;
  return new StartupError(
    `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to a running server.`,
  );
}

async function applyMigrations(url: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw createUnreachableError(error);
  }
  try {
    // Instances that start together migrate one at a time. Ending the session releases the lock.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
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
  return drizzle({ client: pool, casing: "snake_case" });
}
