import sqlite from "node-sqlite3-wasm";

import type { SqliteConnection, SqlValue } from "../../src/lib/services/sqlite";

/** Returns an in-memory SQLite database behind the interface that the app uses on a phone. */
export function createSqliteConnection(): SqliteConnection {
  const database = new sqlite.Database();
  const runAsync = <Result>(operation: () => Result) => Promise.resolve().then(operation);

  return {
    execAsync: (sql) => runAsync(() => database.exec(sql)),
    runAsync: (sql, parameters) => runAsync(() => database.run(sql, parameters)),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      runAsync(() => database.all(sql, parameters) as Row[]),
  };
}
