import {useMemo} from 'react';

import {colors} from '@/constants/theme';
import {createCircle} from '@/geodesy/measurement';
import type {MapShape} from '@/map/types';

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
        isActive && geometry?.type === 'Point'
          ? {
              id: `alert/${id}`,
              geometry: createCircle(geometry.coordinates, radiusM),
              style: ZONE_STYLE,
            }
          : [],
      ),
    [alerts],
  );
}
