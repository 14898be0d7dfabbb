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

  -- Holds every column that the lists filter on, so a search reads only its matches from the table.
  CREATE INDEX translations_history_index
    ON translations (ownerId, createdAt, id, mode, inputType, searchText);
  CREATE INDEX translations_phrasebook_index
    ON translations (ownerId, mode, createdAt, id) WHERE starred = 1;
  CREATE INDEX translations_sync_index ON translations (ownerId, syncState);

  CREATE TABLE tombstones (
    ownerId TEXT NOT NULL,
    id TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT NOT NULL,
    syncState TEXT NOT NULL,
    PRIMARY KEY (ownerId, id)
  );

  CREATE INDEX tombstones_sync_index ON tombstones (ownerId, syncState);

  CREATE TABLE sync_cursors (
    ownerId TEXT PRIMARY KEY,
    cursor INTEGER NOT NULL,
    checkpointId TEXT,
    syncedAt TEXT
  );

  CREATE TABLE explanations (
    ownerId TEXT NOT NULL,
    translationId TEXT NOT NULL,
    homeLang TEXT NOT NULL,
    content TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    PRIMARY KEY (ownerId, translationId, homeLang),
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
