export const SPATIAL_INDEX_STATEMENTS = [
  // One row for each point, line or polygon of an undeleted feature, in grid units (see
  // models/partRecord.ts). The primary key clusters the rows by layer and grid cell, so a viewport
  // is a few sequential reads. The row repeats what drawing needs of its feature.
  `CREATE TABLE featureParts (
    layerId TEXT NOT NULL REFERENCES layers (id) ON DELETE CASCADE,
    cell INTEGER NOT NULL,
    rowId INTEGER NOT NULL,
    partIndex INTEGER NOT NULL,
    minX INTEGER NOT NULL,
    minY INTEGER NOT NULL,
    maxX INTEGER NOT NULL,
    maxY INTEGER NOT NULL,
    folderId TEXT,
    styleOverride TEXT,
    tolerance REAL,
    record BLOB NOT NULL,
    PRIMARY KEY (layerId, cell, rowId, partIndex)
  ) WITHOUT ROWID`,
  'CREATE INDEX featurePartsByFeature ON featureParts (rowId)',
  // The complete record of a part whose featureParts.record is simplified to its tolerance.
  `CREATE TABLE featurePartDetails (
    rowId INTEGER NOT NULL REFERENCES features (rowId) ON DELETE CASCADE,
    partIndex INTEGER NOT NULL,
    record BLOB NOT NULL,
    PRIMARY KEY (rowId, partIndex)
  )`,
];
