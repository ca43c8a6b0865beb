import {SHARED_COLUMNS} from './sharedColumns';

export const GNSS_STATEMENTS = [
  `CREATE TABLE receivers (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    transport TEXT NOT NULL,
    address TEXT NOT NULL,
    port INTEGER,
    antenna TEXT NOT NULL,
    altitudeReference TEXT
  )`,
  `CREATE TABLE ntripProfiles (
    id TEXT PRIMARY KEY NOT NULL,
    host TEXT NOT NULL,
    port INTEGER NOT NULL,
    mountpoint TEXT NOT NULL,
    user TEXT NOT NULL,
    sendGga INTEGER NOT NULL,
    referenceFrame TEXT,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE geoids (${SHARED_COLUMNS},
    name TEXT NOT NULL,
    filePath TEXT NOT NULL
  )`,
];
