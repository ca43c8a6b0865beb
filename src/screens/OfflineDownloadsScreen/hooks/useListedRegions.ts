import type {UseQueryResult} from '@tanstack/react-query';

import {listOfflineRegions} from '@/database/offlineRegions';
import {findTileSource} from '@/database/tileSources';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {OfflineRegion} from '@/models/offlineRegion';

export interface ListedRegion {
  region: OfflineRegion;
  sourceName: string;
}

/** Newest first. */
export function useListedRegions(): UseQueryResult<ListedRegion[]> {
  return useStoredQuery({
    queryKey: ['listedRegions'],
    tables: ['offlineRegions', 'baseMaps', 'layers'],
    async read(sql) {
      const regions = await listOfflineRegions(sql);
      return Promise.all(
        regions.reverse().map(async region => ({
          region,
          sourceName: (await findTileSource(sql, region.sourceId))?.name ?? '',
        })),
      );
    },
  });
}
