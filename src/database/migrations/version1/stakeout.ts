import {SHARED_COLUMNS} from './sharedColumns';

export const STAKEOUT_STATEMENTS = [
  `CREATE TABLE alerts (${SHARED_COLUMNS},
    featureId TEXT NOT NULL REFERENCES features (id) ON DELETE CASCADE,
    radiusM REAL NOT NULL,
    isActive INTEGER NOT NULL
  )`,
  'CREATE INDEX alertsByFeature ON alerts (featureId)',
  `CREATE TABLE stakedPoints (${SHARED_COLUMNS},
    featureId TEXT NOT NULL REFERENCES features (id) ON DELETE CASCADE,
    designFeatureId TEXT REFERENCES features (id) ON DELETE SET NULL,
    designVertexIndex INTEGER,
    designPosition TEXT NOT NULL,
    heightReference TEXT NOT NULL,
    chainageM REAL,
    offsetM REAL,
    toleranceM REAL NOT NULL
  )`,
  'CREATE INDEX stakedPointsByFeature ON stakedPoints (featureId)',
  'CREATE INDEX stakedPointsByDesignFeature ON stakedPoints (designFeatureId)',
];
