export const SPATIAL_INDEX_STATEMENTS = [
  'CREATE VIRTUAL TABLE featureBounds USING rtree (rowId, west, east, south, north)',
  `CREATE TRIGGER removeFeatureBounds AFTER DELETE ON features BEGIN
    DELETE FROM featureBounds WHERE rowId = OLD.rowId;
  END`,
];
