import {CORE_STATEMENTS} from './version1/core';
import {FEATURE_STATEMENTS} from './version1/features';
import {GEODESY_STATEMENTS} from './version1/geodesy';
import {GNSS_STATEMENTS} from './version1/gnss';
import {SPATIAL_INDEX_STATEMENTS} from './version1/spatialIndex';
import {STAKEOUT_STATEMENTS} from './version1/stakeout';
import {TILE_STATEMENTS} from './version1/tiles';
import {TRACK_STATEMENTS} from './version1/tracks';
import {VERSIONING_STATEMENTS} from './version1/versioning';

/** `MIGRATIONS[n]` takes a database from version n to n + 1. A released migration never changes. */
export const MIGRATIONS: string[][] = [
  [
    ...CORE_STATEMENTS,
    ...FEATURE_STATEMENTS,
    ...SPATIAL_INDEX_STATEMENTS,
    ...VERSIONING_STATEMENTS,
    ...GEODESY_STATEMENTS,
    ...GNSS_STATEMENTS,
    ...TRACK_STATEMENTS,
    ...TILE_STATEMENTS,
    ...STAKEOUT_STATEMENTS,
  ],
];
