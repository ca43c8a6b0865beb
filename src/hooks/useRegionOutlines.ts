import {useMemo} from 'react';

import {colors} from '@/constants/theme';
import {listOfflineRegions} from '@/database/offlineRegions';
import type {MapShape} from '@/map/types';

import {useStoredQuery} from './useStoredQuery';

/** The outlines of the downloaded regions. An incomplete region's is grey. */
export function useRegionOutlines(): MapShape[] {
  const {data: regions} = useStoredQuery({
    queryKey: ['offlineRegions'],
    tables: ['offlineRegions'],
    read: listOfflineRegions,
  });
  return useMemo(
    () =>
      (regions ?? []).map(({id, geometry, state}) => ({
        id: `region/${id}`,
        geometry,
        style: {
          color: state === 'done' ? colors.brand : colors.inputBorder,
          width: 2,
          isDashed: true,
          hasHalo: true,
        },
      })),
    [regions],
  );
}
