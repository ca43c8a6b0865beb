import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';
import type {Position} from '@/models/geometry';
import {
  SNAPPING_SETTING,
  snapToFeatures,
} from '@/survey/snapping/snapToFeatures';

import {useMapState} from '../mapState';

const SNAP_RADIUS_PT = 16;

interface Snap {
  isSnapping: boolean;
  /** Resolves to null when snapping is off or nothing is near. */
  findSnap: (position: Position) => Promise<Position | null>;
}

export function useSnap(): Snap {
  const {database} = useRuntime();
  const {projectId, mapRef, session} = useMapState();
  const {value: isSnapping} = useSetting(SNAPPING_SETTING);
  const findSnap = async (position: Position) => {
    const drawing = session.getState();
    return isSnapping && drawing && mapRef.current
      ? snapToFeatures(database, position, {
          projectId,
          toleranceM: SNAP_RADIUS_PT * mapRef.current.getMetersPerPoint(),
          excludedFeatureId: drawing.featureId,
          heightReference: drawing.heightReference,
        })
      : null;
  };
  return {isSnapping, findSnap};
}
