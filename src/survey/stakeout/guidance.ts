import {solveInverse} from '@/geodesy/measurement';
import {toRadians} from '@/models/angles';
import type {HeightReference} from '@/models/coordinateSystem';
import type {LivePosition} from '@/models/fix';
import type {Position} from '@/models/geometry';

import type {Station} from './projectOntoLine';
import {projectOntoLine} from './projectOntoLine';
import type {Target} from './target';

export type GroundPosition = Pick<
  LivePosition,
  'lon' | 'lat' | 'groundHeightM' | 'groundEllipsoidalHeightM'
>;

/** The way from the pole to the target. */
export interface Guidance {
  designPosition: Position;
  distanceM: number;
  /** From true north. */
  bearingDeg: number;
  /** Positive is fill. */
  cutFillM: number | null;
  /** Null for a point target. */
  station: Station | null;
}

/** Returns null for the reference `unknown`, and when the receiver gives no height in `reference`. */
export function getGroundHeightM(
  ground: GroundPosition,
  reference: HeightReference,
): number | null {
  return {
    seaLevel: ground.groundHeightM,
    ellipsoidal: ground.groundEllipsoidalHeightM,
    unknown: null,
  }[reference];
}

/** Design height minus ground height, both in `reference`. Null when either is unknown. */
export function computeCutFillM(
  designPosition: Position,
  reference: HeightReference,
  ground: GroundPosition,
): number | null {
  const groundHeightM = getGroundHeightM(ground, reference);
  return designPosition.length < 3 || groundHeightM === null
    ? null
    : designPosition[2] - groundHeightM;
}

export function computeGuidance(
  target: Target,
  ground: GroundPosition,
): Guidance {
  const position = [ground.lon, ground.lat];
  const {designPosition, station} =
    target.kind === 'line'
      ? projectOntoLine(target, position)
      : {designPosition: target.position, station: null};
  return {
    ...solveInverse(position, designPosition),
    designPosition,
    station,
    cutFillM: computeCutFillM(designPosition, target.heightReference, ground),
  };
}

/** Splits a move for someone who faces `headingDeg`. Facing north, the parts are north and east. */
export function splitMove(
  {distanceM, bearingDeg}: Pick<Guidance, 'distanceM' | 'bearingDeg'>,
  headingDeg: number,
): {forwardM: number; rightM: number} {
  const angleRad = toRadians(bearingDeg - headingDeg);
  return {
    forwardM: distanceM * Math.cos(angleRad),
    rightM: distanceM * Math.sin(angleRad),
  };
}

/** `uncertain` means that the distance is within the tolerance but the fix's accuracy is not. */
export type Arrival = 'away' | 'uncertain' | 'onTarget';

export function classifyArrival(
  distanceM: number,
  accuracyM: number | null,
  toleranceM: number,
): Arrival {
  if (distanceM > toleranceM) {
    return 'away';
  }
  return accuracyM !== null && accuracyM <= toleranceM
    ? 'onTarget'
    : 'uncertain';
}
