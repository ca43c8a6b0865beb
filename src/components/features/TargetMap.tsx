import type {Target} from '@/survey/stakeout/target';
import {computeBounds} from '@/models/geometry';
import {colors} from '@/constants/theme';
import {SidePanelMap} from './SidePanelMap';
import {useMemo} from 'react';
import type {StakeoutJob} from '@/hooks/useStakeoutJob';
import type {Geometry} from '@/models/geometry';

interface TargetMapProps {
  projectId: string;
  job: StakeoutJob;
}

function getTargetGeometry(target: Target): Geometry {
  return target.kind === 'point'
    ? {type: 'Point', coordinates: target.position}
    : {type: 'LineString', coordinates: target.positions};
}

/** A side panel's map of all the stakeout targets, with the current one marked. */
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
  return <SidePanelMap projectId={projectId} bounds={bounds} shapes={shapes} />;
}
