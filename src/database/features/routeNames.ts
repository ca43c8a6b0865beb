import type {SqlExecutor} from '@/services/SqliteService';

const MAX_ROUTE_NAME_COUNT = 500;

export interface RouteName {
  id: string;
  name: string;
  layerName: string;
}

/** Returns the project's newest lines that a corridor can follow. */
export function listRouteNames(
  sql: SqlExecutor,
  projectId: string,
): Promise<RouteName[]> {
  return sql.execute<RouteName>(
    `SELECT features.id, features.name, layers.name AS layerName
     FROM layers JOIN features ON features.layerId = layers.id
     WHERE projectId = ? AND layers.deletedAt IS NULL AND NOT isStaged AND layers.kind IN ('line', 'mixed')
       AND features.deletedAt IS NULL AND features.kind IN ('route', 'track', 'slopeRoute')
     ORDER BY features.rowId DESC LIMIT ?`,
    [projectId, MAX_ROUTE_NAME_COUNT],
  );
}
