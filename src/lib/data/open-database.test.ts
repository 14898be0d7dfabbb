import { expect, test } from "vitest";

import { createSqliteConnection } from "@/tests/support/sqlite-connection";

import { openDatabase } from "./open-database";

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first');";

test("applies only the pending migrations", async () => {
  const connection = createSqliteConnection();
  await openDatabase(connection, [FIRST_MIGRATION]);

  const database = await openDatabase(connection, [
    FIRST_MIGRATION,
    "INSERT INTO notes VALUES ('second');",
  ]);

  expect(await database.selectRows("SELECT text FROM notes")).toEqual([
    { text: "first" },
    { text: "second" },
  ]);
});

test("rolls back a migration that throws", async () => {
  const connection = createSqliteConnection();
  const database = await openDatabase(connection, [FIRST_MIGRATION]);

  await expect(
    openDatabase(connection, [FIRST_MIGRATION, "DELETE FROM notes; DROP TABLE missing;"]),
  ).rejects.toThrow("no such table");

  expect(
    await database.selectRows("SELECT text, user_version FROM notes, pragma_user_version"),
  ).toEqual([{ text: "first", user_version: 1 }]);
});

test("keeps a write that was issued during a failed transaction", async () => {
  const database = await openDatabase(createSqliteConnection(), [FIRST_MIGRATION]);

  await Promise.allSettled([
    database.runTransaction((transaction) => transaction.runScript("DROP TABLE missing")),
    database.runStatement("UPDATE notes SET text = ?", ["edited"]),
  ]);

  expect(await database.selectRows("SELECT text FROM notes")).toEqual([{ text: "edited" }]);
});
