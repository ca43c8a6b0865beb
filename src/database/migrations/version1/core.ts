import {SHARED_COLUMNS} from './sharedColumns';

export const CORE_STATEMENTS = [
  'CREATE TABLE device (id TEXT NOT NULL, editCounter INTEGER NOT NULL DEFAULT 0)',
  `CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    crsDisplay TEXT NOT NULL,
    minimumQuality TEXT,
    requiredAccuracyM REAL
  )`,
  `CREATE TABLE settings (
    key TEXT PRIMARY KEY NOT NULL,
    projectId TEXT REFERENCES projects (id) ON DELETE CASCADE,
    value TEXT NOT NULL
  )`,
  `CREATE TABLE schemas (${SHARED_COLUMNS},
    name TEXT NOT NULL,
    fields TEXT NOT NULL
  )`,
  `CREATE TABLE layers (${SHARED_COLUMNS},
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    schemaId TEXT REFERENCES schemas (id) ON DELETE SET NULL,
    style TEXT NOT NULL,
    isVisible INTEGER NOT NULL,
    isLocked INTEGER NOT NULL,
    sortOrder REAL NOT NULL,
    opacity REAL NOT NULL,
    sourceSystem TEXT,
    heightReference TEXT NOT NULL,
    sourceHeightUnit TEXT NOT NULL,
    isStaged INTEGER NOT NULL
  )`,
  `CREATE TABLE folders (${SHARED_COLUMNS},
    name TEXT NOT NULL,
    parentId TEXT REFERENCES folders (id) ON DELETE SET NULL,
    isVisible INTEGER NOT NULL
  )`,
];
