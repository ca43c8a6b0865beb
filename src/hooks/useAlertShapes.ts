import {useMemo} from 'react';

import {colors} from '@/constants/theme';
import type {MapShape} from '@/map/types';
import {createAlertZone} from '@/survey/alerts/createAlertZone';

import {useAlerts} from './useAlerts';

const ZONE_STYLE = {
  color: colors.danger,
  width: 2,
  isDashed: true,
  hasHalo: true,
  fillOpacity: 0.08,
};

/** The zone of each active alert. */
export function useAlertShapes(projectId: string): MapShape[] {
  const {data: alerts} = useAlerts(projectId);
  return useMemo(
    () =>
      (alerts ?? []).flatMap(({id, isActive, radiusM, feature: {geometry}}) =>
        isActive && geometry
          ? {
              id: `alert/${id}`,
              geometry: createAlertZone(geometry, radiusM),
              style: ZONE_STYLE,
            }
          : [],
      ),
    [alerts],
  );
}
