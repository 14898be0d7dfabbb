import pg from "pg";

import { createUnreachableError } from "../server/src/db/connection";

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/lehja";

const UNKNOWN_DATABASE_CODE = "3D000";

/** Returns the URL of the database `name` on the server of `DEV_DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  try {
    await runStatement(
      getDatabaseUrl("postgres"),
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  } catch (error) {
    throw createUnreachableError(error);
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runStatement(
    getDatabaseUrl("postgres"),
    `drop database ${pg.escapeIdentifier(name)} with (force)`,
  );
}

/** Creates the database of `DEV_DATABASE_URL` if it is missing. */
export async function ensureDevDatabase(): Promise<void> {
  try {
    await runStatement(DEV_DATABASE_URL, "select 1");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) {
      throw createUnreachableError(error);
    }
    await createDatabase(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)));
  }
}
