import {solveDirect} from '@/geodesy/measurement';
import type {CoordinateDisplay} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import type {NorthReference} from './convertToTrueBearing';
import {convertToTrueBearingDeg} from './convertToTrueBearing';
import {intersectBearings, intersectDistances} from './intersections';

export const OFFSET_METHODS = ['polar', 'distances', 'bearings'] as const;

export type OffsetMethod = (typeof OFFSET_METHODS)[number];

/** What was measured from one base. A value that is not entered yet is null. */
export interface Leg {
  position: Position | null;
  distanceM: number | null;
  bearingDeg: number | null;
}

export interface OffsetProblem {
  method: OffsetMethod;
  first: Leg;
  second: Leg;
  north: NorthReference;
  side: 'left' | 'right';
}

/** Returns null while a value that the method needs is missing. Throws `UserError` when there is no solution. */
export function solveOffset(
  {method, first, second, north, side}: OffsetProblem,
  display: CoordinateDisplay,
): Position | null {
  const toCircle = ({position, distanceM}: Leg) =>
    position && distanceM !== null ? {position, distanceM} : null;
  const toRay = ({position, bearingDeg}: Leg) =>
    position && bearingDeg !== null
      ? {
          position,
          bearingDeg: convertToTrueBearingDeg(
            bearingDeg,
            north,
            position,
            display,
          ),
        }
      : null;

  switch (method) {
    case 'polar': {
      const circle = toCircle(first);
      const ray = toRay(first);
      return (
        circle &&
        ray &&
        solveDirect(ray.position, ray.bearingDeg, circle.distanceM)
      );
    }
    case 'distances': {
      const [firstCircle, secondCircle] = [first, second].map(toCircle);
      return (
        firstCircle &&
        secondCircle &&
        intersectDistances(firstCircle, secondCircle, side)
      );
    }
    case 'bearings': {
      const [firstRay, secondRay] = [first, second].map(toRay);
      return firstRay && secondRay && intersectBearings(firstRay, secondRay);
    }
  }
}
