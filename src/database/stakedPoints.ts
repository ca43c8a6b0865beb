import type {StakedPoint} from '@/models/stakedPoint';
import {stakedPointSchema} from '@/models/stakedPoint';
import type {SqlExecutor} from '@/services/SqliteService';

import type {WithFeature} from './features/attachFeatures';
import {attachFeatures} from './features/attachFeatures';
import {SharedTable} from './SharedTable';

export const stakedPointTable = new SharedTable<StakedPoint>({
  name: 'stakedPoints',
  schema: stakedPointSchema,
  jsonFields: ['designPosition'],
});

/** Oldest first. Deleting a measured point removes its record from the list, and restoring it brings it back. */
export async function listStakedPoints(
  sql: SqlExecutor,
  projectId: string,
): Promise<WithFeature<StakedPoint>[]> {
  return attachFeatures(sql, await stakedPointTable.list(sql, projectId));
}

/** Returns the layer that last received a staked point and can still take one. */
export async function findStakedLayerId(
  sql: SqlExecutor,
  projectId: string,
): Promise<string | null> {
  const [row] = await sql.execute<{id: string}>(
    `SELECT layers.id FROM stakedPoints
     JOIN features ON features.id = stakedPoints.featureId
     JOIN layers ON layers.id = features.layerId
     WHERE stakedPoints.projectId = ? AND layers.deletedAt IS NULL AND NOT layers.isLocked
       AND layers.heightReference = 'seaLevel'
     ORDER BY stakedPoints.createdAt DESC LIMIT 1`,
    [projectId],
  );
  return row?.id ?? null;
}
