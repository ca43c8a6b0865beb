import {useIsFocused} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';

import type {ProjectSummary} from '@/database/projects';
import {listProjectSummaries} from '@/database/projects';
import {useStoredQuery} from '@/hooks/useStoredQuery';

export function useProjectSummaries(): UseQueryResult<ProjectSummary[]> {
  return useStoredQuery({
    queryKey: ['projectSummaries'],
    tables: ['projects', 'layers', 'features'],
    // The list stays mounted under the map; counting after each edit there would be wasted.
    subscribed: useIsFocused(),
    gcTime: Infinity,
    read: listProjectSummaries,
  });
}
