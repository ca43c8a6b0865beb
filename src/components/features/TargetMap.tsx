import {useMemo} from 'react';

import {colors} from '@/constants/theme';
import type {StakeoutJob} from '@/hooks/useStakeoutJob';
import {MapThumbnail} from '@/map/MapThumbnail';
import type {Geometry} from '@/models/geometry';
import {computeBounds} from '@/models/geometry';
import type {Target} from '@/survey/stakeout/target';

interface TargetMapProps {
  projectId: string;
  job: StakeoutJob;
}

function getTargetGeometry(target: Target): Geometry {
  return target.kind === 'point'
    ? {type: 'Point', coordinates: target.position}
    : {type: 'LineString', coordinates: target.positions};
}

/** Fills its parent with a map of all the stakeout targets, with the current one marked. */
export function TargetMap({
  projectId,
  job: {targets, currentTarget},
}: TargetMapProps) {
  const bounds = useMemo(
    () =>
      computeBounds({
        type: 'GeometryCollection',
        geometries: targets.map(getTargetGeometry),
      }),
    [targets],
  );
  const shapes = useMemo(
    () =>
      currentTarget && [
        {
          id: 'target',
          geometry: getTargetGeometry(currentTarget),
          style: {color: colors.accent, icon: 'target'},
        },
      ],
    [currentTarget],
  );
  return (
    <MapThumbnail
      className="flex-1 rounded-button"
      projectId={projectId}
      bounds={bounds}
      shapes={shapes}
    />
  );
}
