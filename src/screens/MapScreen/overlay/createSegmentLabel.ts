import {colors} from '@/constants/theme';
import {solveDirect, solveInverse} from '@/geodesy/measurement';
import type {MapShape} from '@/map/types';
import {toRadians} from '@/models/angles';
import type {Position} from '@/models/geometry';
import {computeMidpoint} from '@/survey/drawing/editShape';

import type {OverlayView} from './DrawingOverlay';

const CLEARANCE_PT = 17;
const HALF_CHARACTER_WIDTH_PT = 3.2;

/** Places a segment's measurements beside its middle, on the side that faces away from `interior`. */
export function createSegmentLabel(
  id: string,
  [start, end]: Position[],
  interior: Position,
  view: OverlayView,
): MapShape {
  const label = view.describeSegment(start, end);
  const midpoint = computeMidpoint(start, end);
  const {bearingDeg} = solveInverse(start, end);
  const interiorAngleDeg =
    solveInverse(start, interior).bearingDeg - bearingDeg;
  const sideDeg = Math.sin(toRadians(interiorAngleDeg)) >= 0 ? -90 : 90;
  // Text is wider than tall, so it needs more room beside a steep segment.
  const steepness = Math.abs(Math.cos(toRadians(bearingDeg - view.bearingDeg)));
  const offsetPt =
    CLEARANCE_PT + steepness * label.length * HALF_CHARACTER_WIDTH_PT;
  const coordinates = solveDirect(
    midpoint,
    bearingDeg + sideDeg,
    offsetPt * view.metersPerPoint,
  );
  return {
    id,
    geometry: {type: 'Point', coordinates},
    style: {color: colors.ink, marker: 'none', label},
  };
}
