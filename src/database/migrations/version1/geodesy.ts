import {SHARED_COLUMNS} from './sharedColumns';

export const GEODESY_STATEMENTS = [
  `CREATE TABLE shiftGrids (${SHARED_COLUMNS},
    name TEXT NOT NULL,
    key TEXT NOT NULL,
    filePath TEXT NOT NULL
  )`,
];
