import {computeGridConvergenceDeg} from '@/geodesy/coordinateText';
import {normalizeBearingDeg} from '@/models/angles';
import type {CoordinateDisplay} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';
import {UserError} from '@/models/UserError';

import {computeModelField} from '../compass/magneticField';

export const NORTH_REFERENCES = ['true', 'magnetic', 'grid'] as const;

export type NorthReference = (typeof NORTH_REFERENCES)[number];

/** `bearingDeg` is measured at `position`. Grid north is that of `display`. */
export function convertToTrueBearingDeg(
  bearingDeg: number,
  north: NorthReference,
  position: Position,
  display: CoordinateDisplay,
): number {
  if (north === 'true') {
    return bearingDeg;
  }
  const correctionDeg =
    north === 'magnetic'
      ? computeModelField(position).declinationDeg
      : computeGridConvergenceDeg(position, display);
  if (correctionDeg === null) {
    throw new UserError('stakeout:offsets.errors.noGrid');
  }
  return normalizeBearingDeg(bearingDeg + correctionDeg);
}
