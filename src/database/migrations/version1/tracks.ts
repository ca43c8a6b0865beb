export const TRACK_STATEMENTS = [
  `CREATE TABLE trackRecordings (
    id TEXT PRIMARY KEY NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    elapsedMs INTEGER NOT NULL,
    isPaused INTEGER NOT NULL,
    interval TEXT NOT NULL
  )`,
  `CREATE TABLE trackPoints (
    rowId INTEGER PRIMARY KEY,
    trackId TEXT NOT NULL REFERENCES trackRecordings (id) ON DELETE CASCADE,
    startsSegment INTEGER NOT NULL,
    lon REAL NOT NULL,
    lat REAL NOT NULL,
    heightM REAL,
    observation TEXT NOT NULL
  )`,
];
