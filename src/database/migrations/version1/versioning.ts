const PROJECT_COLUMN =
  'projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE';

export const VERSIONING_STATEMENTS = [
  `CREATE TABLE fieldVersions (
    ${PROJECT_COLUMN},
    entityId TEXT NOT NULL,
    field TEXT NOT NULL,
    vector TEXT NOT NULL,
    PRIMARY KEY (projectId, entityId, field)
  ) WITHOUT ROWID`,
  // deletedAt is null for an entity that was purged with its layer or feature.
  `CREATE TABLE tombstones (
    ${PROJECT_COLUMN},
    entityId TEXT NOT NULL,
    deletedAt INTEGER,
    PRIMARY KEY (projectId, entityId)
  ) WITHOUT ROWID`,
  `CREATE TABLE lastMerges (
    ${PROJECT_COLUMN} PRIMARY KEY,
    mergedAt INTEGER NOT NULL,
    editCounter INTEGER NOT NULL
  )`,
  // previousState is the entity's replica as JSON; null for an entity that the merge added.
  `CREATE TABLE mergeUndoEntries (
    projectId TEXT NOT NULL REFERENCES lastMerges (projectId) ON DELETE CASCADE,
    tableName TEXT NOT NULL,
    entityId TEXT NOT NULL,
    previousState TEXT,
    PRIMARY KEY (projectId, tableName, entityId)
  ) WITHOUT ROWID`,
];
