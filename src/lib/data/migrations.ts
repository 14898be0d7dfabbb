/** Append-only: entry N moves the database from `user_version` N to N + 1. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE translations (
    ownerId TEXT NOT NULL,
    id TEXT NOT NULL,
    deviceId TEXT NOT NULL,
    sourceText TEXT NOT NULL,
    sourceLang TEXT NOT NULL,
    detected INTEGER NOT NULL,
    targetLang TEXT NOT NULL,
    targetText TEXT NOT NULL,
    pronunciation TEXT,
    mode TEXT NOT NULL,
    inputType TEXT NOT NULL,
    flags TEXT NOT NULL,
    starred INTEGER NOT NULL,
    note TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    searchText TEXT NOT NULL,
    syncState TEXT NOT NULL,
    PRIMARY KEY (ownerId, id)
  );

  CREATE TABLE tombstones (
    ownerId TEXT NOT NULL,
    id TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT NOT NULL,
    syncState TEXT NOT NULL,
    PRIMARY KEY (ownerId, id)
  );

  CREATE TABLE sync_cursors (
    ownerId TEXT PRIMARY KEY,
    cursor INTEGER NOT NULL,
    syncedAt TEXT NOT NULL
  );

  CREATE TABLE explanations (
    ownerId TEXT NOT NULL,
    translationId TEXT NOT NULL,
    content TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    PRIMARY KEY (ownerId, translationId),
    FOREIGN KEY (ownerId, translationId) REFERENCES translations ON UPDATE CASCADE ON DELETE CASCADE
  );

  CREATE TABLE scans (
    ownerId TEXT NOT NULL,
    translationId TEXT NOT NULL,
    content TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    PRIMARY KEY (ownerId, translationId),
    FOREIGN KEY (ownerId, translationId) REFERENCES translations ON UPDATE CASCADE ON DELETE CASCADE
  );
  `,
];
