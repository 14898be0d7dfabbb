import pg from "pg";

import { connectClient } from "../server/src/db/connection";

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
  const client = await connectClient(url);
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  await runStatement(
    getDatabaseUrl("postgres"),
    `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
  );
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
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await createDatabase(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)));
  }
}
