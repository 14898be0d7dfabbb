import { randomUUID } from "node:crypto";

import { createDatabase, dropDatabase, getDatabaseUrl } from "../../dev/databaseServer";

/** Creates an empty database with a unique name. */
export async function createTestDatabase() {
  const name = `lehja_test_${randomUUID().replaceAll("-", "")}`;
  await createDatabase(name);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
