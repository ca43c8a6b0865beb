import type {CoordinateDisplay} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import {formatCoordinates} from './coordinateText';
import {computeDistanceM} from './measurement';
import {parseCoordinates} from './parseCoordinates';

// Any two numbers are valid in a zone, so a distant result is taken for other text, such as a parcel number.
const MAX_DISTANCE_M = 500_000;

function parseInZoneOf(
  text: string,
  display: CoordinateDisplay,
  nearPosition: Position,
): Position | null {
  const {zoneName} = formatCoordinates(nearPosition, display);
  const position = zoneName
    ? parseCoordinates(`${zoneName} ${text}`, display)
    : null;
  return position && computeDistanceM(nearPosition, position) <= MAX_DISTANCE_M
    ? position
    : null;
}

/** Like `parseCoordinates`, but UTM coordinates without a zone take the zone of `nearPosition`. */
export function parseCoordinatesNear(
  text: string,
  display: CoordinateDisplay,
  nearPosition: Position | undefined,
): Position | null {
  return (
    parseCoordinates(text, display) ??
    (nearPosition ? parseInZoneOf(text, display, nearPosition) : null)
  );
}
