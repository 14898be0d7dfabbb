import type { SqlValue } from "@/src/lib/services/sqlite";

import type { Queries } from "./database";
import type { RECORD_TABLES } from "./owners";

// On a phone each statement is an asynchronous native call, so a batch is one JSON parameter.

type RecordTable = (typeof RECORD_TABLES)[number];

/**
 * Inserts or updates `rows`, which all have the same columns, and returns how many of them differed
 * from the stored row. INSERT OR REPLACE would delete a translation's explanation and scan.
 */
export async function upsertRows(
  queries: Queries,
  table: RecordTable,
  rows: Record<string, SqlValue>[],
): Promise<number> {
  if (rows[0] === undefined) {
    return 0;
  }
  const columns = Object.keys(rows[0]);
  const updatedColumns = columns.filter((column) => column !== "ownerId" && column !== "id");
  const storedValues = updatedColumns.join();
  const newValues = updatedColumns.map((column) => `excluded.${column}`).join();
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  const changedRows = await queries.selectRows(
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET (${storedValues}) = (${newValues})
     WHERE (${storedValues}) IS NOT (${newValues})
     RETURNING 1`,
    [JSON.stringify(rows)],
  );
  return changedRows.length;
}

/** Deletes the row of each of `records`, and returns how many existed. */
export async function deleteRows(
  queries: Queries,
  table: RecordTable,
  ownerId: string,
  records: { id: string }[],
): Promise<number> {
  if (records.length === 0) {
    return 0;
  }
  const deletedRows = await queries.selectRows(
    `DELETE FROM ${table} WHERE ownerId = ? AND id IN (SELECT value FROM json_each(?)) RETURNING 1`,
    [ownerId, JSON.stringify(records.map(({ id }) => id))],
  );
  return deletedRows.length;
}
