import {SHARED_COLUMNS} from './sharedColumns';

export const TILE_STATEMENTS = [
  `CREATE TABLE baseMaps (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    name TEXT NOT NULL,
    attribution TEXT NOT NULL,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    bounds TEXT,
    definition TEXT NOT NULL
  )`,
  `CREATE TABLE rasterSources (${SHARED_COLUMNS},
    layerId TEXT NOT NULL REFERENCES layers (id) ON DELETE CASCADE,
    attribution TEXT NOT NULL,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    bounds TEXT,
    definition TEXT NOT NULL,
    filePath TEXT
  )`,
  `CREATE TABLE offlineRegions (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt INTEGER NOT NULL,
    name TEXT NOT NULL,
    mode TEXT NOT NULL,
    geometry TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    maxZoom INTEGER NOT NULL,
    tilesTotal INTEGER NOT NULL,
    tilesDone INTEGER NOT NULL,
    byteCount INTEGER NOT NULL,
    state TEXT NOT NULL,
    failure TEXT
  )`,
];
