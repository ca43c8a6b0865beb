import {useIsFocused} from '@react-navigation/native';

import {useStoredQuery} from '@/hooks/useStoredQuery';
import {isProjectDownloaded} from '@/tiles/downloads/isProjectDownloaded';

/** True when downloaded regions cover all of the project's features. */
export function useIsProjectOffline(projectId: string): boolean {
  const {data} = useStoredQuery({
    queryKey: ['isProjectOffline', projectId],
    tables: ['offlineRegions', 'layers', 'features'],
    // The check can read every feature, so it does not follow edits made on other screens.
    subscribed: useIsFocused(),
    read: sql => isProjectDownloaded(sql, projectId),
  });
  return data ?? false;
}
