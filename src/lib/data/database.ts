import type { SqliteConnection, SqlValue } from "@/src/lib/services/sqlite";

export type Queries = {
  runScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
};

export type Database = Queries & {
  /** Commits if `task` resolves, and rolls back if it rejects. `task` must query only `transaction`. */
  runTransaction: <Result>(task: (transaction: Queries) => Promise<Result>) => Promise<Result>;
};

/**
 * Wraps `connection` so that operations run one at a time. A transaction spans several awaits on
 * one connection, and would otherwise include, and roll back, unrelated writes.
 */
export function createDatabase(connection: SqliteConnection): Database {
  const queries: Queries = {
    runScript: (sql) => connection.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };

  let lastOperation: Promise<unknown> = Promise.resolve();
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function runTransaction<Result>(
    task: (transaction: Queries) => Promise<Result>,
  ): Promise<Result> {
    await queries.runScript("BEGIN IMMEDIATE");
    try {
      const result = await task(queries);
      await queries.runScript("COMMIT");
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back already, and ROLLBACK's error would hide the cause.
      await queries.runScript("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  return {
    runScript: (sql) => enqueueOperation(() => queries.runScript(sql)),
    runStatement: (sql, parameters) =>
      enqueueOperation(() => queries.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => enqueueOperation(() => queries.selectRows(sql, parameters)),
    runTransaction: (task) => enqueueOperation(() => runTransaction(task)),
  };
}
