export const VERSIONING_STATEMENTS = [
  `CREATE TABLE fieldVersions (
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    entityId TEXT NOT NULL,
    field TEXT NOT NULL,
    vector TEXT NOT NULL,
    PRIMARY KEY (projectId, entityId, field)
  ) WITHOUT ROWID`,
];
