import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {modelFieldAtom} from '@/atoms/compass';
import {livePositionAtom} from '@/atoms/livePosition';
import {findNearestPoint, solveInverse} from '@/geodesy/measurement';
import type {Feature} from '@/models/feature';

export interface Course {
  distanceM: number;
  /** Null on the target and inside a target area. */
  magneticBearingDeg: number | null;
}

/** The way to the nearest part of `target`; null without a target or a live position. */
export function useTargetCourse(target: Feature | null): Course | null {
  const position = useAtomValue(livePositionAtom);
  const field = useAtomValue(modelFieldAtom);
  const geometry = target?.geometry;
  return useMemo(() => {
    if (!geometry || !position || position.isStale || !field) {
      return null;
    }
    const origin = [position.lon, position.lat];
    const {distanceM, bearingDeg} = solveInverse(
      origin,
      findNearestPoint(geometry, origin).position,
    );
    return {
      distanceM,
      magneticBearingDeg:
        distanceM > 0 ? bearingDeg - field.declinationDeg : null,
    };
  }, [geometry, position, field]);
}
