import type {UseQueryResult} from '@tanstack/react-query';
import {keepPreviousData} from '@tanstack/react-query';

import type {StoredFeature} from '@/database/features/readFeatures';
import {searchFeatures} from '@/database/features/searchFeatures';

import {useDebouncedValue} from './useDebouncedValue';
import {useStoredQuery} from './useStoredQuery';

// A search scans every feature of the project, so it waits for a pause in typing.
const DEBOUNCE_DELAY_MS = 150;

/** Keeps the previous matches while the next are read. */
export function useFeatureSearch(
  projectId: string,
  text: string,
): UseQueryResult<StoredFeature[]> {
  const searchedText = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  return useStoredQuery({
    queryKey: ['featureSearch', projectId, searchedText],
    tables: ['features', 'layers'],

    placeholderData: keepPreviousData,
    read: sql => searchFeatures(sql, projectId, searchedText),
  });
}
