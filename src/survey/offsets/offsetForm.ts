import {parseAngle} from '@/geodesy/angleText';
import type {Position} from '@/models/geometry';

import type {NorthReference} from './convertToTrueBearing';
import type {OffsetMethod} from './solveOffset';

export interface BasePoint {
  name: string;
  position: Position;
}

interface LegValues {
  base: BasePoint | null;
  distance: string;
  bearing: string;
}

export interface OffsetFormValues {
  method: OffsetMethod;
  first: LegValues;
  second: LegValues;
  north: NorthReference;
  side: 'left' | 'right';
}

export type LegName = 'first' | 'second';

export const LEG_LETTERS = {first: 'A', second: 'B'};

export const MIN_OFFSET_DISTANCE_M = 0.001;

export function createOffsetFormValues(
  base: BasePoint | null,
): OffsetFormValues {
  return {
    method: 'polar',
    first: {base, distance: '', bearing: ''},
    second: {base: null, distance: '', bearing: ''},
    north: 'true',
    side: 'right',
  };
}

/** Reads decimal degrees, or degrees, minutes and seconds, from 0 to 360. Returns null for other text. */
export function parseBearingDeg(text: string): number | null {
  // `parseAngle` would take a letter for a hemisphere.
  const angleDeg = /[a-z]/i.test(text) ? null : parseAngle(text);
  return angleDeg !== null && angleDeg >= 0 && angleDeg <= 360
    ? angleDeg
    : null;
}
