import type {UseQueryResult} from '@tanstack/react-query';

import {ALERT_TABLES, listAlerts} from '@/database/alerts';
import type {WithFeature} from '@/database/features/attachFeatures';
import type {Alert} from '@/models/alert';

import {useStoredQuery} from './useStoredQuery';

export function useAlerts(
  projectId: string,
): UseQueryResult<WithFeature<Alert>[]> {
  return useStoredQuery({
    queryKey: ['alerts', projectId],
    tables: ALERT_TABLES,
    read: sql => listAlerts(sql, projectId),
  });
}
