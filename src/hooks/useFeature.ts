import type {UseQueryResult} from '@tanstack/react-query';

import type {StoredFeature} from '@/database/features/readFeatures';
import {getFeature} from '@/database/features/readFeatures';

import {useStoredQuery} from './useStoredQuery';

/** The data is null when `featureId` is. */
export function useFeature(
  featureId: string | null,
): UseQueryResult<StoredFeature | null> {
  return useStoredQuery({
    queryKey: ['feature', featureId],
    tables: ['features'],
    read: async sql => (featureId === null ? null : getFeature(sql, featureId)),
  });
}
