import {SHARED_COLUMNS} from './sharedColumns';

export const FEATURE_STATEMENTS = [
  // A feature's project is its layer's. Geometry has its own table, so that sorting and
  // filtering scan narrow rows. AUTOINCREMENT keeps a rowId from ever naming a second feature.
  `CREATE TABLE features (
    rowId INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    layerId TEXT NOT NULL REFERENCES layers (id) ON DELETE CASCADE,
    folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    note TEXT NOT NULL,
    icon TEXT,
    color TEXT,
    strokeWidth REAL,
    radiusM REAL,
    attributes TEXT NOT NULL
  )`,
  'CREATE INDEX featuresByLayer ON features (layerId, deletedAt)',
  'CREATE INDEX featuresByFolder ON features (folderId) WHERE folderId IS NOT NULL',
  `CREATE TABLE featureGeometries (
    rowId INTEGER PRIMARY KEY REFERENCES features (rowId) ON DELETE CASCADE,
    wkb BLOB NOT NULL,
    observations TEXT,
    vertexTimes TEXT
  )`,
  `CREATE TABLE photos (${SHARED_COLUMNS},
    featureId TEXT NOT NULL REFERENCES features (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    annotatedPath TEXT,
    takenAt INTEGER,
    lat REAL,
    lon REAL
  )`,
  'CREATE INDEX photosByFeature ON photos (featureId)',
];
