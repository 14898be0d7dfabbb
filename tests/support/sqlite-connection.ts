import sqlite from "node-sqlite3-wasm";

import type { SqliteConnection, SqlValue } from "../../src/lib/services/sqlite";

/** Returns an in-memory SQLite database behind the interface that the app uses on a phone. */
export function createSqliteConnection(): SqliteConnection {
  const database = new sqlite.Database();
  const deferOperation = <Result>(operation: () => Result) => Promise.resolve().then(operation);

  return {
    execAsync: (sql) => deferOperation(() => database.exec(sql)),
    runAsync: (sql, parameters) => deferOperation(() => database.run(sql, parameters)),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      deferOperation(() => database.all(sql, parameters) as Row[]),
  };
}
