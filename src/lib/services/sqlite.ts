import { openDatabaseAsync } from "expo-sqlite";

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export type SqliteConnection = {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
};

export function openPhoneSqlite(): Promise<SqliteConnection> {
  return openDatabaseAsync("lehja.db");
}
