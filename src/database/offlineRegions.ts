import type {OfflineRegion} from '@/models/offlineRegion';
import {offlineRegionSchema} from '@/models/offlineRegion';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import {EntityTable} from './EntityTable';

export const offlineRegionTable = new EntityTable<OfflineRegion>({
  name: 'offlineRegions',
  schema: offlineRegionSchema,
  jsonFields: ['geometry', 'failure'],
});

/** Oldest first. */
export function listOfflineRegions(sql: SqlExecutor): Promise<OfflineRegion[]> {
  return offlineRegionTable.select(sql, 'ORDER BY createdAt, rowid');
}

/** Returns the regions of base maps and of the project's own services, oldest first. */
export function listProjectRegions(
  sql: SqlExecutor,
  projectId: string,
): Promise<OfflineRegion[]> {
  return offlineRegionTable.select(
    sql,
    `WHERE sourceId IN (SELECT id FROM baseMaps UNION SELECT id FROM rasterSources WHERE projectId = ?)
     ORDER BY createdAt, rowid`,
    [projectId],
  );
}

export async function updateOfflineRegion(
  transaction: Transaction,
  regionId: string,
  changes: Partial<OfflineRegion>,
): Promise<void> {
  const region = await offlineRegionTable.get(transaction, regionId);
  await offlineRegionTable.update(transaction, {...region, ...changes});
}
